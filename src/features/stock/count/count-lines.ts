// Derives a count's lines and totals from its entries. These functions are pure.
import type { ListedReel } from '@/features/reels/list/queries';
import type { Movement } from '@/utils/database/schema/movements';
import type { Reel } from '@/utils/database/schema/reels';
import { groupByKey } from '@/utils/group-by-key';
import { getDisplayedLengthMm, type LengthUnit, roundLengthMm } from '@/utils/units';

import { sortByName } from '../sort-by-name';

export type CountedReel = ListedReel & Pick<Reel, 'reference' | 'marginBelowMm' | 'marginAboveMm'>;

interface ReelNames {
  reelId: string;
  number: number | null;
  name: string;
  cableType: string | null;
}

type CountEntry = ReelNames & Pick<Movement, 'type' | 'deltaMm' | 'lengthAfterMm'>;

type LineStatus = 'unanswered' | 'same' | 'changed' | 'missing';

export interface CountLine extends ReelNames {
  /** The reel as it is now, or null if it has been deleted. */
  reel: CountedReel | null;
  status: LineStatus;
  /** The recorded length at the time of the answer. */
  expectedMm: number;
  /** Zero for a missing reel. It equals `expectedMm` while the line is unanswered. */
  foundMm: number;
}

function buildAnsweredLine(reel: CountedReel | null, answers: CountEntry[]): CountLine {
  const { type, deltaMm, lengthAfterMm, ...snapshot } = answers.at(-1) as CountEntry;
  const { number, name, cableType } = reel ?? snapshot;
  // A replaced answer can be put back from the reel's history, so there can be several.
  const changeMm = answers.reduce((sum, answer) => sum + answer.deltaMm, 0);
  const foundStatus = type === 'counted' && changeMm === 0 ? 'same' : 'changed';
  return {
    reelId: snapshot.reelId,
    number,
    name,
    cableType,
    reel,
    status: type === 'missing' ? 'missing' : foundStatus,
    expectedMm: roundLengthMm(lengthAfterMm - changeMm),
    foundMm: type === 'missing' ? 0 : lengthAfterMm,
  };
}

function buildUnansweredLine(reel: CountedReel): CountLine {
  const { id: reelId, number, name, cableType, currentLengthMm } = reel;
  const lengths = { expectedMm: currentLengthMm, foundMm: currentLengthMm };
  return { reelId, number, name, cableType, reel, status: 'unanswered', ...lengths };
}

/** Keeps the order of `reels`. Those that the count moved here come last, so that no row shifts. */
export function buildCountLines(reels: CountedReel[], entries: CountEntry[]): CountLine[] {
  const addedIds = entries.filter(({ type }) => type === 'moved').map(({ reelId }) => reelId);
  const answersByReelId = groupByKey(
    entries.filter(({ type }) => type !== 'moved'),
    ({ reelId }) => reelId,
  );
  const reelLines = reels.map((reel) => {
    const answers = answersByReelId.get(reel.id);
    return answers ? buildAnsweredLine(reel, answers) : buildUnansweredLine(reel);
  });
  const reelIds = new Set(reels.map(({ id }) => id));
  const deletedLines = [...answersByReelId]
    .filter(([reelId]) => !reelIds.has(reelId))
    .map(([, answers]) => buildAnsweredLine(null, answers));
  const addedIndexes = new Map(addedIds.map((reelId, index) => [reelId, index]));
  const getRank = ({ reelId }: CountLine): number => addedIndexes.get(reelId) ?? -1;
  return [...reelLines.sort((first, second) => getRank(first) - getRank(second)), ...deletedLines];
}

interface CountTotals {
  expectedMm: number;
  foundMm: number;
  differenceMm: number;
}

/** Sums the lengths as they are displayed in `lengthUnit`, so that the rows add up. */
export function sumLines(lines: CountLine[], lengthUnit: LengthUnit): CountTotals {
  const sumColumn = (key: 'expectedMm' | 'foundMm'): number =>
    roundLengthMm(
      lines.reduce((sum, line) => sum + getDisplayedLengthMm(line[key], lengthUnit), 0),
    );
  const [expectedMm, foundMm] = [sumColumn('expectedMm'), sumColumn('foundMm')];
  return { expectedMm, foundMm, differenceMm: roundLengthMm(foundMm - expectedMm) };
}

export interface CableTypeDifference extends CountTotals {
  name: string | null;
}

/** Returns the totals of each cable type in which a reel differed, in natural order. */
export function listDifferences(lines: CountLine[], lengthUnit: LengthUnit): CableTypeDifference[] {
  const differences = [...groupByKey(lines, ({ cableType }) => cableType)]
    .filter(([, typeLines]) => typeLines.some((line) => sumLines([line], lengthUnit).differenceMm))
    .map(([name, typeLines]) => ({ name, ...sumLines(typeLines, lengthUnit) }));
  return sortByName(differences);
}
