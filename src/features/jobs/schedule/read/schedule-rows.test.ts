import { createMemoryFile } from '@test/memory-file-service';
import { createWorkbook } from '@test/workbook';

import { readPastedRows, readScheduleFile } from './read-schedule-file';
import { parseSchedule } from './schedule-rows';

const readContent = (content) =>
  readScheduleFile(createMemoryFile('schedule', new Uint8Array(Buffer.from(content))));

function parseFile({ defaultSheets: sheets }) {
  return parseSchedule({ sheets, columnsByLayout: new Map(), assumedUnit: 'm', decimalMark: null });
}

const parseContent = async (content) => parseFile(await readContent(content));

const RUN = {
  label: 'K7',
  origin: 'UV1',
  destination: 'Pump',
  cableType: 'NYY-J 5x6',
  color: null,
  lengthMm: 41_500,
  quantity: 2,
};

test.each([
  'Pump house,,\nCable no.,From,To,Type,Size,Length (m),Qty\nK7,UV1,Pump,NYY-J,5x6,41.5,2',
  'Tag,Source,Destination,Cable type,Cores,CSA,Est. length,Unit,No. of runs\nK7,UV1,Pump,NYY-J,5,6,41.5,m,2',
  'Repère;Tenant;Aboutissant;Type de câble;Section;Longueur (m);Qté\nK7;UV1;Pump;NYY-J;5x6;41,5;2',
  'N° câble;De;À;Type;Métrage;Unité;Nombre\nK7;UV1;Pump;NYY-J 5x6;41,5;ml;2',
  'Pos.;Kabel-Nr.;Von;Nach;Kabeltyp;Querschnitt;Länge [m];Anzahl\n1;K7;UV1;Pump;NYY-J;5x6;41,5;2',
  'Kabel;Quelle;Ziel;Typ;Kabellänge in m;Stück\nK7;UV1;Pump;NYY-J 5x6;41,5;2',
  'Label,From,To,Cable,Length (m),Qty,Total length (m)\nK7,UV1,Pump,NYY-J 5x6,41.5,2,83',
  'Label,From,To,Cable,Qty,Total length (m)\nK7,UV1,Pump,NYY-J 5x6,2,83',
  'Label,From,To,Cable,Max length (m),Length (m),Qty\nK7,UV1,Pump,NYY-J 5x6,90,41.5,2',
  'Pos.;Kabelbezeichnung;Von;Raum;Kabeltyp;Länge (m);Anzahl\n1;K7;UV1;Pump;NYY-J 5x6;41,5;2',
  'Drop,From,Room,Type,Length per run (m),Qty,Unit\nK7,UV1,Pump,NYY-J 5x6,41.5,2,pcs',
])('reads %j', async (content) => {
  expect(await parseContent(content)).toMatchObject({ runs: [RUN], isUnitAssumed: false });
});

test('reads the worksheets that have lengths', async () => {
  const workbook = createWorkbook({
    Cover: [
      ['Client', 'Revision'],
      ['Acme', 3],
    ],
    Runs: [
      ['Label', 'Length (ft)'],
      ['A', 100],
    ],
  });
  expect((await parseContent(workbook)).runs).toMatchObject([{ label: 'A', lengthMm: 30_480 }]);
});

test('reads pasted rows that have no header and decimal commas', async () => {
  const file = await readPastedRows('Pasted', 'K7\tUV1\tPump\tNYM-J\t3x2,5\t41,5');
  expect(parseFile(file).runs).toEqual([{ ...RUN, cableType: 'NYM-J 3x2,5', quantity: 1 }]);
});

test('each row takes its own unit', async () => {
  const { runs } = await parseContent('Label,Length,Unit\nA,100,ft\nB,100,m');
  expect(runs.map(({ lengthMm }) => lengthMm)).toEqual([30_480, 100_000]);
});

test('a quantity in metres is the length', async () => {
  const { runs } = await parseContent('Bezeichnung;Typ;Menge;Einheit\nA;Cat6;120;m');
  expect(runs).toMatchObject([{ lengthMm: 120_000, quantity: 1 }]);
});

test.each(['-', 'n/a'])('%j as the cores and size is no part of the cable type', async (text) => {
  const { runs } = await parseContent(
    `Label,Type,Cores,Size,Length (m)\nA,Cat6,${text},${text},40`,
  );
  expect(runs).toMatchObject([{ cableType: 'Cat6' }]);
});

test('a row whose size was turned into a date is skipped', async () => {
  const { skippedRows } = await parseContent('Label,Type,Size,Length (ft)\nA,NM-B,2-Dec,40');
  expect(skippedRows).toMatchObject([{ code: 'date', field: 'size', text: '2-Dec' }]);
});

test('an unknown color is reported', async () => {
  const { unknownColors } = await parseContent(
    'Label,Colour,Length (m)\nA,Tan,40\nB,Red,30\nC,,20',
  );
  expect(unknownColors).toEqual(['Tan']);
});

test('two length columns are a question', async () => {
  const { sheets } = await readContent('Label,Design length,Installed length\nA,40,43');
  expect(sheets[0].layout.lengthOptions).toEqual([1, 2]);
  expect(sheets[0].layout.columns.length).toBeUndefined();
});

test('a length that has two readings is a question', async () => {
  const { runs, ambiguousCell } = await parseContent('Label;Length (m)\nA;1,250');
  expect([runs, ambiguousCell.text]).toEqual([[], '1,250']);
});

test.each([
  ['A,Cat6,tba,1', 'notNumber'],
  ['A,Cat6,,1', 'missingLength'],
  ['A,Cat6,0,1', 'missingLength'],
  ['A,Cat6,40,1.5', 'invalidQuantity'],
  ['A,Cat6,40,0', 'invalidQuantity'],
  ['A,Cat6,41,5,1', 'extraCells'],
  [`${'A'.repeat(61)},Cat6,40,1`, 'tooLong'],
  ['Total,,40,', 'total'],
  ['Summe,Cat6,40,', 'total'],
  ['Subtotal Cat6,Cat6,40,', 'total'],
  [',,40,', 'total'],
])('the row %j is skipped as %s', async (row, code) => {
  expect(await parseContent(`Label,Type,Length (m),Qty\nB,Cat6,40,1\n${row}`)).toMatchObject({
    runs: [{ label: 'B' }],
    skippedRows: [{ code, line: 3 }],
  });
});
