import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/display/Text';
import { SPACING } from '@/components/theme';
import { useLocale } from '@/utils/i18n/LocaleProvider';

import type { ImportDraft } from './use-import-draft';

const OUTCOMES = ['added', 'updated', 'unchanged', 'skipped'] as const;

interface ImportCountsProps {
  draft: ImportDraft;
  stage: 'planned' | 'done';
}

/** Shows the number of reels or rows for each outcome that occurs. */
export function ImportCounts({
  draft: { plan, selectedChanges },
  stage,
}: ImportCountsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const updated = new Set([...selectedChanges].map(({ reel }) => reel)).size;
  const counts = {
    added: plan.additions.length,
    updated,
    unchanged: plan.matchCount - updated,
    skipped: plan.problems.length,
  };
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
