import { type ReactNode, useRef, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { LiveRegion } from '@/components/display/LiveRegion';
import { Notice } from '@/components/display/Notice';
import { NumberField } from '@/components/fields/NumberField';
import { TextField } from '@/components/fields/TextField';
import { Grid } from '@/components/layout/Grid';
import { useLayout } from '@/components/layout/LayoutProvider';
import { useConfirm } from '@/components/overlays/Confirm';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { useSave } from '@/components/use-save';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { countDoneCuts, type JobPlan, type Run } from '../plan/job-plan';
import { MAX_RUN_TEXT_LENGTH } from '../plan/run-limits';
import { saveRuns } from '../plan/run-records';
import { useJobPlan } from '../use-job-plan';
import { usePlanFormat } from '../use-plan-format';
import { CableFields } from './CableFields';
import { useRunForm } from './use-run-form';

const MIN_FOOTER_BUTTON_WIDTH = 120;
const TEXT_FIELDS = ['label', 'origin', 'destination'] as const;

interface RunSheetProps {
  initialPlan: JobPlan;
  /** The run to edit. Without it the sheet adds runs, and stays open after each. */
  run?: Run;
  /** The cable type of a new run. It defaults to that of the job's last run. */
  cableType?: string;
  onClosed: () => void;
}

export function RunSheet({ initialPlan, run, cableType, onClosed }: RunSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { formatLength } = useLengthFormat();
  const { formatCable } = usePlanFormat();
  const confirm = useConfirm();
  const save = useSave();
  const plan = useJobPlan(initialPlan.job.id).data ?? initialPlan;
  const form = useRunForm(plan, run, cableType);
  const sheet = useSheet(onClosed);
  const lengthFieldRef = useRef<{ focus: () => void }>(null);
  const [addedMessage, setAddedMessage] = useState<string | null>(null);
  const hasDoneCuts = run !== undefined && countDoneCuts(plan.cuts, run.id) > 0;

  async function addRun(): Promise<void> {
    const addedRun = await form.submitRun();
    if (!addedRun) return;
    const summary = `${addedRun.quantity} × ${formatLength(addedRun.lengthMm)} ${formatCable(addedRun)}`;
    setAddedMessage(t('jobs.run.added', { number: plan.runs.length + 1, run: summary }));
    form.startNextRun();
    lengthFieldRef.current?.focus();
  }

  async function saveAndClose(): Promise<void> {
    if (!form.hasUnsavedInput || (await form.submitRun())) await sheet.close();
  }

  async function confirmDeletion(deletedRun: Run): Promise<void> {
    const isConfirmed = await confirm({
      title: t('jobs.run.deleteTitle'),
      message: t('jobs.run.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { isSaved } = await save((transaction) =>
      saveRuns(transaction, plan.job.id, [], [deletedRun.id]),
    );
    if (isSaved) await sheet.close();
  }

  const primaryButton = run ? (
    <Button label={t('common.save')} variant="primary" onPress={saveAndClose} />
  ) : (
    <Button label={t('jobs.run.add')} icon="plus" variant="primary" onPress={addRun} />
  );
  const secondaryButton = run ? (
    <Button
      label={t('common.delete')}
      icon="trash"
      variant="danger"
      onPress={() => confirmDeletion(run)}
    />
  ) : (
    <Button label={t('jobs.run.done')} onPress={saveAndClose} />
  );

  return (
    <Sheet
      controller={sheet}
      hasUnsavedText={form.hasUnsavedInput}
      title={run ? t('jobs.run.edit') : t('jobs.run.addTitle')}
      hasInput
      footer={
        <Grid minCellWidth={MIN_FOOTER_BUTTON_WIDTH}>
          {!isLargeText && secondaryButton}
          {primaryButton}
        </Grid>
      }
    >
      {hasDoneCuts && <Notice message={t('jobs.run.doneCutsStay')} />}
      <CableFields
        // A cable type that was typed for the last run is now one of the choices.
        key={plan.runs.length}
        cableType={form.details.cableType}
        color={form.details.color}
        error={form.cableTypeError}
        onChange={form.updateDetails}
      />
      <NumberField
        ref={lengthFieldRef}
        label={t('jobs.run.length')}
        {...form.lengthInput.fieldProps}
        autoFocus={run === undefined}
      >
        {addedMessage !== null && (
          <LiveRegion message={addedMessage}>
            <Notice tone="good" message={addedMessage} />
          </LiveRegion>
        )}
      </NumberField>
      <NumberField label={t('jobs.run.quantity')} {...form.quantityInput.fieldProps} />
      {TEXT_FIELDS.map((field) => (
        <TextField
          key={field}
          label={t(`jobs.run.${field}`)}
          value={form.details[field]}
          onChangeText={(text) => form.updateDetails({ [field]: text })}
          maxLength={MAX_RUN_TEXT_LENGTH}
        />
      ))}
      {isLargeText && secondaryButton}
    </Sheet>
  );
}
