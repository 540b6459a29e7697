import type { JACKET_COLORS } from '../database/schema/reels';
import { foldText } from '../text';

type JacketColor = (typeof JACKET_COLORS)[number];

/** Folded English, French and German names, IEC 60757 codes and the trade's abbreviations. */
const COLOR_PATTERNS: Record<JacketColor, RegExp> = {
  black: /^(black|blk|bk|noire?|schwarz|sw)$/,
  white: /^(white|wht|wh|blanc(he)?|weiss|ws)$/,
  grey: /^(gr[ae]y|gry|gy|grise?|grau)$/,
  brown: /^(brown|brn|bn|br|marron|brune?|braun)$/,
  red: /^(red|rd|rouge|rot|rt)$/,
  orange: /^(orange|org|orn|og)$/,
  yellow: /^(yellow|yel|ylw|ye|jaune|gelb|ge)$/,
  green: /^(green|grn|gn|verte?|grue?n)$/,
  greenYellow: /^(gnye|gnge|g y|v ?j|greenyellow|grue?ngelb|gelbgrue?n)$/,
  blue: /^(blue?|bu|bleue?|blau)$/,
  purple: /^(purple|pur|vt|violet(te?)?|lila)$/,
  pink: /^(pink|pnk|pk|rose|rosa)$/,
};
const COLORS = Object.keys(COLOR_PATTERNS) as JacketColor[];
const MODIFIER_PATTERN = /\b(light|dark|clair|fonce|and|et|und)\b|\b(hell|dunkel|licht)/g;

function findColor(name: string): JacketColor | null {
  return COLORS.find((color) => COLOR_PATTERNS[color].test(name)) ?? null;
}

/** Returns null when `text` is blank or names no colour that a reel can have. */
export function parseJacketColor(text: string): JacketColor | null {
  if (text === '') return null;
  const words =
    foldText(text)
      .replace(MODIFIER_PATTERN, '')
      .match(/[a-z]+/g) ?? [];
  const wordColors = words.map(findColor);
  const isGreenAndYellow =
    words.length === 2 && wordColors.includes('green') && wordColors.includes('yellow');
  return isGreenAndYellow ? 'greenYellow' : findColor(words.join(' '));
}
