import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { useLayout } from '@/components/layout/LayoutProvider';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { createThemedStyles, RADIUS } from '@/components/theme';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { type DateRange, getCalendarUnit, shiftRange } from './date-range';
import { DateRangeSheet } from './DateRangeSheet';

function useRangeLabel(range: DateRange | null): string {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useLocale();
  if (!range) return t('movements.dates.presets.allTime');
  switch (getCalendarUnit(range)) {
    case 'day':
      return formatDate(range.from);
    case 'month':
      return formatMonth(range.from);
    case 'year':
      return String(new Date(range.from).getFullYear());
    case null:
      return t('movements.dates.span', {
        first: formatDate(range.from),
        last: formatDate(range.to - 1),
      });
  }
}

interface DateRangeControlProps {
  /** Null means all time. */
  value: DateRange | null;
  onChange: (range: DateRange | null) => void;
}

/** Shows a date range, steps to the adjacent one, and opens a sheet to choose any other. */
export function DateRangeControl({ value, onChange }: DateRangeControlProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const styles = useStyles();
  const showSheet = useShowSheet();
  const label = useRangeLabel(value);

  function openSheet(): void {
    showSheet((onClosed) => (
      <DateRangeSheet value={value} onChange={onChange} onClosed={onClosed} />
    ));
  }

  const rangeButton = (
    <Button
      variant="plain"
      icon="calendar"
      label={label}
      spokenLabel={t('movements.filters.value', { name: t('movements.dates.title'), value: label })}
      onPress={openSheet}
      style={!isLargeText && styles.rangeButton}
    />
  );

  return (
    <View style={styles.control}>
      {isLargeText && rangeButton}
      <View style={styles.row}>
        {value && (
          <IconButton
            label={t('movements.dates.earlier')}
            icon="chevron-left"
            onPress={() => onChange(shiftRange(value, -1))}
          />
        )}
        {!isLargeText && rangeButton}
        {value && (
          <IconButton
            label={t('movements.dates.later')}
            icon="chevron-right"
            onPress={() => onChange(shiftRange(value, 1))}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { borderRadius: RADIUS, backgroundColor: colors.sunken },
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  rangeButton: { flex: 1, paddingHorizontal: 0 },
}));
