import { parseContent, parseLengthsM, readContent } from '@test/spreadsheets';

import { readStockFile } from './read-stock-file';

const HEADER = 'Name,Reference,Cable type,Location,Length (m)';
const FIRST_ROW = 'Riser,00731,NYM-J 3x2.5,Van 4,12.5';
const SECOND_ROW = 'Trunk,T-9,Cat6,Store,1250.5';
const CLEAN_CSV = `${HEADER}\n${FIRST_ROW}\n${SECOND_ROW}\n`;
const GERMAN_CSV = CLEAN_CSV.replaceAll(',', ';').replace(/\.5$/gm, ',5');
const EXPECTED_ROWS = [
  {
    name: 'Riser',
    reference: '00731',
    cableType: 'NYM-J 3x2.5',
    location: 'Van 4',
    measurement: { lengthMm: 12_500 },
  },
  {
    name: 'Trunk',
    reference: 'T-9',
    cableType: 'Cat6',
    location: 'Store',
    measurement: { lengthMm: 1_250_500 },
  },
];

function createCsv(rowCount) {
  return `Name,Length (m)\n${'Reel 1,5\n'.repeat(rowCount)}`;
}

describe('CSV variants', () => {
  test.each([
    ['the clean file', CLEAN_CSV],
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['a sep= line', `sep=|\n${CLEAN_CSV.replaceAll(',', '|')}`],
    ['a byte-order mark, semicolons and decimal commas', `\ufeff${GERMAN_CSV}`],
    ['thousands commas', CLEAN_CSV.replace('1250.5', '"1,250.5"')],
    ['thousands points', GERMAN_CSV.replace('1250', '1.250')],
    ['narrow no-break spaces between thousands', GERMAN_CSV.replace('1250', '1\u202f250')],
    ['mixed line ends', `${HEADER}\r\n${FIRST_ROW}\r${SECOND_ROW}\n`],
    ['title rows', `Cable stock, March\nLocation:;Store;Name:;Kim\n\n${GERMAN_CSV}`],
    ['empty rows', `${HEADER}\n,,,,\n${FIRST_ROW}\n  \n${SECOND_ROW}\n\n`],
    ['a total row', `${CLEAN_CSV}Total:,,,,1263\n`],
    ['a total label in another column', `${CLEAN_CSV},,,Summe,1263\n`],
    ['a repeated header', `${HEADER}\n${FIRST_ROW}\n${HEADER}\n${SECOND_ROW}`],
    ['upper-case headers', CLEAN_CSV.replace(HEADER, HEADER.toUpperCase())],
    ['reversed columns', CLEAN_CSV.replace(/.+/g, (line) => line.split(',').reverse().join(','))],
    ['an extra column', CLEAN_CSV.replace(/.+/g, 'Checked,$&')],
    ['a trailing delimiter on data rows', CLEAN_CSV.replace(/\.5$/gm, '.5,')],
    ['units in cells', CLEAN_CSV.replace(' (m)', '').replace(/\.5$/gm, '.5 m')],
    ['a row of units', CLEAN_CSV.replace(' (m)', '\n,,,,[m]')],
    ['NUL padding', CLEAN_CSV.replace('Riser', 'Riser\0')],
    ['a reference written as a formula', CLEAN_CSV.replace('00731', '="00731"')],
  ])('reads %s', async (_, content) => {
    expect(await parseContent(content)).toMatchObject({
      rows: EXPECTED_ROWS,
      problems: [],
      ambiguousCell: null,
      isUnitAssumed: false,
    });
  });

  test.each(['Câble étage', 'Кабель 2', '电缆盘', '3/4" flex', '3×2,5 mm²'])(
    'keeps the name %s',
    async (name) => {
      const { rows } = await parseContent(`Name;Length (m)\n${name.normalize('NFD')};5`);
      expect(rows[0].name).toBe(name);
    },
  );

  test.each([
    ['Windows-1252', Buffer.from('Nom;Longueur\nC\xe2ble d\x92\x9cuvre;5', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffNom\tLongueur\r\nCâble d’œuvre\t5', 'utf16le')],
  ])('decodes %s', async (_, bytes) => {
    expect((await parseContent(bytes)).rows[0].name).toBe('Câble d’œuvre');
  });

  test.each([
    ['labels under a group', 'Nom;Longueur (ft);;Dépôt\n;Livrée;Restante;'],
    ['a group over labels', ';Length (ft);;\nName;Full;Left;Location'],
    ['units under labels', 'Name;Geliefert;Rest;Lagerort\n;ft;ft;'],
  ])('reads a header on two rows with %s', async (_, header) => {
    expect(await parseContent(`${header}\nRiser;2500;1000;Yard`)).toMatchObject({
      rows: [{ name: 'Riser', location: 'Yard', measurement: { lengthMm: 304_800 } }],
      problems: [],
    });
  });

  test('does not take a first row without numbers for a header', async () => {
    const { problems } = await parseContent('Name,Location,Length\nRiser,Store,Full\nTrunk,Yard,5');
    expect(problems).toMatchObject([{ line: 2, code: 'notNumber' }]);
  });

  test('reads a second table by its own header', async () => {
    const content = 'Name,Length (m)\nRiser,100\n\nName,Location,Length (ft)\nTrunk,Yard,1000';
    expect(await parseLengthsM(content)).toEqual([100, 304.8]);
  });

  test('keeps the first row of a file without a header', async () => {
    const { rows } = await parseContent('Riser,12\nTrunk,30', { columns: { name: 0, length: 1 } });
    expect(rows.map(({ name }) => name)).toEqual(['Riser', 'Trunk']);
  });

  test('offers unknown headers for manual matching', async () => {
    const { sheets } = await readContent('Nombre;Longitud\nRiser;12\nTrunk;30');
    expect(sheets[0].headers).toEqual(['Nombre', 'Longitud']);
  });

  test('counts lines across a sep= line, a blank line and a quoted line break', async () => {
    const { rows } = await parseContent('sep=,\nName,Length\n\n"Two\nlines",5\nTrunk,6');
    expect(rows.map(({ line }) => line)).toEqual([4, 6]);
  });
});

describe('rejected files', () => {
  test.each([
    ['an .xls file', Buffer.from('d0cf11e0a1b11ae100000000', 'hex'), 'unsupportedFormat'],
    ['10 MB of quotation marks', '"'.repeat(10_000_000), 'lineTooLong'],
    ['a 10 MB line of short cells', 'a,'.repeat(5_000_000), 'lineTooLong'],
    ['a value past column ZZ', `${CLEAN_CSV}${','.repeat(702)}x`, 'tooManyColumns'],
    ['an empty file', '', 'empty'],
    ['a header without rows', HEADER, 'empty'],
    ['20,001 rows', createCsv(20_001), 'tooManyRows'],
  ])('rejects %s', async (_, content, code) => {
    await expect(readContent(content)).rejects.toMatchObject({ code });
  });

  test('accepts 20,000 rows', async () => {
    expect((await readContent(createCsv(20_000))).sheets[0].rows).toHaveLength(20_000);
  });

  test('names the line of an unclosed quote', async () => {
    await expect(readContent(CLEAN_CSV.replace('Riser', '"Riser'))).rejects.toMatchObject({
      code: 'invalidQuotes',
      line: 2,
    });
  });

  test('rejects a file over 10 MB without reading it', async () => {
    const file = { name: 'stock.csv', size: 10 * 1024 * 1024 + 1, read: jest.fn() };
    await expect(readStockFile(file)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(file.read).not.toHaveBeenCalled();
  });
});
