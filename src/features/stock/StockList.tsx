import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { NoticeRow } from '@/components/controls/NoticeRow';
import { EmptyState } from '@/components/layout/EmptyState';
import { List } from '@/components/layout/List';
import { SPACING } from '@/components/theme';
import { useOpenRenameSheet } from '@/features/catalog/use-open-rename-sheet';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useCreateReelAction } from '@/features/reels/list/use-create-reel-action';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useLastCountNotice, useOpenCountNotice } from './count/use-count-notices';
import { LocationFilter } from './LocationFilter';
import type { Stock } from './stock-totals';
import { StockCard } from './StockCard';

interface HeaderProps {
  stock: Stock;
  onLocationChange: (locationId: number | null) => void;
}

function StockHeader({ stock: { locations, location }, onLocationChange }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isLocked } = usePremiumGate();
  const openRenameSheet = useOpenRenameSheet();
  const countNotice = useOpenCountNotice();
  const locationName = location?.name;
  return (
    <View style={styles.header}>
      <LocationFilter locations={locations} location={location} onChange={onLocationChange}>
        {locationName ? (
          <Button
            label={t('names.rename')}
            spokenLabel={`${t('names.rename')} ${locationName}`}
            icon="pencil"
            isLocked={isLocked}
            onPress={() => openRenameSheet('location', { id: location.id, name: locationName })}
          />
        ) : null}
      </LocationFilter>
      {countNotice && <NoticeRow {...countNotice} />}
    </View>
  );
}

function LastCount({ locationId }: { locationId: number | null }): ReactNode {
  const notice = useLastCountNotice(locationId);
  return (
    notice && (
      <View style={styles.footer}>
        <NoticeRow {...notice} />
      </View>
    )
  );
}

function NoStock(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="warehouse"
      title={t('stock.empty.title')}
      message={t('stock.empty.message')}
      action={{ ...useCreateReelAction(), variant: 'primary' }}
    />
  );
}

interface StockListProps extends HeaderProps {
  selectedTypeId: number | undefined;
  onOpenType: (cableTypeId: number) => void;
}

export function StockList({
  stock,
  selectedTypeId,
  onLocationChange,
  onOpenType,
}: StockListProps): ReactNode {
  const locationId = stock.location?.id ?? null;
  return (
    <List
      data={stock.cableTypes}
      resetKey={String(locationId)}
      renderItem={({ item }) => (
        <StockCard stock={item} isSelected={item.id === selectedTypeId} onOpen={onOpenType} />
      )}
      ListHeaderComponent={
        stock.cableTypes.length > 0 ? (
          <StockHeader stock={stock} onLocationChange={onLocationChange} />
        ) : null
      }
      ListFooterComponent={<LastCount locationId={locationId} />}
      ListEmptyComponent={NoStock}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.lg },
});
