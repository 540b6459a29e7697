import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Grid } from '@/components/Grid';
import { Text } from '@/components/Text';
import { createThemedStyles, RADIUS, SPACING } from '@/components/theme';
import { useLocale } from '@/utils/i18n/LocaleProvider';

import { CONTENT_KINDS, type ContentCounts } from './contents';

interface ContentsSummaryProps {
  title?: string;
  counts: ContentCounts;
}

export function ContentsSummary({ title, counts }: ContentsSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.panel}>
      {title !== undefined && <Text variant="strong">{title}</Text>}
      <Grid minCellWidth={110} maxColumnCount={2}>
        {CONTENT_KINDS.map((kind) => (
          <View key={kind} accessible style={styles.count}>
            <Text variant="number">{formatNumber(counts[kind])}</Text>
            <Text variant="caption" color="muted">
              {t(`backup.contents.${kind}`, { count: counts[kind] })}
            </Text>
          </View>
        ))}
      </Grid>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS,
    backgroundColor: colors.background,
  },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
}));
