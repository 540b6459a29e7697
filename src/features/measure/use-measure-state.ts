import { useMemo, useState } from 'react';

import type { LengthUnit, Unit } from '@/utils/units';

import { setDraftMethod, setDraftText, setDraftUnit } from './draft-changes';
import type { MeasureDraft } from './draft-schema';
import { type DimensionField, type InputMethod, MEASURE_FIELDS, type MeasureField } from './fields';

export type MeasureSheetName = 'cablePicker' | 'acrossTurns' | 'topLayer';
export type UnitListener = (field: DimensionField | 'outerMark', unit: Unit) => void;

/** These keep their identity between renders, so a key press re-renders only its own field. */
export interface MeasureActions {
  setText: (field: MeasureField, text: string) => void;
  setUnit: (field: DimensionField, unit: Unit) => void;
  setMarkUnit: (unit: LengthUnit) => void;
  setMethod: (method: InputMethod) => void;
  updateDraft: (update: (draft: MeasureDraft) => MeasureDraft) => void;
  setActiveField: (field: MeasureField | null) => void;
  setOpenSheet: (name: MeasureSheetName | null) => void;
  registerInput: (field: MeasureField, input: { focus: () => void } | null) => void;
  /** Focuses the first of `fields` that is mounted. */
  focusField: (...fields: MeasureField[]) => void;
  /**
   * After the next render, focuses the first of `fields` that needs a value, or else hides the
   * keypad. Call it after changing the fields, so that no key press extends an earlier value.
   */
  requestFocus: (fields?: readonly MeasureField[]) => void;
}

export interface MeasureState {
  draft: MeasureDraft;
  actions: MeasureActions;
  activeField: MeasureField | null;
  openSheet: MeasureSheetName | null;
  /** A new object for each call of `requestFocus`. */
  focusRequest: { fields: readonly MeasureField[] } | null;
  /** A value or the cable's shape has changed since the form opened. */
  isEdited: boolean;
}

/** `onUnitChange` must keep its identity between renders. */
export function useMeasureState(
  createInitialDraft: () => MeasureDraft,
  onUnitChange: UnitListener,
): MeasureState {
  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [activeField, setActiveField] = useState<MeasureField | null>(null);
  const [openSheet, setOpenSheet] = useState<MeasureSheetName | null>(null);
  const [focusRequest, setFocusRequest] = useState<MeasureState['focusRequest']>(null);
  const [inputs] = useState(() => new Map<MeasureField, { focus: () => void } | null>());

  const actions = useMemo<MeasureActions>(
    () => ({
      setText: (field, text) => setDraft((current) => setDraftText(current, field, text)),
      setUnit(field, unit) {
        setDraft((current) => setDraftUnit(current, field, unit));
        onUnitChange(field, unit);
      },
      setMarkUnit(markUnit) {
        setDraft((current) => ({ ...current, markUnit }));
        onUnitChange('outerMark', markUnit);
      },
      setMethod: (method) => setDraft((current) => setDraftMethod(current, method)),
      updateDraft: setDraft,
      setActiveField,
      setOpenSheet,
      registerInput: (field, input) => void inputs.set(field, input),
      focusField: (...fields) =>
        fields
          .map((field) => inputs.get(field))
          .find(Boolean)
          ?.focus(),
      requestFocus: (fields = MEASURE_FIELDS) => setFocusRequest({ fields }),
    }),
    [inputs, onUnitChange],
  );

  const isEdited = draft.entries !== initialDraft.entries || draft.isFlat !== initialDraft.isFlat;
  return { draft, actions, activeField, openSheet, focusRequest, isEdited };
}
