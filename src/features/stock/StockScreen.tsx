import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/layout/EmptyState';
import { useLayout } from '@/components/layout/LayoutProvider';
import { List } from '@/components/layout/List';
import { QueryView } from '@/components/layout/QueryView';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import type { PickerOption } from '@/components/overlays/PickerSheet';
import { SPACING } from '@/components/theme';
import type { Name } from '@/features/catalog/names';
import { useOpenRenameSheet } from '@/features/catalog/use-open-rename-sheet';
import { FilterControl } from '@/features/movements/filters/FilterControl';
import { useDatabaseQuery } from '@/utils/database/use-database-query';

import { type EditedMinimum, MinimumSheet } from './MinimumSheet';
import {
  type CableTypeStock,
  listLocations,
  readStock,
  type Stock,
  summarizeStock,
} from './stock-totals';
import { StockBar, StockBarLegend } from './StockBar';
import { StockDetailPane, StockDetailSheet } from './StockDetail';
import { StockRow } from './StockRow';

function StockOverview({ stock }: { stock: Stock }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const openRenameSheet = useOpenRenameSheet();
  const [location, setLocation] = useState<PickerOption<number> | null>(null);
  const [selectedId, setSelectedId] = useState<number | null>(null);
  const [isDetailSheetOpen, setIsDetailSheetOpen] = useState(false);
  const [editedMinimum, setEditedMinimum] = useState<EditedMinimum | null>(null);
  const locationId = location?.value ?? null;
  const cableTypes = useMemo(() => summarizeStock(stock, locationId), [stock, locationId]);
  const selectedType =
    cableTypes.find(({ cableTypeId }) => cableTypeId === selectedId) ?? cableTypes[0];

  // A minimum applies to all locations together, so one location's bar has no marker.
  const getMarkerMm = ({ minimum }: CableTypeStock): number | null =>
    minimum && !location ? minimum.minimumMm : null;
  const scaleMm = Math.max(
    ...cableTypes.map((type) => Math.max(type.totalMm, getMarkerMm(type) ?? 0)),
  );

  function selectType({ cableTypeId }: CableTypeStock): void {
    setSelectedId(cableTypeId);
    setIsDetailSheetOpen(!isWide);
  }

  const header = (
    <Row style={styles.header}>
      <FilterControl
        name={t('reels.fields.location')}
        icon={MapPin}
        allLabel={t('stock.allLocations')}
        listOptions={() =>
          listLocations(stock).map(({ id, label }) => ({
            value: id,
            label: label ?? t('stock.noLocation'),
          }))
        }
        selection={location}
        onChange={setLocation}
      />
      <StockBarLegend hasMinimum={cableTypes.some((type) => getMarkerMm(type) !== null)} />
    </Row>
  );
  const detailProps = {
    locationId,
    onEditMinimum: setEditedMinimum,
    onRename: (cableType: Name) => openRenameSheet('cableType', cableType),
  };

  return (
    <View style={styles.panes}>
      <View style={styles.pane}>
        <List
          data={cableTypes}
          resetKey={String(locationId)}
          renderItem={({ item }) => (
            <StockRow
              stock={item}
              bar={<StockBar {...item} minimumMm={getMarkerMm(item)} scaleMm={scaleMm} />}
              isSelected={isWide && item === selectedType}
              onPress={() => selectType(item)}
            />
          )}
          ListHeaderComponent={cableTypes.length > 0 || location ? header : null}
          ListEmptyComponent={
            <EmptyState
              icon={Warehouse}
              title={t('stock.empty.title')}
              message={t('stock.empty.message')}
              action={{
                label: t('movements.empty.action'),
                onPress: () => router.navigate('/reels'),
              }}
            />
          }
        />
      </View>
      {isWide && selectedType && (
        <ScrollView style={styles.pane} contentContainerStyle={styles.detail}>
          <StockDetailPane stock={selectedType} {...detailProps} />
        </ScrollView>
      )}
      {isDetailSheetOpen && selectedType && (
        <StockDetailSheet
          stock={selectedType}
          {...detailProps}
          onClosed={() => setIsDetailSheetOpen(false)}
        />
      )}
      {editedMinimum && <MinimumSheet {...editedMinimum} onClosed={() => setEditedMinimum(null)} />}
    </View>
  );
}

export function StockScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(['stock'], readStock);
  return (
    <Screen isTabRoot title={t('stock.title')} isScrollable={false} isFullWidth>
      <QueryView query={query}>{(stock) => <StockOverview stock={stock} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.lg },
  pane: { flex: 1 },
  header: { columnGap: SPACING.md, paddingBottom: SPACING.md },
  detail: { paddingBottom: SPACING.lg },
});
