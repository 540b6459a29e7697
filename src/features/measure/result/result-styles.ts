/** The result stays pinned above the keypad, so its text cannot grow without limit. */
export const MAX_RESULT_TEXT_SCALE = 1.15;

export const VERDICT_STYLES = {
  enough: { icon: 'circle-check', color: 'good' },
  tight: { icon: 'triangle-alert', color: 'text' },
  short: { icon: 'circle-x', color: 'danger' },
} as const;
