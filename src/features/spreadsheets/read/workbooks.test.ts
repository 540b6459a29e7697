import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { parseContent, parseLengthsM, readContent } from '@test/spreadsheets';
import { createWorkbook } from '@test/workbook';

// Metro bundles this build of fflate. It needs the global Worker, which Node and Hermes lack.
jest.mock('fflate', () => jest.requireActual('fflate/browser'));

const HEADER = ['Name', 'Reference', 'Length (m)'];

function createRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => [`Reel ${index}`, `R-${index}`, 5]);
}

test('reads text and numbers with their row numbers', async () => {
  const workbook = createWorkbook({ Stock: [['March'], [], HEADER, ['Câble', '00731', 1.125]] });
  expect(await parseContent(workbook)).toMatchObject({
    rows: [{ line: 4, name: 'Câble', reference: '00731', measurement: { lengthMm: 1125 } }],
    ambiguousCell: null,
  });
});

test.each([
  ['length', ['Riser', 'R-1', new Date('2026-05-12')]],
  ['reference', ['Riser', new Date('2026-05-12'), 5]],
])('reports a date in the %s column', async (field, row) => {
  const { problems } = await parseContent(createWorkbook({ Stock: [HEADER, row] }));
  expect(problems).toEqual([
    { worksheetName: 'Stock', line: 2, code: 'date', field, text: '2026-05-12' },
  ]);
});

describe('display formats', () => {
  test('keep the leading zeros of a reference', async () => {
    const workbook = createWorkbook({
      Stock: [HEADER, ['Riser', { number: 731, format: '00000' }, 5]],
    });
    expect((await parseContent(workbook)).rows[0].reference).toBe('00731');
  });

  test.each([
    [{ number: 1000.5, format: '0 "ft"' }, [304.9524]],
    [{ number: 1250.125, format: '#,##0.00' }, [1250.125]],
    [{ number: 0.4, format: '0%' }, []],
  ])('give %j the lengths %j', async (cell, expectedLengths) => {
    const workbook = createWorkbook({
      Stock: [
        ['Name', 'Length'],
        ['Riser', cell],
      ],
    });
    expect(await parseLengthsM(workbook, { columns: { name: 0, length: 1 } })).toEqual(
      expectedLengths,
    );
  });
});

describe('worksheets', () => {
  const STOCK = [HEADER, ...createRows(1)];

  async function listSelectedNames(workbook) {
    return (await readContent(workbook)).defaultSheets.map(({ worksheetName }) => worksheetName);
  }

  test.each([
    ['Notes', [['Read'], ['this']]],
    [
      'Glands',
      [
        ['Item', 'Qty'],
        ['M20', 200],
      ],
    ],
    [
      'Summary',
      [
        ['Cable type', 'Metres'],
        ['Cat6', 10],
      ],
    ],
  ])('with stock are selected, and %s is not', async (name, rows) => {
    const workbook = createWorkbook({ [name]: rows, Copper: STOCK, Fibre: STOCK });
    expect(await listSelectedNames(workbook)).toEqual(['Copper', 'Fibre']);
  });

  test('that are hidden are not offered', async () => {
    const workbook = createWorkbook({ Old: STOCK, New: STOCK }, { hiddenNames: ['Old'] });
    expect((await readContent(workbook)).sheets).toMatchObject([{ worksheetName: 'New' }]);
  });

  test('are read beside a chart tab', async () => {
    const entries = unzipSync(createWorkbook({ Chart: [], Stock: STOCK }));
    const path = 'xl/_rels/workbook.xml.rels';
    entries[path] = strToU8(strFromU8(entries[path]).replace('/worksheet"', '/chartsheet"'));
    entries['xl/worksheets/sheet1.xml'] = strToU8('<chartsheet/>');
    expect(await listSelectedNames(zipSync(entries))).toEqual(['Stock']);
  });

  test.each([
    [
      ['Van 1', 'Kim'],
      ['Van 1', 'Kim'],
    ],
    [
      ['Copper', 'Fibre'],
      [null, null],
    ],
  ])('named %j give the locations %j', async ([firstName, secondName], expectedLocations) => {
    const { rows } = await parseContent(
      createWorkbook({ [firstName]: STOCK, [secondName]: STOCK }),
    );
    expect(rows.map(({ location }) => location)).toEqual(expectedLocations);
  });
});

describe('a merged cell', () => {
  const ROWS = [
    ['Name', 'Length (m)', 'Location'],
    ['Riser', 5, 'Yard'],
    ['Trunk', 7],
    ['Spur', 9],
  ];

  test('applies to each row that it spans', async () => {
    const { rows } = await parseContent(
      createWorkbook({ Stock: ROWS }, { mergedRanges: ['C2:C3'] }),
    );
    expect(rows.map(({ location }) => location)).toEqual(['Yard', 'Yard', null]);
  });

  test('does not repeat a length', async () => {
    const { problems } = await parseContent(
      createWorkbook({ Stock: ROWS }, { mergedRanges: ['B2:B3'] }),
    );
    expect(problems).toMatchObject([{ line: 3, code: 'mergedLength' }]);
  });

  test('can be part of a header on two rows', async () => {
    const rows = [
      ['Name', 'Type', 'Length (ft)'],
      [null, null, 'Full', 'Left'],
      ['Riser', 'Cat6', 1000, 500],
    ];
    const workbook = createWorkbook({ Stock: rows }, { mergedRanges: ['A1:A2', 'B1:B2', 'C1:D1'] });
    expect(await parseLengthsM(workbook)).toEqual([152.4]);
  });
});

test('leaves out a remark far from the table', async () => {
  const remarkRow = [...Array(20).fill(null), 'Ask Kim'];
  const workbook = createWorkbook({ Stock: [HEADER, ...createRows(1), remarkRow] });
  expect(await parseContent(workbook)).toMatchObject({
    rows: [{ line: 2 }],
    problems: [],
    unusedColumns: [{ index: 20 }],
  });
});

test('reads a worksheet of 20,000 rows without a Worker', async () => {
  const workbook = createWorkbook({ Stock: [HEADER, ...createRows(20_000)] });
  expect((await readContent(workbook)).sheets[0].rows).toHaveLength(20_000);
});

test.each([
  [
    'a value past the row limit',
    '<row r="900000"><c r="A900000"><v>1</v></c></row>',
    'tooManyRows',
  ],
  ['a value past column ZZ', '<row r="1"><c r="XFD1"><v>1</v></c></row>', 'tooManyColumns'],
  ['over 30 MB of XML', ' '.repeat(31 * 1024 * 1024), 'tooLarge'],
  ['over 4 million tags', '<c/>'.repeat(4_000_001), 'tooLarge'],
])('rejects %s', async (_, rowsXml, code) => {
  await expect(readContent(createWorkbook({ Stock: rowsXml }))).rejects.toMatchObject({ code });
});

test.each([
  ['a truncated workbook', createWorkbook({ Stock: [HEADER] }).slice(0, 300), 'invalidWorkbook'],
  [
    'another kind of archive',
    zipSync({ 'content.xml': strToU8('<document/>') }),
    'unsupportedFormat',
  ],
])('rejects %s', async (_, bytes, code) => {
  await expect(readContent(bytes)).rejects.toMatchObject({ code });
});
