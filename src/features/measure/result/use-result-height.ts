import { useHeightAboveKeypad } from '@/components/fields/keypad/use-keypad-space';

import type { MeasureForm } from '../use-measure-form';

/** A field with its margins, and either a message of three lines or a row of buttons. */
const FIELD_HEIGHT = 137;
/** A field with its margins, a message of two lines and a row of buttons. */
const FIELD_WITH_CHOICE_HEIGHT = 181;

/** The height of `MeasureResult` as a row, with its margins. */
export const RESULT_ROW_HEIGHT = 66;

/** True when buttons follow a field's message: Count turns, two mark readings or two numbers. */
export function hasChoice({ conflict, markSpans, activeField, readField }: MeasureForm): boolean {
  const isAmbiguous = activeField !== null && readField(activeField).choices !== undefined;
  return conflict?.code === 'lastLayer' || markSpans.length > 1 || isAmbiguous;
}

/** Returns the height that the active field leaves for pinned content. Infinity without the keypad. */
export function useResultHeight(form: MeasureForm): number {
  return useHeightAboveKeypad() - (hasChoice(form) ? FIELD_WITH_CHOICE_HEIGHT : FIELD_HEIGHT);
}
