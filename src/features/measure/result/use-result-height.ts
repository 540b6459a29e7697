import { useHeightAboveKeypad } from '@/components/fields/keypad/use-keypad-space';

import type { MeasureForm } from '../use-measure-form';

/** A field with its margins, and either a message of three lines or a row of buttons. */
const FIELD_HEIGHT = 137;
/** A field with its margins, a message of two lines and a row of buttons. */
const TALL_FIELD_HEIGHT = 181;

/** The height of `MeasureResult` as a row, with its margins. */
export const RESULT_ROW_HEIGHT = 68;

/**
 * True when both a message and buttons must stay in view: Count turns, two mark readings, two
 * numbers, or the cable's controls under the width's error.
 */
export function hasMessageWithButtons({
  conflict,
  markSpans,
  activeField,
  readField,
}: MeasureForm): boolean {
  const isAmbiguous = activeField !== null && readField(activeField).choices !== undefined;
  return (
    conflict?.code === 'lastLayer' ||
    conflict?.code === 'widthTooSmall' ||
    markSpans.length > 1 ||
    isAmbiguous
  );
}

/** Returns the height that the active field leaves for pinned content. Infinity without the keypad. */
export function useResultHeight(form: MeasureForm): number {
  return useHeightAboveKeypad() - (hasMessageWithButtons(form) ? TALL_FIELD_HEIGHT : FIELD_HEIGHT);
}
