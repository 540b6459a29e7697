// The controls for the job, date and note of an entry. Each sits inside the entry's `Sheet`.
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Grid } from '@/components/layout/Grid';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Row } from '@/components/layout/Row';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { useControlFill } from '@/components/surface';
import { RADIUS } from '@/components/theme';
import { useRead } from '@/components/use-read';
import { JobPickerSheet } from '@/features/catalog/JobPickerSheet';
import { readHistories } from '@/features/ledger/history-records';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useDayFormat } from '../use-day-format';
import { DateSheet } from './DateSheet';
import { NoteField } from './NoteField';
import type { EntryDetails } from './use-entry-details';

const MIN_JOB_WIDTH = 160;

function JobControl({ details: { job, setJob } }: { details: EntryDetails }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const fill = useControlFill();
  const showSheet = useShowSheet();
  const label = job || t('movements.filters.noJob');
  return (
    <View style={[styles.job, fill, { flexBasis: MIN_JOB_WIDTH * fontScale }]}>
      <Button
        variant="plain"
        icon="hard-hat"
        label={label}
        spokenLabel={t('movements.filters.value', { name: t('reels.fields.job'), value: label })}
        onPress={() =>
          showSheet((onClosed) => <JobPickerSheet onSelect={setJob} onClosed={onClosed} />)
        }
        style={[styles.jobButton, job !== '' && styles.clearableJobButton]}
      />
      {job !== '' && (
        <IconButton label={t('movements.edit.clearJob')} icon="x" onPress={() => setJob('')} />
      )}
    </View>
  );
}

interface DateButtonProps {
  details: EntryDetails;
  reelIds: string[];
  /** The entry that is being edited. */
  sequence?: number;
}

export function DateButton({ details, reelIds, sequence }: DateButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useDayFormat();
  const read = useRead();
  const showSheet = useShowSheet();
  const day = details.dateChoice?.date.day ?? details.initialDay;

  async function openDateSheet(): Promise<void> {
    const historiesByReelId = await read((session) => readHistories(session, reelIds));
    if (!historiesByReelId) return;
    const otherEntries = [...historiesByReelId.values()].map((history) =>
      history.filter((entry) => entry.sequence !== sequence),
    );
    showSheet((onClosed) => (
      <DateSheet
        selectedDay={day}
        initialDay={details.initialDay}
        histories={otherEntries}
        onSelect={(date) => details.setDateChoice(date && { date, historiesByReelId })}
        onClosed={onClosed}
      />
    ));
  }

  return (
    <Button
      icon="calendar"
      label={formatDay(day)}
      spokenLabel={t('movements.filters.value', {
        name: t('movements.days.title'),
        value: formatDay(day),
      })}
      onPress={openDateSheet}
      style={styles.date}
    />
  );
}

export function JobAndDateRow(props: DateButtonProps): ReactNode {
  return (
    <Row style={styles.row}>
      <JobControl details={props.details} />
      <DateButton {...props} />
    </Row>
  );
}

/** A button that turns into the note field. `children` are buttons that share its row. */
export function NoteRow({
  details,
  children,
}: {
  details: Pick<EntryDetails, 'note' | 'setNote'>;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [hadNote] = useState(details.note !== '');
  const [isOpen, setIsOpen] = useState(hadNote);
  return (
    <>
      {isOpen && (
        <NoteField value={details.note} onChangeText={details.setNote} autoFocus={!hadNote} />
      )}
      <Grid>
        {!isOpen && (
          <Button
            icon="pencil"
            label={t('movements.edit.addNote')}
            onPress={() => setIsOpen(true)}
          />
        )}
        {children}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  // Takes nearly all spare width from the date, which still fills a line of its own.
  job: { flexGrow: 1000, flexDirection: 'row', maxWidth: '100%', borderRadius: RADIUS },
  jobButton: { flex: 1 },
  clearableJobButton: { justifyContent: 'flex-start', paddingRight: 0 },
  date: { flexGrow: 1, maxWidth: '100%' },
});
