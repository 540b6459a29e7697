import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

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

import { type CutPlan, listDoneCuts, MAX_RUN_LABEL_LENGTH, type Run } from '../cut-plan';
import { deleteRun } from '../draft-records';
import { useRunForm } from './use-run-form';

const MIN_FOOTER_BUTTON_WIDTH = 120;

interface RunSheetProps {
  plan: CutPlan;
  /** The run to edit. Without it the sheet adds runs, and stays open after each. */
  run?: Run;
  onClosed: () => void;
}

export function RunSheet({ plan, run, onClosed }: RunSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { formatLength } = useLengthFormat();
  const confirm = useConfirm();
  const save = useSave();
  const form = useRunForm(plan, run);
  const sheet = useSheet(onClosed);
  const lengthFieldRef = useRef<{ focus: () => void }>(null);
  const [addedMessage, setAddedMessage] = useState<string | null>(null);
  const hasDoneCuts = run !== undefined && listDoneCuts(plan.cuts, run.id).length > 0;

  function formatRun({ quantity, lengthMm }: Run): string {
    return `${quantity} × ${formatLength(lengthMm)}`;
  }

  async function addRun(): Promise<void> {
    const addedRun = await form.submitRun();
    if (!addedRun) return;
    setAddedMessage(t('cutPlan.run.added', { number: addedRun.id, run: formatRun(addedRun) }));
    form.startNextRun();
    lengthFieldRef.current?.focus();
  }

  async function saveAndClose(): Promise<void> {
    if (!form.hasUnsavedInput || (await form.submitRun())) await sheet.close();
  }

  async function confirmDeletion(deletedRun: Run): Promise<void> {
    const isConfirmed = await confirm({
      title: t('cutPlan.run.deleteTitle'),
      message: t('cutPlan.run.deleteMessage', { run: formatRun(deletedRun) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { isSaved } = await save((transaction) => deleteRun(transaction, deletedRun.id));
    if (isSaved) await sheet.close();
  }

  const primaryButton = run ? (
    <Button label={t('common.save')} variant="primary" onPress={saveAndClose} />
  ) : (
    <Button label={t('cutPlan.run.add')} icon={Plus} variant="primary" onPress={addRun} />
  );
  const secondaryButton = run ? (
    <Button
      label={t('common.delete')}
      icon={Trash}
      variant="danger"
      onPress={() => confirmDeletion(run)}
    />
  ) : (
    <Button label={t('cutPlan.run.done')} onPress={saveAndClose} />
  );

  return (
    <Sheet
      controller={sheet}
      hasUnsavedText={form.hasUnsavedInput}
      title={run ? t('cutPlan.run.edit') : t('cutPlan.run.addRuns')}
      hasInput
      footer={
        <Grid minCellWidth={MIN_FOOTER_BUTTON_WIDTH}>
          {!isLargeText && secondaryButton}
          {primaryButton}
        </Grid>
      }
    >
      {hasDoneCuts && <Notice message={t('cutPlan.run.doneCutsStay')} />}
      <NumberField
        ref={lengthFieldRef}
        label={t('cutPlan.run.length')}
        {...form.lengthInput.fieldProps}
        autoFocus
      >
        {addedMessage !== null && (
          <LiveRegion message={addedMessage}>
            <Notice tone="good" message={addedMessage} />
          </LiveRegion>
        )}
      </NumberField>
      <NumberField label={t('cutPlan.run.quantity')} {...form.quantityInput.fieldProps} />
      <TextField
        label={t('cutPlan.run.label')}
        value={form.label}
        onChangeText={form.setLabel}
        maxLength={MAX_RUN_LABEL_LENGTH}
      />
      {isLargeText && secondaryButton}
    </Sheet>
  );
}
