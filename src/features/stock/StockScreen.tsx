import { router } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/components/layout/LayoutProvider';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/components/theme';
import { ReelSheetHost } from '@/features/reels/sheets/ReelSheetHost';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';

import { CableTypePane } from './cable-type/CableTypeScreen';
import { CountButton } from './count/CountButton';
import { readStock } from './stock-totals';
import { StockList } from './StockList';

/** Lists the cable types. A wide window shows the selected one beside the list. */
export function StockScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [locationId, setLocationId] = useState<number | null>(null);
  const [selectedId, setSelectedId] = useState<number | null>(null);
  const query = useDatabaseQuery(
    ['stock', locationId],
    (session) => readStock(session, { locationId }),
    { keepsPreviousData: true },
  );
  const cableTypes = query.data?.cableTypes ?? [];
  const selectedType = cableTypes.find(({ id }) => id === selectedId) ?? cableTypes[0];
  // The default is stored, so that the pane keeps its type when a new minimum reorders the list.
  if (isWide && selectedType && selectedType.id !== selectedId) setSelectedId(selectedType.id);

  const openType = useCallback(
    (id: number) => {
      if (isWide) return setSelectedId(id);
      const params = locationId === null ? { id } : { id, locationId };
      router.navigate({ pathname: '/stock/[id]', params });
    },
    [isWide, locationId],
  );

  return (
    <ReelSheetHost>
      <Screen
        isTabRoot
        title={t('stock.title')}
        trailing={query.data && <CountButton stock={query.data} />}
        isScrollable={false}
        isFullWidth={isWide}
      >
        <QueryView query={query}>
          {(stock) => (
            <View style={styles.panes}>
              <View style={styles.pane}>
                <StockList
                  stock={stock}
                  selectedTypeId={isWide ? selectedType?.id : undefined}
                  onLocationChange={setLocationId}
                  onOpenType={openType}
                />
              </View>
              {isWide && selectedType && (
                <View style={styles.pane}>
                  <CableTypePane cableTypeId={selectedType.id} locationId={locationId} />
                </View>
              )}
            </View>
          )}
        </QueryView>
      </Screen>
    </ReelSheetHost>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.xl },
  pane: { flex: 1 },
});
