import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/display/Text';
import { QueryView } from '@/components/layout/QueryView';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { useOverlayState } from '@/components/overlays/OverlayProvider';
import { useOpenRenameSheet } from '@/features/catalog/use-open-rename-sheet';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { ReelSheetHost } from '@/features/reels/sheets/ReelSheetHost';
import { useTranslation } from '@/utils/i18n/use-translation';
import { openTab } from '@/utils/navigation';

import { LocationFilter } from '../LocationFilter';
import type { StockGroup } from '../stock-totals';
import { useLocationLabel } from '../use-location-options';
import { CableTypeContent } from './CableTypeContent';
import { type CableTypeScope, useCableType } from './use-cable-type';

function RenameButton({ cableType: { id, name } }: { cableType: StockGroup }): ReactNode {
  const { t } = useTranslation();
  const { isLocked } = usePremiumGate();
  const openRenameSheet = useOpenRenameSheet();
  if (name === null) return null;
  return (
    <IconButton
      label={t('names.rename')}
      icon="pencil"
      isLocked={isLocked}
      onPress={() => openRenameSheet('cableType', { id, name })}
    />
  );
}

/** A cable type beside Stock's list, whose location filter it follows. */
export function CableTypePane(scope: CableTypeScope): ReactNode {
  const { t } = useTranslation();
  const formatLocation = useLocationLabel();
  const { query, reelPages } = useCableType(scope);
  return (
    <QueryView query={query} isPending={reelPages.isPending}>
      {(details) =>
        details && (
          <CableTypeContent details={details} pages={reelPages}>
            <Row>
              <View style={styles.names}>
                <Text variant="title" role="heading" aria-level={2}>
                  {details.stock.name ?? t('reels.detail.noCableType')}
                </Text>
                <Text variant="caption" color="muted">
                  {formatLocation(details.location)}
                </Text>
              </View>
              <RenameButton cableType={details.stock} />
            </Row>
          </CableTypeContent>
        )
      }
    </QueryView>
  );
}

/** The route parameter `locationId` sets the initial location. */
export function CableTypeScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; locationId?: string }>();
  const [locationId, setLocationId] = useState(
    params.locationId ? Number(params.locationId) : null,
  );
  const { query, reelPages } = useCableType({ cableTypeId: Number(params.id), locationId });
  const cableType = query.data?.stock;

  // Renaming can merge the type into another, which deletes it.
  const { isSheetOpen } = useOverlayState();
  const shouldClose = query.data === null && !isSheetOpen;
  useEffect(() => {
    if (shouldClose) openTab('/stock');
  }, [shouldClose]);

  return (
    <ReelSheetHost>
      <Screen
        title={cableType ? (cableType.name ?? t('reels.detail.noCableType')) : t('stock.title')}
        trailing={cableType && <RenameButton cableType={cableType} />}
        isScrollable={false}
      >
        <QueryView query={query} isPending={reelPages.isPending}>
          {(details) =>
            details && (
              <CableTypeContent details={details} pages={reelPages}>
                <LocationFilter
                  locations={details.locations}
                  location={details.location}
                  onChange={setLocationId}
                />
              </CableTypeContent>
            )
          }
        </QueryView>
      </Screen>
    </ReelSheetHost>
  );
}

const styles = StyleSheet.create({ names: { flex: 1 } });
