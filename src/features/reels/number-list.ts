const MAX_PART_COUNT = 8;

/** Formats ascending reel numbers as `4, 9, 41–45`, and truncates a long list. */
export function formatNumberList(numbers: number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const number of numbers) {
    const range = ranges.at(-1);
    if (range?.last === number - 1) range.last = number;
    else ranges.push({ first: number, last: number });
  }
  const parts = ranges.map(({ first, last }) => (first === last ? `${first}` : `${first}–${last}`));
  return (parts.length > MAX_PART_COUNT ? [...parts.slice(0, MAX_PART_COUNT), '…'] : parts).join(
    ', ',
  );
}
