import { parseContent, readContent } from '@test/spreadsheets';
import { createWorkbook } from '@test/workbook';
import { strToU8, zipSync } from 'fflate';

// Metro bundles this build of fflate. It needs the global Worker, which Node and Hermes lack.
jest.mock('fflate', () => jest.requireActual('fflate/browser'));

const HEADER = ['Name', 'Reference', 'Length (m)'];

function createRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => [`Reel ${index}`, `R-${index}`, 5]);
}

test('reads text and numbers with their row numbers', async () => {
  const workbook = createWorkbook({ Stock: [['March'], [], HEADER, ['Câble', '00731', 1.125]] });
  expect(await parseContent(workbook)).toMatchObject({
    rows: [{ line: 4, name: 'Câble', reference: '00731', lengthMm: 1125 }],
    ambiguousCell: null,
  });
});

test.each([
  ['length', ['Riser', 'R-1', new Date('2026-05-12')]],
  ['reference', ['Riser', new Date('2026-05-12'), 5]],
])('reports a date in the %s column', async (field, row) => {
  const { problems } = await parseContent(createWorkbook({ Stock: [HEADER, row] }));
  expect(problems).toEqual([{ line: 2, code: 'date', field, text: '2026-05-12' }]);
});

test('defaults to the first worksheet with a length column', async () => {
  const workbook = createWorkbook({
    Notes: [['Read'], ['this']],
    Stock: [HEADER, ...createRows(1)],
  });
  expect((await readContent(workbook)).defaultSheet.name).toBe('Stock');
});

test('reads a worksheet of 20,000 rows without a Worker', async () => {
  const workbook = createWorkbook({ Stock: [HEADER, ...createRows(20_000)] });
  expect((await readContent(workbook)).defaultSheet.rows).toHaveLength(20_000);
});

test.each([
  [
    'a value past the row limit',
    '<row r="900000"><c r="A900000"><v>1</v></c></row>',
    'tooManyRows',
  ],
  ['a value past column ZZ', '<row r="1"><c r="XFD1"><v>1</v></c></row>', 'tooLarge'],
  ['over 30 MB of XML', ' '.repeat(31 * 1024 * 1024), 'tooLarge'],
])('rejects %s', async (_, rowsXml, code) => {
  await expect(readContent(createWorkbook({ Stock: rowsXml }))).rejects.toMatchObject({ code });
});

test.each([
  ['a truncated workbook', createWorkbook({ Stock: [HEADER] }).slice(0, 300)],
  ['another kind of archive', zipSync({ 'content.xml': strToU8('<document/>') })],
])('rejects %s', async (_, bytes) => {
  await expect(readContent(bytes)).rejects.toMatchObject({ code: 'invalidWorkbook' });
});
