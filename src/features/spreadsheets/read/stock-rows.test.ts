import { parseContent } from '@test/spreadsheets';

describe('units', () => {
  test("converts from the header's unit", async () => {
    expect((await parseContent('Name,Length (ft)\nRiser,1000')).rows[0].lengthMm).toBe(304_800);
  });

  test("prefers the cell's unit to the header's", async () => {
    expect((await parseContent('Name,Length (ft)\nRiser,50 m')).rows[0].lengthMm).toBe(50_000);
  });

  test('reports that it assumed a unit', async () => {
    expect(await parseContent('Name,Length\nRiser,1000', { assumedUnit: 'ft' })).toMatchObject({
      rows: [{ lengthMm: 304_800 }],
      isUnitAssumed: true,
    });
  });
});

describe('bad rows', () => {
  test.each([
    ['Riser,lots,', { code: 'notNumber', field: 'length', text: 'lots' }],
    [`${'x'.repeat(61)},5,`, { code: 'tooLong', field: 'name', limit: 60 }],
    ['Riser,212,5,Van 4', { code: 'extraCells' }],
    ['Riser,212,5,', { code: 'extraCells' }],
    ['Van 4 total,900,', { code: 'possibleTotal' }],
    ['Total,900,Van 4', { code: 'possibleTotal' }],
  ])('reports %s and keeps the next row', async (row, problem) => {
    expect(await parseContent(`Name,Length (m),Location\n${row}\nTrunk,6,Store`)).toMatchObject({
      problems: [{ line: 2, ...problem }],
      rows: [{ name: 'Trunk' }],
    });
  });
});

describe('total rows', () => {
  test('keeps a reel whose name starts with Total', async () => {
    const { rows } = await parseContent('Name,Ref,Length (m)\nTotal station feed,T-1,40');
    expect(rows).toMatchObject([{ name: 'Total station feed' }]);
  });

  test('does not ask about the decimal mark of a total', async () => {
    const stock = await parseContent('Name;Length (m)\nRiser;600\nTrunk;650\nGesamt;1.250');
    expect(stock).toMatchObject({ ambiguousCell: null, skippedTotalCount: 1 });
  });
});
