import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LengthText } from '@/components/display/LengthText';
import { Text } from '@/components/display/Text';
import { CardRows } from '@/components/layout/CardRows';
import { Row } from '@/components/layout/Row';
import { SPACING } from '@/components/theme';
import { DateRangeControl } from '@/features/movements/filters/DateRangeControl';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { UsageState } from './use-job-usage';

/** The date filter, and what the job used of each cable type on those dates. */
export function UsageSummary({ dateRange, setDateRange, totals }: UsageState): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <DateRangeControl value={dateRange} onChange={setDateRange} />
      <CardRows>
        {totals?.cableTypes.map(({ cableType, usedMm }) => (
          <Row key={cableType ?? ''} accessible isSpread style={styles.row}>
            <Text variant="strong">{cableType ?? t('reels.detail.noCableType')}</Text>
            <LengthText lengthMm={usedMm} size={22} />
          </Row>
        ))}
      </CardRows>
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
