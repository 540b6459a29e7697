import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { LiveRegion } from '@/components/display/LiveRegion';
import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { createThemedStyles, MIN_TARGET_SIZE, SPACING } from '@/components/theme';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import {
  createDayRange,
  createMonthRange,
  type DateRange,
  listDays,
  shiftRange,
} from './filters/date-range';

/** Seven glove-sized columns do not fit on a phone, so each day names its own weekday. */
const COLUMN_COUNT = 5;
const LANDSCAPE_COLUMN_COUNT = 11;
/** Every month takes the height of 31 days, so that the month buttons stay in place. */
const MAX_DAY_COUNT = 31;
const MAX_TEXT_SCALE = 1.4;

interface DayPickerProps {
  /** The highlighted days. The picker opens on the month of the first one. */
  range: DateRange;
  /** Later days are not offered. */
  lastDay?: number;
  onSelect: (day: number) => void;
  /** Shown above the month's name, or beside it on a phone in landscape. */
  children?: ReactNode;
}

export function DayPicker({
  range,
  lastDay = Infinity,
  onSelect,
  children,
}: DayPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMonth, formatWeekday } = useLocale();
  const styles = useStyles();
  const [month, setMonth] = useState(() => createMonthRange(range.from));
  const { fontScale, isShort, isWide } = useLayout();
  const isLandscape = isShort && isWide;
  const columnCount = isLandscape ? LANDSCAPE_COLUMN_COUNT : COLUMN_COUNT;
  const rowCount = Math.ceil(MAX_DAY_COUNT / columnCount);
  const rowHeight = MIN_TARGET_SIZE * Math.min(fontScale, MAX_TEXT_SCALE);

  function renderDay(day: number): ReactNode {
    const isInRange = day >= range.from && day < range.to;
    const isBound = day === range.from || createDayRange(day).to === range.to;
    return (
      <Touchable
        key={day}
        label={`${formatWeekday(day)} ${formatDate(day)}`}
        onPress={() => onSelect(day)}
        style={[
          styles.day,
          { width: `${Math.floor(100 / columnCount)}%`, height: rowHeight },
          isInRange && styles.dayInRange,
          isBound && styles.boundDay,
        ]}
      >
        <Text variant="caption" color={isBound ? 'background' : 'muted'} maxScale={MAX_TEXT_SCALE}>
          {formatWeekday(day)}
        </Text>
        <Text
          variant="number"
          size={22}
          color={isBound ? 'background' : 'text'}
          maxScale={MAX_TEXT_SCALE}
        >
          {new Date(day).getDate()}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={isLandscape ? styles.row : styles.column}>
        {children ? <View style={isLandscape && styles.flexible}>{children}</View> : null}
        <View style={[styles.row, isLandscape && styles.flexible]}>
          <IconButton
            label={t('movements.dates.previousMonth')}
            icon="chevron-left"
            onPress={() => setMonth(shiftRange(month, -1))}
          />
          <LiveRegion message={formatMonth(month.from)} style={styles.flexible}>
            <Text variant="heading" align="center" maxScale={MAX_TEXT_SCALE}>
              {formatMonth(month.from)}
            </Text>
          </LiveRegion>
          <IconButton
            label={t('movements.dates.nextMonth')}
            icon="chevron-right"
            isDisabled={month.to > lastDay}
            onPress={() => setMonth(shiftRange(month, 1))}
          />
        </View>
      </View>
      <View style={[styles.grid, { minHeight: rowCount * rowHeight }]}>
        {listDays(month)
          .filter((day) => day <= lastDay)
          .map(renderDay)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  day: {
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.card,
  },
  dayInRange: { backgroundColor: colors.sunken },
  boundDay: { backgroundColor: colors.text },
}));
