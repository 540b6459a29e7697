// Text with an upper bound of its height, from which the page breaks follow.
import { type Markup, markup } from './html';

/** A piece of a page that is never split. */
export interface Box {
  content: Markup;
  heightPt: number;
}

export const TEXT_STYLES = {
  title: { sizePt: 24, linePt: 29 },
  figure: { sizePt: 20, linePt: 25 },
  heading: { sizePt: 13, linePt: 17 },
  body: { sizePt: 10, linePt: 13 },
  detail: { sizePt: 9, linePt: 12 },
} as const;

export type TextStyle = keyof typeof TEXT_STYLES;

const SPACE_WIDTH_EM = 0.25;
/** Covers the fallback fonts of other scripts and of emoji. */
const MAX_CHARACTER_WIDTH_EM = 1.4;
/** The widest glyph of each group in Barlow Medium and Bold. */
const CHARACTER_WIDTHS_EM: [RegExp, number][] = [
  [/[\u00a0.,:;·'’!|iIjl]/, 0.37],
  [/[-()/frt]/, 0.48],
  [/[mwMW]/, 0.92],
  [/\d/, 0.61],
  [/[a-zà-åç-öù-ü×+−]/, 0.58],
  [/[A-ZÀ-ÅÇ-ÖÙ-Üß]/, 0.7],
  [/[!-ÿ]/, 1.05],
];

const widthsByCharacter = new Map<string, number>();

function measureWordEm(word: string): number {
  let wordEm = 0;
  for (const character of word) {
    const widthEm =
      widthsByCharacter.get(character) ??
      CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ??
      MAX_CHARACTER_WIDTH_EM;
    widthsByCharacter.set(character, widthEm);
    wordEm += widthEm;
  }
  return wordEm;
}

/** A word that is wider than a line starts a new one and breaks anywhere. */
function countWrappedLines(words: string[], lineEm: number): number {
  let lineCount = 0;
  let freeEm = 0;
  for (const word of words) {
    const wordEm = measureWordEm(word);
    if (wordEm > freeEm) freeEm = 0;
    for (const pieceEm of wordEm > lineEm ? [...word].map(measureWordEm) : [wordEm]) {
      if (pieceEm > freeEm) {
        lineCount += 1;
        freeEm = lineEm;
      }
      freeEm -= pieceEm;
    }
    freeEm -= SPACE_WIDTH_EM;
  }
  return lineCount;
}

/** Browsers differ on breaking a line after punctuation, and either way can need more lines. */
function countLines(paragraph: string, lineEm: number): number {
  if (paragraph.length * MAX_CHARACTER_WIDTH_EM <= lineEm) return 1;
  const lineCount = countWrappedLines(paragraph.split(' '), lineEm);
  if (lineCount <= 1) return 1;
  const pieces = paragraph.replace(/[-–/?!]/g, '$& ').split(' ');
  return Math.max(lineCount, countWrappedLines(pieces, lineEm));
}

export function layOutText(
  text: string | null | undefined,
  style: TextStyle,
  widthPt: number,
): Box {
  if (!text) return { content: markup``, heightPt: 0 };
  const { sizePt, linePt } = TEXT_STYLES[style];
  const lineCounts = text.split('\n').map((paragraph) => countLines(paragraph, widthPt / sizePt));
  return {
    content: markup`<p class="${style}">${text}</p>`,
    heightPt: lineCounts.reduce((sum, lineCount) => sum + lineCount * linePt, 0),
  };
}

/** Joins boxes that are drawn one under the other. */
export function stackBoxes(boxes: Box[]): Box {
  return {
    content: markup`${boxes.map(({ content }) => content)}`,
    heightPt: boxes.reduce((sum, { heightPt }) => sum + heightPt, 0),
  };
}

export function getMaxHeightPt(boxes: Box[]): number {
  return Math.max(0, ...boxes.map(({ heightPt }) => heightPt));
}
