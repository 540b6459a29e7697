import fc from 'fast-check';

import { listRunWrites, mergeSchedule } from './merge-schedule';
import { matchCableTypes } from './type-matches';

const CABLE_TYPES = [{ id: 1, name: 'Cat6' }];

function createRow(label, lengthM, fields = {}) {
  const blanks = { color: null, origin: null, destination: null };
  return { ...blanks, label, cableType: 'Cat6', lengthMm: lengthM * 1000, quantity: 1, ...fields };
}

/** A stored row may have a `doneCount`. Its id is its one-based index. */
function merge(storedRows, rows, skippedLabels = []) {
  const runs = storedRows.map((row, index) => ({ ...row, id: index + 1, cableTypeId: 1 }));
  const cuts = runs.flatMap((run) =>
    Array(run.doneCount ?? 0).fill({
      run,
      coveredMm: run.lengthMm,
      cableTypeId: 1,
      useSequence: 1,
      flaw: null,
    }),
  );
  return mergeSchedule({ rows, runs, cuts, skippedLabels, cableTypes: CABLE_TYPES });
}

test('a row updates the run that has its label, whatever the case', () => {
  expect(merge([createRow('W1', 40), createRow('W2', 50)], [createRow('w2', 55)])).toMatchObject({
    additions: [],
    updates: [{ draft: { id: 2, lengthMm: 55_000 }, flaw: null }],
  });
});

test('a new label is a new run, even with the type and length of another', () => {
  expect(merge([createRow('W1', 40)], [createRow('W2', 40)])).toMatchObject({
    additions: [{ label: 'W2' }],
    missingRuns: [{ run: { id: 1 } }],
  });
});

test.each(['', 'Spare'])('rows with the label %j are paired by type and length', (label) => {
  const rows = [createRow(label, 50), createRow(label, 40, { cableType: 'SWA' })];
  expect(merge([createRow(label, 40), createRow(label, 50)], rows)).toMatchObject({
    unchangedCount: 1,
    additions: [{ cableType: 'SWA' }],
    missingRuns: [{ run: { id: 1 } }],
  });
});

test('of two equal runs, the uncut one goes missing', () => {
  const runs = [createRow('', 40), createRow('', 40, { doneCount: 1 })];
  expect(merge(runs, [createRow('', 40)]).missingRuns).toMatchObject([{ run: { id: 1 } }]);
});

test('a colour that was chosen in the app stays', () => {
  const { updates } = merge([createRow('W1', 40, { color: 'red' })], [createRow('W1', 45)]);
  expect(updates[0].draft.color).toBe('red');
});

test('the run of a skipped row is not missing', () => {
  expect(merge([createRow('W1', 40)], [], ['W1']).missingRuns).toEqual([]);
});

test.each([
  [createRow('W1', 45), 'tooShort'],
  [createRow('W1', 40, { cableType: 'Cat7' }), 'otherType'],
  [createRow('W1', 35), null],
])('revising a cut run of 40 m to %j gives the flaw %s', (row, flaw) => {
  expect(merge([createRow('W1', 40, { doneCount: 1 })], [row]).updates).toMatchObject([{ flaw }]);
});

test('a quantity does not drop below the cuts made', () => {
  const run = createRow('W1', 40, { quantity: 4, doneCount: 3 });
  expect(merge([run], [createRow('W1', 40)]).updates).toMatchObject([
    { draft: { quantity: 3 }, keepsExtraCuts: true },
  ]);
});

test('a quantity drops below the cuts made when they are now too short', () => {
  const run = createRow('W1', 40, { quantity: 4, doneCount: 3 });
  expect(merge([run], [createRow('W1', 45)]).updates).toMatchObject([{ draft: { quantity: 1 } }]);
});

describe('with missing runs of which none, one and both pieces are cut', () => {
  const runs = [0, 1, 2].map((doneCount) =>
    createRow(`W${doneCount}`, 40, { quantity: 2, doneCount }),
  );

  test('removing them keeps the pieces that are cut', () => {
    expect(listRunWrites(merge(runs, []), true)).toMatchObject({
      deletedRunIds: [1],
      drafts: [{ id: 2, quantity: 1 }],
    });
  });

  test('keeping them writes nothing', () => {
    expect(listRunWrites(merge(runs, []), false)).toEqual({ deletedRunIds: [], drafts: [] });
  });
});

test('the same list in another order changes nothing', () => {
  const row = fc
    .tuple(
      fc.constantFrom('', 'A', 'a', 'B'),
      fc.integer({ min: 1, max: 3 }),
      fc.record({ origin: fc.constantFrom(null, 'DB1'), quantity: fc.integer({ min: 1, max: 2 }) }),
    )
    .map((args) => createRow(...args));
  fc.assert(
    fc.property(fc.array(row), (rows) => {
      expect(merge(rows, [...rows].reverse()).unchangedCount).toBe(rows.length);
    }),
  );
});

describe('cable types', () => {
  const matchType = (cableType, answers = []) =>
    matchCableTypes([createRow('A', 1, { cableType })], ['NYM-J 3×2.5'], answers);

  test('another spelling of a stock type needs no answer', () => {
    expect(matchType('nym-j 3x2,5 mm²')).toMatchObject({
      rows: [{ cableType: 'NYM-J 3×2.5' }],
      unknownTypes: [],
    });
  });

  test('an unknown type is kept as new until it is matched', () => {
    expect(matchType('SWA')).toMatchObject({
      rows: [{ cableType: 'SWA' }],
      unknownTypes: [{ name: 'SWA', stockType: null }],
    });
  });

  test('an answer that names a type no longer in stock is ignored', () => {
    expect(matchType('SWA', [['swa', 'Cat6']]).rows).toMatchObject([{ cableType: 'SWA' }]);
  });
});
