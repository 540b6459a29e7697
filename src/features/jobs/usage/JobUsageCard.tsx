import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { LengthText } from '@/components/display/LengthText';
import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { createThemedStyles, RADIUS, SPACING } from '@/components/theme';
import { type DateRange, serializeDateRange } from '@/features/movements/filters/date-range';
import type { CableTypeUsage, JobUsage } from '@/features/movements/usage';
import { useLengthFormat } from '@/utils/i18n/length-format';

const CableTypeLines = memo(function CableTypeLines({
  cableTypes,
}: {
  cableTypes: CableTypeUsage[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const styles = useStyles();
  // An index as the key lets a recycled card reuse its lines.
  return cableTypes.map(({ cableType, usedMm }, index) => (
    <View key={index} accessible style={styles.line}>
      <Text>{cableType ?? t('reels.detail.noCableType')}</Text>
      <Text variant="number" size={20} style={styles.length}>
        {formatLength(usedMm)}
      </Text>
    </View>
  ));
});

interface JobUsageCardProps {
  usage: JobUsage;
  dateRange: DateRange | null;
}

/** A job's usage by cable type. The heading opens the job's movements in `dateRange`. */
export function JobUsageCard({ usage, dateRange }: JobUsageCardProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { formatLength } = useLengthFormat();
  const styles = useStyles();
  const name = usage.job ?? t('movements.filters.noJob');
  const countText = t('stock.usage.useCount', { count: usage.useCount });

  function showMovements(): void {
    const params = { jobId: usage.jobId, jobLabel: name, ...serializeDateRange(dateRange) };
    router.navigate({ pathname: '/movements', params });
  }

  return (
    <View role="group" aria-label={name} style={styles.card}>
      <Touchable
        label={`${name}, ${countText}, ${formatLength(usage.usedMm)}`}
        onPress={showMovements}
        style={styles.heading}
      >
        <View style={styles.job}>
          <Text variant="heading">{name}</Text>
          <Text variant="caption" color="muted">
            {countText}
          </Text>
          {isLargeText && <LengthText lengthMm={usage.usedMm} />}
        </View>
        {!isLargeText && <LengthText lengthMm={usage.usedMm} />}
        <Icon icon={ChevronRight} color="muted" />
      </Touchable>
      <CableTypeLines cableTypes={usage.cableTypes} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingBottom: SPACING.xs, borderRadius: RADIUS, backgroundColor: colors.card },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  job: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.sunken,
  },
  length: { marginLeft: 'auto' },
}));
