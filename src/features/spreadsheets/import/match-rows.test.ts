import { matchRows } from './match-rows';

/** Returns, for each row, the id of its reel, `new`, or the code of its problem. */
function getOutcomes(rows, reels) {
  const blankFields = { id: null, name: null, reference: null };
  const { pairs, unmatchedRows, problems } = matchRows(
    rows.map((row, index) => ({ ...blankFields, ...row, line: index })),
    reels.map((reel) => ({ ...blankFields, ...reel })),
  );
  const outcomes = [];
  for (const { row, reel } of pairs) outcomes[row.line] = reel.id;
  for (const { line } of unmatchedRows) outcomes[line] = 'new';
  for (const { line, code } of problems) outcomes[line] = code;
  return outcomes;
}

const RISER = { id: 'riser', name: 'Riser', reference: 'R-1' };
const RISER_COPY = { id: 'copy', name: 'Riser (copy)', reference: 'R-1' };
const TRUNK = { id: 'trunk', name: 'Trunk', reference: '00731' };
const BOX = { id: 'box', name: 'Box' };

test.each([
  ['id before name', { id: 'riser', name: 'Box' }, 'riser'],
  ['reference before name', { name: 'Box', reference: 'r-1' }, 'riser'],
  ['name when the row has no reference', { name: 'RISER' }, 'riser'],
  ['name when the reel has no reference', { name: 'Box', reference: 'B-1' }, 'box'],
  ['reference when the id is unknown', { id: 'other', reference: 'R-1' }, 'riser'],
  ['name and a reference that lost its zeros', { name: 'Trunk', reference: '731' }, 'trunk'],
])('matches by %s', (_, row, expectedId) => {
  expect(getOutcomes([row], [RISER, TRUNK, BOX])).toEqual([expectedId]);
});

test('does not match a name across two references', () => {
  expect(getOutcomes([{ name: 'Riser', reference: 'R-2' }], [RISER])).toEqual(['new']);
});

test('does not match 731 to 00731 under another name', () => {
  expect(getOutcomes([{ name: 'Spur', reference: '731' }], [TRUNK])).toEqual(['new']);
});

test("flags a row with one reel's id and another reference", () => {
  expect(getOutcomes([{ ...RISER, reference: 'R-2' }], [RISER])).toEqual(['referenceConflict']);
});

test('tells duplicated reels apart by name', () => {
  const rows = [RISER_COPY, RISER].map((reel) => ({ ...reel, id: null }));
  expect(getOutcomes(rows, [RISER, RISER_COPY])).toEqual(['copy', 'riser']);
});

test('adds an exported copy whose original is already saved', () => {
  expect(getOutcomes([RISER_COPY, RISER], [RISER])).toEqual(['new', 'riser']);
});

test('flags a reference that several reels share', () => {
  expect(getOutcomes([{ reference: 'R-1' }], [RISER, RISER_COPY])).toEqual(['severalReels']);
});

test('flags a name that several reels share', () => {
  expect(getOutcomes([{ name: 'Box' }], [BOX, { ...BOX, id: 'other' }])).toEqual(['severalReels']);
});

test('flags two rows that match one reel equally well', () => {
  expect(getOutcomes([{ name: 'Box' }, { name: 'Box' }], [BOX])).toEqual(['sameReel', 'sameReel']);
});

test.each([
  ['id', BOX],
  ['reference and name', { name: 'Riser', reference: 'R-1' }],
])('flags the second row with the same %s', (_, row) => {
  expect(getOutcomes([row, row], [])).toEqual(['new', 'sameReel']);
});

test('adds several new rows that share only a name', () => {
  expect(getOutcomes([{ name: 'Box' }, { name: 'Box' }], [])).toEqual(['new', 'new']);
});
