import { isSameDay } from 'date-fns/isSameDay';
import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/controls/ListRow';
import { Text } from '@/components/display/Text';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import type { Entry } from '@/features/ledger/entries';
import { type EntryDate, findMeasurementOnDay } from '@/features/ledger/placement';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { DayPicker } from '../DayPicker';
import { createDayRange, createLastSevenDaysRange, listDays } from '../filters/date-range';
import { useDayFormat } from '../use-day-format';

interface DateSheetProps {
  selectedDay: number;
  initialDay: number;
  /** The other entries of each reel concerned. */
  histories: Entry[][];
  /** Receives null when the entry stays where it is. */
  onSelect: (date: EntryDate | null) => void;
  onClosed: () => void;
}

/** Offers the past days. On a day when the length was set, it also asks: before or after? */
export function DateSheet({
  selectedDay,
  initialDay,
  histories,
  onSelect,
  onClosed,
}: DateSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useDayFormat();
  const { formatLength } = useLengthFormat();
  const sheet = useSheet(onClosed);
  const [now] = useState(Date.now);
  const [showsCalendar, setShowsCalendar] = useState(false);
  const [question, setQuestion] = useState<{ day: number; measurement: Entry } | null>(null);

  function submitDate(date: EntryDate | null): void {
    onSelect(date);
    void sheet.close();
  }

  function selectDay(day: number): void {
    const measurement = histories
      .map((history) => findMeasurementOnDay(history, day))
      .find(Boolean);
    if (measurement) setQuestion({ day, measurement });
    else submitDate(isSameDay(day, initialDay) ? null : { day });
  }

  function renderContent(): ReactNode {
    if (question) {
      const { day, measurement } = question;
      return (
        <>
          <Text>
            {t('movements.order.message', { length: formatLength(measurement.lengthAfterMm) })}
          </Text>
          {(['before', 'after'] as const).map((order) => (
            <ListRow
              key={order}
              title={t(`movements.order.${order}`)}
              subtitle={t(`movements.order.${order}Hint`)}
              onPress={() => submitDate({ day, precedesMeasurement: order === 'before' })}
            />
          ))}
        </>
      );
    }
    if (showsCalendar) {
      return <DayPicker range={createDayRange(selectedDay)} lastDay={now} onSelect={selectDay} />;
    }
    return (
      <>
        {listDays(createLastSevenDaysRange(now))
          .reverse()
          .map((day) => (
            <ListRow
              key={day}
              role="radio"
              title={formatDay(day)}
              isChecked={isSameDay(day, selectedDay)}
              onPress={() => selectDay(day)}
            />
          ))}
        <ListRow
          icon="calendar"
          title={t('movements.days.earlier')}
          onPress={() => setShowsCalendar(true)}
        />
      </>
    );
  }

  return (
    <Sheet
      controller={sheet}
      title={t(question ? 'movements.order.title' : 'movements.days.title')}
    >
      {renderContent()}
    </Sheet>
  );
}
