import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { Text } from '../display/Text';
import { SPACING } from '../theme';

const OUTCOMES = ['added', 'updated', 'unchanged', 'skipped'] as const;

interface OutcomeCountsProps {
  counts: Record<(typeof OUTCOMES)[number], number>;
  stage: 'planned' | 'done';
}

/** Shows the count of each outcome that occurs in an import. */
export function OutcomeCounts({ counts, stage }: OutcomeCountsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  return (
    <View style={styles.row}>
      {OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => (
        <View key={outcome} accessible style={styles.count}>
          <Text variant="number" size={34} color={outcome === 'skipped' ? 'danger' : 'text'}>
            {formatNumber(counts[outcome])}
          </Text>
          <Text variant="caption" color={outcome === 'skipped' ? 'danger' : 'muted'}>
            {t(`spreadsheets.counts.${stage}.${outcome}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  count: { flexGrow: 1, maxWidth: '100%' },
});
