import { router } from 'expo-router';
import Disc from 'lucide-react-native/icons/disc-2';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/controls/ListRow';
import { Text } from '@/components/display/Text';
import { SearchField } from '@/components/fields/SearchField';
import { EmptyState } from '@/components/layout/EmptyState';
import { useLayout } from '@/components/layout/LayoutProvider';
import { List } from '@/components/layout/List';
import { QueryView } from '@/components/layout/QueryView';
import { SPACING } from '@/components/theme';
import { listReels } from '@/features/reels/list/queries';
import type { Reel } from '@/utils/database/schema/reels';
import { useDatabasePages } from '@/utils/database/use-database-query';
import { useLengthFormat } from '@/utils/i18n/length-format';

import { usePulledReels } from './use-pulled-reels';

interface ReelChecklistProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** A searchable checklist of reels. Clearing the search moves the selected reels to the top. */
export function ReelChecklist({ selectedIds, onChange }: ReelChecklistProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { formatLength } = useLengthFormat();
  const [search, setSearch] = useState('');
  // Separate from `selectedIds`, so that no row moves when it is toggled.
  const [pinnedIds, setPinnedIds] = useState<string[]>([]);
  const { data: pinnedReels = [] } = usePulledReels(pinnedIds);
  const pages = useDatabasePages<Reel>(['reelChecklist', search], (session, lastRow) =>
    listReels(session, { search, sort: 'name' }, lastRow),
  );

  function changeSearch(text: string): void {
    setSearch(text);
    setPinnedIds(text === '' ? selectedIds : []);
  }

  function renderReel({
    id,
    name,
    currentLengthMm,
    cableType,
    reference,
    location,
  }: Reel): ReactElement {
    const isSelected = selectedIds.includes(id);
    const details = [formatLength(currentLengthMm), cableType, location, reference];
    return (
      <ListRow
        role="checkbox"
        title={name}
        subtitle={details.filter(Boolean).join(' · ')}
        isChecked={isSelected}
        onPress={() =>
          onChange(
            isSelected ? selectedIds.filter((otherId) => otherId !== id) : [...selectedIds, id],
          )
        }
      />
    );
  }

  const isUnpinned = (reel: Reel): boolean => !pinnedReels.some(({ id }) => id === reel.id);
  const hint = (
    <Text color="muted" style={styles.hint}>
      {t('stock.pull.hint')}
    </Text>
  );
  const emptyState =
    search === '' ? (
      <EmptyState
        icon={Disc}
        title={t('stock.pull.empty')}
        action={{ label: t('movements.empty.action'), onPress: () => router.navigate('/reels') }}
      />
    ) : (
      <EmptyState icon={SearchX} title={t('common.noMatches')} />
    );

  return (
    <>
      <SearchField value={search} onChangeText={changeSearch} />
      <QueryView query={pages}>
        {(reels) => (
          <List
            data={[...pinnedReels, ...reels.filter(isUnpinned)]}
            resetKey={search}
            renderItem={({ item }) => renderReel(item)}
            onEndReached={pages.loadNextPage}
            ListHeaderComponent={isWide || reels.length === 0 ? null : hint}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: SPACING.sm } });
