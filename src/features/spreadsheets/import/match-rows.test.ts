import fc from 'fast-check';

import { matchRows } from './match-rows';

const BLANK_FIELDS = {
  id: null,
  name: null,
  reference: null,
  cableType: null,
  location: null,
  color: null,
};

/** Returns, for each row, its reel's id (with `?` if by name), `new`, or its problem's code. */
function getOutcomes(rowSpecs, reelSpecs) {
  const rows = rowSpecs.map((row) => ({ ...BLANK_FIELDS, ...row, measurement: row }));
  const { identifiedReels, reelsByName, problems } = matchRows(
    rows,
    reelSpecs.map((reel) => ({
      ...BLANK_FIELDS,
      archivedAt: null,
      pastDetails: [],
      ...reel,
      currentLengthMm: reel.lengthMm,
    })),
  );
  return rows.map((row) =>
    reelsByName.has(row)
      ? `${reelsByName.get(row).id}?`
      : (identifiedReels.get(row)?.id ?? problems.get(row)?.code ?? 'new'),
  );
}

const RISER = { id: 'riser', name: 'Riser', reference: 'R-1', color: 'grey' };
const RISER_COPY = { id: 'copy', name: 'Riser (copy)', reference: 'R-1' };
const TRUNK = { id: 'trunk', name: 'Trunk', reference: '00731' };
const BOX = { id: 'box', name: 'Box', location: 'Van 1', color: 'blue' };
const SPUR = { id: 'spur', name: 'Spur', reference: 'S-1', archivedAt: 1 };
const REELS = [RISER, TRUNK, BOX, SPUR];

test.each([
  ['id before name', { id: 'riser', name: 'Box' }, 'riser'],
  ['id when the colour was edited', { id: 'riser', color: 'red' }, 'riser'],
  ['reference before name', { name: 'Box', reference: 'r-1' }, 'riser'],
  ['reference when the id is unknown', { id: 'other', reference: 'R-1' }, 'riser'],
  ['reference when the reel is archived', { reference: 'S-1' }, 'spur'],
  ['name and a reference that lost its zeros', { name: 'Trunk', reference: '731' }, 'trunk'],
  ['name and location', { name: 'Box', location: 'VAN 1' }, 'box?'],
  ['name when the row has no reference', { name: 'RISER' }, 'riser?'],
  ['name when the reel has no reference', { name: 'Box', reference: 'B-1' }, 'box?'],
  ['the cable type that names the row', { cableType: 'Box' }, 'box?'],
  [
    'name only when the reference is a part number',
    { name: 'Riser', reference: 'R-1', hasProductReference: true },
    'riser?',
  ],
])('matches by %s', (_, row, expectedOutcome) => {
  expect(getOutcomes([row], REELS)).toEqual([expectedOutcome]);
});

test.each([
  ['a name across two references', { name: 'Riser', reference: 'R-2' }],
  ['a name across two locations', { name: 'Box', location: 'Van 2' }],
  ['a name across two colours', { name: 'Box', color: 'red' }],
  ['a name whose colour is unknown', { name: 'Box', unknownColor: 'Aqua' }],
  ['a reference across two colours', { reference: 'R-1', color: 'red' }],
  ['the name of an archived reel', { name: 'Spur' }],
  ['731 to 00731 under another name', { name: 'Feeder', reference: '731' }],
  [
    'a part number under another name',
    { name: 'Feeder', reference: 'R-1', hasProductReference: true },
  ],
])('does not match %s', (_, row) => {
  expect(getOutcomes([row], REELS)).toEqual(['new']);
});

test('a reference that several rows share identifies no reel', () => {
  const rows = [
    { name: 'Riser', reference: 'R-1' },
    { name: 'Feeder', reference: 'R-1' },
  ];
  expect(getOutcomes(rows, [RISER])).toEqual(['riser?', 'new']);
});

test('tells reels that share a reference apart by name', () => {
  const rows = [RISER_COPY, RISER].map((reel) => ({ ...reel, id: null }));
  expect(getOutcomes(rows, [RISER, RISER_COPY])).toEqual(['copy?', 'riser?']);
});

test('adds an exported copy whose original is already saved', () => {
  expect(getOutcomes([RISER_COPY, RISER], [RISER])).toEqual(['new', 'riser']);
});

test("flags a row with one reel's id and another reference", () => {
  expect(getOutcomes([{ ...RISER, reference: 'R-2' }], [RISER])).toEqual(['referenceConflict']);
});

test('flags the second row with the same id', () => {
  expect(getOutcomes([BOX, BOX], [])).toEqual(['new', 'sameReel']);
});

describe('among reels of one name', () => {
  const createRow = (lengthM, cableType = null) => ({
    name: 'Box',
    cableType,
    lengthMm: lengthM * 1000,
  });
  const createReel = (lengthM, cableType = null) => ({
    ...createRow(lengthM, cableType),
    id: String(lengthM),
  });

  test('equal rows pair with equal reels, and the surplus is new', () => {
    const rows = [createRow(305), createRow(40), createRow(100)];
    expect(getOutcomes(rows, [createReel(100), createReel(40)])).toEqual(['new', '40?', '100?']);
  });

  test('changed rows pair in the order of their lengths', () => {
    const rows = [createRow(35), createRow(90)];
    expect(getOutcomes(rows, [createReel(100), createReel(40)])).toEqual(['40?', '100?']);
  });

  test('an equal cable type outranks an equal length', () => {
    const reels = [createReel(100, 'Cat5e'), createReel(40, 'Cat6')];
    expect(getOutcomes([createRow(100, 'Cat6')], reels)).toEqual(['40?']);
  });
});

test('no reel is paired with two rows', () => {
  const text = fc.constantFrom(null, 'a', 'b');
  const specs = fc.array(
    fc.record({ name: fc.constantFrom('a', 'b'), reference: text, location: text, color: text }),
  );
  fc.assert(
    fc.property(specs, specs, (rows, reels) => {
      const reelIds = getOutcomes(
        rows,
        reels.map((reel, id) => ({ ...reel, id: String(id) })),
      )
        .filter((outcome) => outcome !== 'new')
        .map((outcome) => parseInt(outcome));
      expect(new Set(reelIds).size).toBe(reelIds.length);
    }),
  );
});
