import { type NumberReading, useNumberReader } from '@/components/fields/use-number-input';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { removeFloatNoise } from '@/utils/rounding';

import { getTypedToleranceMm } from './cable-tolerance';
import { getFieldUnit } from './draft';
import { hasTypedEntry } from './draft-changes';
import type { MeasureDraft } from './draft-schema';
import { CABLE_FIELDS, type CableTolerances, type FieldValues, type MeasureField } from './fields';
import { useFieldValidators } from './use-field-validators';

const FILLED_FRACTION_DIGITS = 3;

/** A field's text, its error, and its value in base units. */
export type FieldReading = NumberReading & { text: string };

interface DraftReader {
  readField: (draft: MeasureDraft, field: MeasureField) => FieldReading;
  readFields: (
    draft: MeasureDraft,
    fields: MeasureField[],
  ) => { values: FieldValues; tolerances: CableTolerances; invalidFields: MeasureField[] };
}

function getTolerances(draft: MeasureDraft, values: FieldValues): CableTolerances {
  const tolerances: CableTolerances = {};
  for (const field of CABLE_FIELDS) {
    const sizeMm = values[field];
    if (sizeMm === undefined) continue;
    tolerances[field] = hasTypedEntry(draft, field)
      ? getTypedToleranceMm(sizeMm, draft.units[field])
      : draft.tolerances[field];
  }
  return tolerances;
}

/** Parses and validates a draft's entries. An empty field among `flaggedFields` is an error. */
export function useDraftReader(flaggedFields: MeasureField[]): DraftReader {
  const { formatInput } = useLocale();
  const { lengthUnit } = useLengthFormat();
  const readNumber = useNumberReader();
  const getValidator = useFieldValidators();

  function readField(draft: MeasureDraft, field: MeasureField): FieldReading {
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

  return {
    readField,
    readFields(draft, fields) {
      const values: FieldValues = {};
      const invalidFields: MeasureField[] = [];
      for (const field of fields) {
        const { value, error } = readField(draft, field);
        if (value !== null) values[field] = value;
        if (error !== null) invalidFields.push(field);
      }
      return { values, tolerances: getTolerances(draft, values), invalidFields };
    },
  };
}
