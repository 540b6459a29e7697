import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/layout/CardList';
import { QueryView } from '@/components/layout/QueryView';
import { Section } from '@/components/layout/Section';
import { SPACING } from '@/components/theme';
import type { ListedReel } from '@/features/reels/list/queries';
import { ReelRow } from '@/features/reels/list/ReelRow';
import type { PagedRows } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { CableTypeDetails } from './cable-type-records';
import { CableTypeSummary } from './CableTypeSummary';

function openReel({ id }: ListedReel): void {
  router.navigate(`/reels/${id}`);
}

interface CableTypeContentProps {
  details: CableTypeDetails;
  pages: PagedRows<ListedReel>;
  /** Precedes the summary. */
  children: ReactNode;
}

/** A cable type's summary above its reels. It needs a `ReelSheetHost` above it. */
export function CableTypeContent({ details, pages, children }: CableTypeContentProps): ReactNode {
  const { t } = useTranslation();
  const header = (
    <View style={styles.header}>
      {children}
      <CableTypeSummary details={details} />
      {details.stock.reelCount > 0 && <Section title={t('home.tabs.reels')} />}
    </View>
  );

  function renderReel({ item }: { item: ListedReel }): ReactElement {
    const isMissing = details.missingReels.some(({ id }) => id === item.id);
    return <ReelRow reel={item} onOpen={openReel} showsLocation isMissing={isMissing} />;
  }

  return (
    <CardList
      data={pages.isError ? [] : pages.data}
      resetKey={`${details.stock.id} ${details.location?.id}`}
      keyExtractor={({ id }) => id}
      renderItem={renderReel}
      onEndReached={pages.loadNextPage}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={pages}>{() => null}</QueryView>}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
