import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ListRow } from '@/components/controls/ListRow';
import { BigLength } from '@/components/display/BigLength';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { CardRows } from '@/components/layout/CardRows';
import { useShowSheet } from '@/components/overlays/SheetHost';
import type { Name } from '@/features/catalog/names';
import { usePickJob } from '@/features/catalog/use-pick-job';
import { useCableSizeFormat } from '@/features/measure/use-properties-format';
import { sumLengthsMm } from '@/features/reservations/reservations';
import { useSettings } from '@/features/settings/SettingsProvider';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { StockLevel } from '../StockLevel';
import { useStockDescription } from '../use-stock-description';
import type { CableTypeDetails } from './cable-type-records';
import { MinimumSheet } from './MinimumSheet';
import { SizeSheet } from './SizeSheet';

interface ActionsProps {
  cableType: Name;
  details: CableTypeDetails;
}

function CableTypeActions({ cableType, details }: ActionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const formatCableSize = useCableSizeFormat(useSettings().defaultUnit);
  const pickJob = usePickJob();
  const showSheet = useShowSheet();
  const { stock, size, location } = details;
  const minimumMm = stock.minimum?.minimumMm ?? null;

  function openSizeSheet(): void {
    showSheet((onClosed) => <SizeSheet cableType={cableType} size={size} onClosed={onClosed} />);
  }

  function openMinimumSheet(): void {
    showSheet((onClosed) => (
      <MinimumSheet cableType={cableType.name} minimumMm={minimumMm} onClosed={onClosed} />
    ));
  }

  return (
    <>
      {stock.reelCount > 0 && (
        <Button
          variant="primary"
          icon="list-checks"
          label={t('stock.planCuts')}
          onPress={() => pickJob({ cableType: cableType.name, locationId: location?.id ?? null })}
        />
      )}
      <CardRows>
        <ListRow
          icon="diameter"
          title={t('stock.size.label')}
          subtitle={formatCableSize(size) || t('stock.notSet')}
          onPress={openSizeSheet}
        />
        <ListRow
          icon="bell-ring"
          title={t('stock.minimum.label')}
          subtitle={minimumMm === null ? t('stock.notSet') : formatLength(minimumMm)}
          onPress={openMinimumSheet}
        />
      </CardRows>
    </>
  );
}

/** A cable type's total, size and minimum. The reels without a type have only a total. */
export function CableTypeSummary({ details }: { details: CableTypeDetails }): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { stock, missingReels } = details;
  const { id, name } = stock;
  return (
    <>
      <Card style={styles.card}>
        <BigLength lengthMm={stock.totalMm} maxFontSize={56} align="left" />
        <StockLevel stock={stock} description={useStockDescription(stock)} />
        {missingReels.length > 0 && (
          <Text variant="captionStrong" color="danger">
            {t('stock.missing', {
              count: missingReels.length,
              length: formatLength(sumLengthsMm(missingReels)),
            })}
          </Text>
        )}
      </Card>
      {name !== null && <CableTypeActions cableType={{ id, name }} details={details} />}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 } });
