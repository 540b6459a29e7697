import type { LengthSource } from './fields';
import type { LengthKind, MarkHeader } from './length-headers';
import {
  areLengthsClose,
  combineLengths,
  type NumberColumn,
  type SampleLengths,
} from './number-columns';

/** A column, or a pair of mark columns, that may hold what is left on each reel. */
export interface Candidate {
  source: LengthSource;
  kind: LengthKind | 'marks';
  /** True when the values may be something else, so that only the user can select it. */
  isUncertain: boolean;
  lengthsMm: SampleLengths;
}

/** What is left outranks what was delivered. A kind that is not listed is never a length. */
const RANKS: Partial<Record<Candidate['kind'], number>> = {
  remaining: 4,
  stock: 3,
  quantity: 2,
  plain: 2,
  total: 2,
  partlyKnown: 2,
  marks: 2,
  delivered: 1,
  unknown: 1,
};

/** Whole numbers up to this one, without a unit, may be numbers of reels. */
const MAX_LIKELY_COUNT = 30;

export function getRank({ kind }: Candidate): number {
  return RANKS[kind] ?? 0;
}

export function canBeCount({ kind, hasUnit, values }: NumberColumn): boolean {
  return (kind === 'quantity' || kind === 'stock') && !hasUnit && values.every(Number.isInteger);
}

export function isLikelyCount(column: NumberColumn): boolean {
  return canBeCount(column) && column.values.every((value) => value <= MAX_LIKELY_COUNT);
}

function isUncertainColumn(column: NumberColumn): boolean {
  const { kind, hasUnit, values } = column;
  if (kind === 'unknown' || kind === 'partlyKnown') return true;
  if (hasUnit) return false;
  const canBeShares = values.some((value) => value > 0) && values.every((value) => value <= 1);
  return kind === 'quantity' || kind === 'total' || isLikelyCount(column) || canBeShares;
}

/** Lists the pairs of an inner and an outer mark column. */
function listMarkPairs(columns: NumberColumn[]): [NumberColumn, NumberColumn][] {
  const findSide = (side: MarkHeader['side']): NumberColumn | undefined =>
    columns.find(({ mark }) => mark?.side === side);
  const outer = findSide('current') ?? findSide('outer') ?? findSide('end');
  const inner = findSide('inner');
  // Beside a current mark, either the start or the end can be the inner one.
  const innerColumns = inner ? [inner] : [findSide('start'), findSide('end')];
  return innerColumns.flatMap((column) =>
    column && outer && column !== outer ? [[column, outer]] : [],
  );
}

export function listCandidates(columns: NumberColumn[]): Candidate[] {
  const markColumns = new Set<NumberColumn>();
  const markCandidates = listMarkPairs(columns).map(([inner, outer]): Candidate => {
    // An opening and a closing stock never rise, but marks can.
    const risesMm = combineLengths(inner.lengthsMm, outer.lengthsMm, (from, to) => to - from);
    const isCertain = outer.mark?.isExplicit || risesMm.some((riseMm) => (riseMm ?? 0) > 0);
    if (isCertain) markColumns.add(inner).add(outer);
    return {
      source: { innerMark: inner.index, outerMark: outer.index },
      kind: 'marks',
      isUncertain: !isCertain,
      lengthsMm: risesMm.map((riseMm) => (riseMm === null ? null : Math.abs(riseMm))),
    };
  });
  const columnCandidates = columns.flatMap((column): Candidate[] => {
    const { index, kind, lengthsMm } = column;
    if (kind === null || !(kind in RANKS) || markColumns.has(column)) return [];
    return [{ source: { length: index }, kind, isUncertain: isUncertainColumn(column), lengthsMm }];
  });
  return [...columnCandidates, ...markCandidates];
}

/** Returns true when `second` has no value that `first` lacks or contradicts. */
export function coversLengths(first: SampleLengths, second: SampleLengths): boolean {
  return second.every((secondMm, index) => {
    const firstMm = first[index] ?? null;
    return secondMm === null || (firstMm !== null && areLengthsClose(firstMm, secondMm));
  });
}

/** Returns true unless the marks contradict `candidate` in at least half of the rows with both. */
export function agreesWithMarks(candidate: Candidate, marks: Candidate): boolean {
  const results = combineLengths(candidate.lengthsMm, marks.lengthsMm, areLengthsClose);
  const mismatchCount = results.filter((isClose) => isClose === false).length;
  return mismatchCount === 0 || mismatchCount < results.filter(Boolean).length;
}
