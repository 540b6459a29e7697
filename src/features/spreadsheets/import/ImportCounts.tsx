import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Row } from '@/components/layout/Row';
import { useLocale } from '@/utils/i18n/LocaleProvider';

import type { ImportDraft } from './use-import-draft';

const OUTCOMES = ['added', 'updated', 'unchanged', 'skipped'] as const;
/** The narrowest window, at the default text size, that fits the four counts in one row. */
const SINGLE_ROW_MIN_WIDTH = 380;

export type RowCounts = Record<(typeof OUTCOMES)[number], number>;

export function countRows({ stock, plan, changes }: ImportDraft): RowCounts {
  const added = changes.additions.length;
  const updated = changes.updates.length;
  const skipped = plan.problems.length;
  const rowCount = stock.rows.length + stock.problems.length;
  return { added, updated, skipped, unchanged: rowCount - added - updated - skipped };
}

interface ImportCountsProps {
  counts: RowCounts;
  stage: 'planned' | 'done';
}

export function ImportCounts({ counts, stage }: ImportCountsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { width, isLargeText } = useLayout();
  const hasTwoRows = width < SINGLE_ROW_MIN_WIDTH || isLargeText;
  return (
    <Row isSpread>
      {OUTCOMES.map((outcome) => {
        const isWarning = outcome === 'skipped' && counts.skipped > 0;
        return (
          <View key={outcome} accessible style={[styles.count, hasTwoRows && styles.halfRow]}>
            <Text variant="number" size={34} color={isWarning ? 'danger' : 'text'}>
              {formatNumber(counts[outcome])}
            </Text>
            <Text variant="caption" color={isWarning ? 'danger' : 'muted'}>
              {t(`spreadsheets.counts.${stage}.${outcome}`)}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ count: { maxWidth: '100%' }, halfRow: { minWidth: '45%' } });
