import type { JacketColor } from '@/utils/database/schema/reels';

import type { Colors } from './theme';

/** The same in both themes. Outline a swatch with `edge`, so that white and black stay visible. */
export const JACKET_SWATCHES: Record<JacketColor, string> = {
  black: '#22252B',
  white: '#FAFAF7',
  grey: '#9AA0A8',
  brown: '#7A4A26',
  red: '#D32B27',
  orange: '#F57C14',
  yellow: '#F4D21F',
  green: '#1F9A4D',
  greenYellow: '#9CC026',
  blue: '#1F68D8',
  purple: '#7E3FC8',
  pink: '#F288B8',
};

/** Cable without a jacket color has the theme's `cable` color. */
export function getCableColor(color: JacketColor | null, colors: Colors): string {
  return color ? JACKET_SWATCHES[color] : colors.cable;
}
