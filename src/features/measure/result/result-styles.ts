import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** The result stays pinned above the keypad, so its text cannot grow without limit. */
export const MAX_RESULT_TEXT_SCALE = 1.15;

export const VERDICT_STYLES = {
  enough: { icon: CircleCheck, color: 'good' },
  tight: { icon: TriangleAlert, color: 'text' },
  short: { icon: CircleX, color: 'danger' },
} as const;
