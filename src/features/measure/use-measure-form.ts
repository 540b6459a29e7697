import { useState } from 'react';

import type { Reel, ReelProperties } from '@/utils/database/schema/reels';
import type { Settings } from '@/utils/database/schema/settings';
import { MAX_LENGTH_MM } from '@/utils/units';

import type { CableSources } from './cable-choices';
import { DEFAULT_ACROSS_TURN_COUNT, getAcrossTurnsToleranceMm } from './cable-tolerance';
import { calculateMeasurement, getWindingInput, listRemainingSpans } from './calculate';
import { calibrateEstimate, type Calibration, keepsCalibration } from './calibration';
import { type Conflict, findConflict } from './conflicts';
import { createDraft } from './draft';
import type { MeasureDraft } from './draft-schema';
import {
  convertToProperties,
  type FieldValues,
  getAxialCableField,
  getRequiredFields,
  isWindingMethod,
  type MeasureField,
} from './fields';
import type { MarkSpan } from './jacket-marks';
import type { Measurement } from './measurement';
import { type FieldReading, useDraftReader } from './use-draft-reader';
import { type MeasureState, type UnitListener, useMeasureState } from './use-measure-state';
import { findNarrowingStep, type NarrowingStep } from './winding-estimate';

export interface MeasureFormOptions {
  settings: Settings;
  cableSources: CableSources;
  /** Receives an empty draft with the user's units and default fill coefficient. */
  createInitialDraft: (emptyDraft: MeasureDraft) => MeasureDraft;
  /** Must keep its identity between renders. */
  onUnitChange: UnitListener;
  /** The saved reel that is being measured or edited. */
  reel?: Reel;
  /** The true length for a calibration. When it is undefined, the `knownLength` field gives it. */
  calibrationLengthMm?: number | null;
}

export interface MeasureForm extends MeasureState {
  cableSources: CableSources;
  requiredFields: MeasureField[];
  /** The required fields and the optional ones that have an entry, in display order. */
  fields: MeasureField[];
  readField: (field: MeasureField) => FieldReading;
  values: FieldValues;
  /** `values` as the columns of a reel or a template. */
  properties: Partial<ReelProperties>;
  conflict: Conflict | null;
  /** The first field with a wrong value. */
  errorField: MeasureField | undefined;
  isSubmitted: boolean;
  markSpans: MarkSpan[];
  /** The result exceeds the longest storable length. */
  isTooLong: boolean;
  /** The user chose to calibrate, and the method has a fill coefficient. */
  isCalibrating: boolean;
  /** Null unless `isCalibrating` is true and the input is complete. */
  calibration: Calibration | null;
  /** The input differs from the values for which `reel` was calibrated. */
  endsCalibration: boolean;
  /** Null while the input is incomplete or has any error. */
  measurement: Measurement | null;
  narrowingStep: NarrowingStep | null;
  /** Flags empty `requiredFields`, focuses the first problem, and returns true when there is none. */
  validateFields: (requiredFields?: MeasureField[]) => boolean;
}

/** A value from another method stays in view where it limits what this method accepts. */
function getOptionalFields({ method, entries }: MeasureDraft): MeasureField[] {
  if (method === 'dimensions' && 'flangeDiameter' in entries) return ['flangeDiameter'];
  if (method === 'turns' && 'width' in entries) return ['width'];
  return [];
}

export function useMeasureForm({
  settings,
  cableSources,
  createInitialDraft,
  onUnitChange,
  reel,
  calibrationLengthMm,
}: MeasureFormOptions): MeasureForm {
  const state = useMeasureState(() => createInitialDraft(createDraft(settings)), onUnitChange);
  const [flaggedFields, setFlaggedFields] = useState<MeasureField[]>([]);
  const { readField, readFields } = useDraftReader(flaggedFields);
  const { method, isFlat, entries, units, pickedCable } = state.draft;

  const isCalibrating = state.draft.isCalibrating && isWindingMethod(method);
  const methodFields = getRequiredFields(method, isFlat);
  const calibrationFields: MeasureField[] =
    isCalibrating && calibrationLengthMm === undefined ? ['knownLength'] : [];
  const requiredFields = [...methodFields, ...calibrationFields];
  const fields = [...methodFields, ...getOptionalFields(state.draft), ...calibrationFields];

  // A calibrated coefficient does not outlive the dimensions from which it was derived.
  const endsCalibration =
    reel?.isCalibrated === true &&
    !keepsCalibration(reel, convertToProperties(readFields(state.draft, fields).values, {}));
  const draft =
    endsCalibration && entries.fillCoefficient === reel.fillCoefficient
      ? {
          ...state.draft,
          entries: { ...entries, fillCoefficient: settings.defaultFillCoefficient },
        }
      : state.draft;

  const { values, tolerances, invalidFields } = readFields(draft, fields);
  // Every method stores the weight of a picked cable.
  if (pickedCable && typeof entries.cableWeight === 'number')
    values.cableWeight = entries.cableWeight;
  const input = { ...draft, values, tolerances, lengthUnit: settings.lengthUnit, reel };
  const conflict = findConflict(values);
  const result = conflict || invalidFields.length > 0 ? null : calculateMeasurement(input);
  const isTooLong = result !== null && result.lengthMm > MAX_LENGTH_MM;
  const estimate = isTooLong ? null : result;
  const trueLengthMm = calibrationLengthMm ?? values.knownLength;
  const calibration =
    isCalibrating && estimate && trueLengthMm !== undefined
      ? calibrateEstimate(estimate, trueLengthMm)
      : null;
  const errorFields = [...invalidFields, ...(conflict?.fields ?? [])];
  if (calibration?.measurement === null) errorFields.push('knownLength');
  const markSpans = listRemainingSpans(input);

  function findStep(): NarrowingStep | null {
    if (!estimate || !isWindingMethod(method) || isCalibrating) return null;
    const unit = units[getAxialCableField(isFlat)];
    const toleranceMm = getAcrossTurnsToleranceMm(DEFAULT_ACROSS_TURN_COUNT, unit);
    return findNarrowingStep(getWindingInput(input), toleranceMm);
  }

  function validateFields(checkedFields = requiredFields): boolean {
    setFlaggedFields(checkedFields);
    const missingFields = checkedFields.filter((field) => values[field] === undefined);
    // The choice between two readings is under the inner mark.
    if (markSpans.length > 1 && !result) missingFields.push('innerMark');
    state.actions.focusField(...missingFields, ...errorFields);
    return missingFields.length === 0 && errorFields.length === 0 && !isTooLong;
  }

  return {
    ...state,
    draft,
    cableSources,
    requiredFields,
    fields,
    readField: (field) => readField(draft, field),
    values,
    properties: convertToProperties(values, tolerances),
    conflict,
    errorField: errorFields.find((field) => fields.includes(field)),
    isSubmitted: flaggedFields.length > 0,
    markSpans,
    isTooLong,
    isCalibrating,
    calibration,
    endsCalibration,
    measurement: isCalibrating ? (calibration?.measurement ?? null) : estimate,
    narrowingStep: findStep(),
    validateFields,
  };
}
