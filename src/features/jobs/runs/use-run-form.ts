import { useState } from 'react';

import {
  type NumberInput,
  useLengthInput,
  useNumberInput,
} from '@/components/fields/use-number-input';
import { useToast } from '@/components/overlays/Toast';
import { useSave } from '@/components/use-save';
import { useTranslation } from '@/utils/i18n/use-translation';
import { createGroupKey } from '@/utils/text';

import { countDoneCuts, type JobPlan, type Run } from '../plan/job-plan';
import { findExceededLimit } from '../plan/run-limits';
import { type RunDraft, saveRuns } from '../plan/run-records';
import type { RunCable } from './CableFields';

interface RunDetails extends RunCable {
  label: string;
  origin: string;
  destination: string;
}

interface RunForm {
  lengthInput: NumberInput;
  quantityInput: NumberInput;
  details: RunDetails;
  updateDetails: (changes: Partial<RunDetails>) => void;
  cableTypeError: string | null;
  hasUnsavedInput: boolean;
  /** Resolves to the saved run, or to null when the input is invalid or the write failed. */
  submitRun: () => Promise<RunDraft | null>;
  /** Empties the form for another run of the same cable from the same origin. */
  startNextRun: () => void;
}

/** The fields of `run`, or of a new run when it is undefined. */
export function useRunForm(plan: JobPlan, run?: Run, requestedType?: string): RunForm {
  const { t } = useTranslation();
  const save = useSave();
  const showToast = useToast();
  const initialDetails = {
    cableType: requestedType ?? (run ?? plan.runs.at(-1))?.cableType ?? '',
    color: run?.color ?? null,
    label: run?.label ?? '',
    origin: run?.origin ?? '',
    destination: run?.destination ?? '',
  };
  const [details, setDetails] = useState<RunDetails>(initialDetails);
  // `markRequired` lasts until unmount, and this form is emptied for each run.
  const [isSubmitted, setIsSubmitted] = useState(false);

  function validateQuantity(quantity: number): string | null {
    if (!Number.isInteger(quantity) || quantity === 0) return t('jobs.run.notWhole');
    const doneCount = run ? countDoneCuts(plan.cuts, run.id) : 0;
    return quantity < doneCount ? t('jobs.run.belowDone', { minimum: doneCount }) : null;
  }

  const lengthInput = useLengthInput({ initialMm: run?.lengthMm });
  const quantityInput = useNumberInput(validateQuantity, run?.quantity ?? 1);
  const [initialLengthText] = useState(lengthInput.fieldProps.value);
  const isLengthChanged = lengthInput.fieldProps.value !== initialLengthText;
  const lengthError =
    isSubmitted && lengthInput.isEmpty ? t('common.number.required') : lengthInput.fieldProps.error;
  const hasCableType = createGroupKey(details.cableType) !== '';
  const comparedKeys: (keyof RunDetails)[] = run
    ? ['cableType', 'color', 'label', 'origin', 'destination']
    : ['label', 'destination'];

  async function submitRun(): Promise<RunDraft | null> {
    setIsSubmitted(true);
    quantityInput.markRequired();
    const lengthMm = run && !isLengthChanged ? run.lengthMm : lengthInput.value;
    if (!hasCableType || lengthMm === null || quantityInput.value === null) return null;
    const draft = { ...details, id: run?.id, lengthMm, quantity: quantityInput.value };
    const exceeded = findExceededLimit(plan.runs, [draft]);
    if (exceeded) {
      showToast({ message: t(`jobs.limits.${exceeded.scope}`, exceeded), isError: true });
      return null;
    }
    const { isSaved } = await save((transaction) => saveRuns(transaction, plan.job.id, [draft]));
    return isSaved ? draft : null;
  }

  function startNextRun(): void {
    setIsSubmitted(false);
    lengthInput.fieldProps.onChangeText('');
    quantityInput.fieldProps.onChangeText('1');
    setDetails({ ...details, label: '', destination: '' });
  }

  return {
    lengthInput: { ...lengthInput, fieldProps: { ...lengthInput.fieldProps, error: lengthError } },
    quantityInput,
    details,
    updateDetails: (changes) => setDetails((current) => ({ ...current, ...changes })),
    cableTypeError: isSubmitted && !hasCableType ? t('jobs.run.cableTypeRequired') : null,
    hasUnsavedInput:
      isLengthChanged ||
      quantityInput.fieldProps.value !== String(run?.quantity ?? 1) ||
      comparedKeys.some((key) => details[key] !== initialDetails[key]),
    submitRun,
    startNextRun,
  };
}
