import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/controls/ListRow';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { DayPicker } from '../DayPicker';
import {
  createDayRange,
  DATE_PRESETS,
  type DateRange,
  getPresetRange,
  isSameRange,
} from './date-range';

interface DateRangeSheetProps {
  value: DateRange | null;
  onChange: (range: DateRange | null) => void;
  onClosed: () => void;
}

/** Offers the presets first, and a day picker for any other range. */
export function DateRangeSheet({ value, onChange, onClosed }: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const sheet = useSheet(onClosed);
  const [customRange, setCustomRange] = useState<DateRange | null>(null);
  const [activeBound, setActiveBound] = useState<keyof DateRange>('from');

  function applyRange(range: DateRange | null): Promise<void> {
    onChange(range);
    return sheet.close();
  }

  function selectDay({ from, to }: DateRange, day: number): void {
    const otherDay = activeBound === 'from' ? Math.max(day, to - 1) : from;
    setCustomRange(createDayRange(day, otherDay));
    setActiveBound('to');
  }

  if (!customRange) {
    return (
      <Sheet controller={sheet} title={t('movements.dates.title')}>
        {/* First, because the day picker inherits the scroll offset of this list. */}
        <ListRow
          icon="calendar"
          title={t('movements.dates.custom')}
          onPress={() => setCustomRange(value ?? createDayRange(Date.now()))}
        />
        {DATE_PRESETS.map((preset) => (
          <ListRow
            key={preset}
            role="radio"
            title={t(`movements.dates.presets.${preset}`)}
            isChecked={isSameRange(value, getPresetRange(preset))}
            onPress={() => applyRange(getPresetRange(preset))}
          />
        ))}
      </Sheet>
    );
  }

  return (
    <Sheet
      controller={sheet}
      title={t('movements.dates.custom')}
      hasInput
      onConfirm={() => applyRange(customRange)}
    >
      <DayPicker range={customRange} onSelect={(day) => selectDay(customRange, day)}>
        <SegmentedControl
          label={t('movements.dates.title')}
          options={[
            {
              value: 'from',
              label: t('movements.dates.first', { date: formatDate(customRange.from) }),
            },
            {
              value: 'to',
              label: t('movements.dates.last', { date: formatDate(customRange.to - 1) }),
            },
          ]}
          value={activeBound}
          onChange={setActiveBound}
        />
      </DayPicker>
    </Sheet>
  );
}
