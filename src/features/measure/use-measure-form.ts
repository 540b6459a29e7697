import { useMemo, useState } from 'react';

import { type NumberReading, useNumberReader } from '@/components/fields/use-number-input';
import type { Reel } from '@/utils/database/schema/reels';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { removeFloatNoise } from '@/utils/rounding';
import { MAX_LENGTH_MM, type Unit } from '@/utils/units';

import { calculateMeasurement, listRemainingSpans } from './calculate';
import { type Conflict, findConflict } from './conflicts';
import { getFieldUnit, type MeasureDraft, setDraftText } from './draft';
import {
  type DimensionField,
  type FieldValues,
  getRequiredFields,
  isWindingMethod,
  type MeasureField,
} from './fields';
import type { MarkSpan } from './jacket-marks';
import type { Measurement } from './measurement';
import { useFieldValidators } from './use-field-validators';

const FILLED_FRACTION_DIGITS = 3;

interface MeasureFormOptions {
  createInitialDraft: () => MeasureDraft;
  /** Must keep its identity between renders. */
  onUnitChange: (field: DimensionField, unit: Unit) => void;
  reel?: Reel;
}

/** These keep their identity between renders, so a key press re-renders only its own field. */
export interface MeasureActions {
  setText: (field: MeasureField, text: string) => void;
  setUnit: (field: DimensionField, unit: Unit) => void;
  updateDraft: (changes: Partial<MeasureDraft>) => void;
  setActiveField: (field: MeasureField | null) => void;
  registerInput: (field: MeasureField, input: { focus: () => void } | null) => void;
  focusField: (field: MeasureField) => void;
}

export interface MeasureForm {
  draft: MeasureDraft;
  actions: MeasureActions;
  /** The method's fields, followed by the optional ones that have an entry. */
  fields: MeasureField[];
  activeField: MeasureField | null;
  /** The user has changed a value since the form opened. */
  isEdited: boolean;
  /** Returns a field's text, its error, and its value in base units. */
  readField: (field: MeasureField) => NumberReading & { text: string };
  values: FieldValues;
  conflict: Conflict | null;
  /** The first field with a wrong value. */
  errorField: MeasureField | undefined;
  isSubmitted: boolean;
  markSpans: MarkSpan[];
  /** The result exceeds the longest storable length. */
  isTooLong: boolean;
  /** Null while the input is incomplete or has any error. */
  measurement: Measurement | null;
  /** Flags empty `requiredFields`, focuses the first problem, and returns true when there is none. */
  validateFields: (requiredFields?: MeasureField[]) => boolean;
}

function getOptionalFields({ method, entries }: MeasureDraft): MeasureField[] {
  if (!isWindingMethod(method)) return [];
  const fields: MeasureField[] =
    method === 'rim' ? ['knownLength'] : ['flangeDiameter', 'knownLength'];
  return fields.filter((field) => field in entries);
}

export function useMeasureForm({
  createInitialDraft,
  onUnitChange,
  reel,
}: MeasureFormOptions): MeasureForm {
  const { formatInput } = useLocale();
  const { lengthUnit } = useLengthFormat();
  const readNumber = useNumberReader();
  const getValidator = useFieldValidators();
  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [activeField, setActiveField] = useState<MeasureField | null>(null);
  const [flaggedFields, setFlaggedFields] = useState<MeasureField[]>([]);
  const [inputs] = useState(() => new Map<MeasureField, { focus: () => void } | null>());

  const actions = useMemo<MeasureActions>(
    () => ({
      setText: (field, text) => setDraft((current) => setDraftText(current, field, text)),
      setUnit(field, unit) {
        setDraft((current) => ({ ...current, units: { ...current.units, [field]: unit } }));
        onUnitChange(field, unit);
      },
      updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
      setActiveField,
      registerInput: (field, input) => void inputs.set(field, input),
      focusField: (field) => inputs.get(field)?.focus(),
    }),
    [inputs, onUnitChange],
  );

  function readField(field: MeasureField): NumberReading & { text: string } {
    const entry = draft.entries[field] ?? '';
    const unit = getFieldUnit(draft, field, lengthUnit);
    const validateValue = getValidator(field, unit);
    if (typeof entry === 'number') {
      // A larger unit needs more decimals to show the same precision.
      const fractionDigits = FILLED_FRACTION_DIGITS + Math.floor(Math.log10(unit.factor));
      const error = validateValue(entry / unit.factor);
      return {
        text: formatInput(entry / unit.factor, fractionDigits),
        value: error ? null : entry,
        error,
      };
    }
    const { value, ...reading } = readNumber(entry, validateValue, flaggedFields.includes(field));
    return {
      ...reading,
      text: entry,
      value: value === null ? null : removeFloatNoise(value * unit.factor),
    };
  }

  const methodFields = getRequiredFields(draft.method, draft.isFlat);
  const fields = [...methodFields, ...getOptionalFields(draft)];
  const values: FieldValues = {};
  const invalidFields: MeasureField[] = [];
  for (const field of fields) {
    const { value, error } = readField(field);
    if (value !== null) values[field] = value;
    if (error !== null) invalidFields.push(field);
  }

  const input = { ...draft, values, lengthUnit, reel };
  const conflict = findConflict(values, reel?.widthMm ?? undefined);
  const result = conflict || invalidFields.length > 0 ? null : calculateMeasurement(input);
  const isTooLong = result !== null && result.lengthMm > MAX_LENGTH_MM;

  function validateFields(requiredFields = methodFields): boolean {
    setFlaggedFields(requiredFields);
    const missingFields = requiredFields.filter((field) => values[field] === undefined);
    const problemFields = [...missingFields, ...invalidFields, ...(conflict?.fields ?? [])];
    const firstVisibleField = problemFields.find((field) => inputs.get(field));
    if (firstVisibleField) actions.focusField(firstVisibleField);
    return problemFields.length === 0 && !isTooLong;
  }

  return {
    draft,
    actions,
    fields,
    activeField,
    isEdited: draft.entries !== initialDraft.entries,
    readField,
    values,
    conflict,
    errorField: [...invalidFields, ...(conflict?.fields ?? [])].find((field) =>
      fields.includes(field),
    ),
    isSubmitted: flaggedFields.length > 0,
    markSpans: listRemainingSpans(input),
    isTooLong,
    measurement: isTooLong ? null : result,
    validateFields,
  };
}
