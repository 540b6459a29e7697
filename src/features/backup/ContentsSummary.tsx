import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/display/Text';
import { Grid } from '@/components/layout/Grid';
import { useLayout } from '@/components/layout/LayoutProvider';
import { createThemedStyles, RADIUS, SPACING } from '@/components/theme';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { CONTENT_KINDS, type ContentCounts } from './contents';

interface ContentsSummaryProps {
  title?: string;
  counts: ContentCounts;
}

export function ContentsSummary({ title, counts }: ContentsSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { isLargeText } = useLayout();
  const styles = useStyles();
  return (
    <View
      role="group"
      aria-label={title}
      // A keyboard can scroll only to content that takes the focus.
      tabIndex={0}
      style={[styles.summary, !isLargeText && styles.panel]}
    >
      {title !== undefined && <Text variant="strong">{title}</Text>}
      <Grid minCellWidth={125} maxColumnCount={2}>
        {CONTENT_KINDS.map((kind) => (
          <Text key={kind} variant="number">
            {formatNumber(counts[kind])}{' '}
            <Text isNested variant="caption" color="muted">
              {t(`backup.contents.${kind}`, { count: counts[kind] })}
            </Text>
          </Text>
        ))}
      </Grid>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { gap: SPACING.sm },
  panel: { padding: SPACING.md, borderRadius: RADIUS, backgroundColor: colors.background },
}));
