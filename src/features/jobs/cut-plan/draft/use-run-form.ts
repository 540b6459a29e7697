import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type NumberInput,
  useLengthInput,
  useNumberInput,
} from '@/components/fields/use-number-input';
import { useSave } from '@/components/use-save';

import { type CutPlan, getQuantityLimits, type Run } from '../cut-plan';
import { saveRun } from '../draft-records';
import { MAX_CUT_COUNT } from '../planner/plan-cuts';

interface RunForm {
  lengthInput: NumberInput;
  quantityInput: NumberInput;
  label: string;
  setLabel: (label: string) => void;
  hasUnsavedInput: boolean;
  /** Resolves to the saved run, or to null when the input is invalid or the write failed. */
  submitRun: () => Promise<Run | null>;
  /** Empties the form for another run. */
  startNextRun: () => void;
}

/** The fields of `editedRun`, or of a new run when it is undefined. */
export function useRunForm(plan: CutPlan, editedRun: Run | undefined): RunForm {
  const { t } = useTranslation();
  const save = useSave();
  const [runId, setRunId] = useState(editedRun?.id ?? (plan.runs.at(-1)?.id ?? 0) + 1);
  const initialValues = editedRun ?? { label: '', lengthMm: null, quantity: 1 };

  function validateQuantity(quantity: number): string | null {
    const { minQuantity, maxQuantity } = getQuantityLimits(plan, runId);
    if (!Number.isInteger(quantity) || quantity === 0) return t('cutPlan.run.notWhole');
    if (quantity < minQuantity) return t('cutPlan.run.belowDone', { minimum: minQuantity });
    if (quantity <= maxQuantity) return null;
    return maxQuantity === 0
      ? t('cutPlan.run.planFull', { limit: MAX_CUT_COUNT })
      : t('cutPlan.run.tooMany', { limit: MAX_CUT_COUNT, maximum: maxQuantity });
  }

  const lengthInput = useLengthInput({ initialMm: initialValues.lengthMm });
  const quantityInput = useNumberInput(validateQuantity, initialValues.quantity);
  const [label, setLabel] = useState(initialValues.label);
  // `markRequired` lasts until unmount, and this form is emptied for each run.
  const [isLengthRequired, setIsLengthRequired] = useState(false);
  const lengthError =
    isLengthRequired && lengthInput.isEmpty
      ? t('common.number.required')
      : lengthInput.fieldProps.error;

  async function submitRun(): Promise<Run | null> {
    setIsLengthRequired(true);
    quantityInput.markRequired();
    if (lengthInput.value === null || quantityInput.value === null) return null;
    const run = {
      id: runId,
      label: label.trim(),
      lengthMm: lengthInput.value,
      quantity: quantityInput.value,
    };
    const { isSaved } = await save((transaction) => saveRun(transaction, run));
    return isSaved ? run : null;
  }

  function startNextRun(): void {
    setRunId(runId + 1);
    setIsLengthRequired(false);
    lengthInput.fieldProps.onChangeText('');
    quantityInput.fieldProps.onChangeText('1');
    setLabel('');
  }

  return {
    lengthInput: { ...lengthInput, fieldProps: { ...lengthInput.fieldProps, error: lengthError } },
    quantityInput,
    label,
    setLabel,
    hasUnsavedInput:
      Boolean(lengthInput.fieldProps.error) ||
      lengthInput.value !== initialValues.lengthMm ||
      quantityInput.fieldProps.value !== String(initialValues.quantity) ||
      label !== initialValues.label,
    submitRun,
    startNextRun,
  };
}
