import { screen } from 'expo-router/testing-library';

import { createMemoryFile } from '@test/memory-file-service';
import { insertKnownReel, insertUse, readMovements, readNameId } from '@test/reels';
import { renderApp } from '@test/render-app';
import {
  doubleTapButton,
  openPath,
  pressButton,
  pressButtons,
  pressControl,
  selectRadio,
} from '@test/screen-actions';
import { expectAlert, getButton } from '@test/screen-queries';
import { importContent, listAllReels } from '@test/spreadsheets';
import { createWorkbook } from '@test/workbook';

const STOCK_CSV =
  'Name,Reference,Location,Length (m)\nRiser,00731,Van 4,120\nTrunk,T-9,Store,80.5\n';

let app;

async function chooseFile(content, fileName = 'stock.csv') {
  app.files.fileToPick = createMemoryFile(fileName, new Uint8Array(Buffer.from(content)));
  await pressButton(/^Choose (a|another) file$/);
}

async function listLengthsM() {
  return (await listAllReels(app.database)).map((reel) => [reel.name, reel.currentLengthMm / 1000]);
}

test('the import opens after a purchase', async () => {
  await renderApp({ url: '/spreadsheets', plan: 'free' });
  await pressButton('Import reels');
  await pressButton('Start free trial');
  expect(getButton('Choose a file')).toBeOnTheScreen();
});

test("importing the app's own export changes nothing", async () => {
  app = await renderApp({ url: '/spreadsheets', seed: 'demo' });
  await pressButton('Export reels');
  await pressButton('Import reels');
  await chooseFile(app.files.sharedFiles[0].bytes);
  expect(screen.getByText(/Your reels already match this file/)).toBeOnTheScreen();
  expect(getButton('Confirm')).toBeDisabled();
});

describe('into an empty database', () => {
  beforeEach(async () => {
    app = await renderApp({ url: '/import' });
  });

  test('the preview writes nothing', async () => {
    await chooseFile(STOCK_CSV);
    expect(screen.getByText('80.5 m')).toBeOnTheScreen();
    expect(await listLengthsM()).toEqual([]);
  });

  test('a double tap on Confirm adds each reel once', async () => {
    await chooseFile(STOCK_CSV);
    await doubleTapButton('Confirm');
    expect(screen.getByText('Import complete')).toBeOnTheScreen();
    expect(await listLengthsM()).toEqual([
      ['Riser', 120],
      ['Trunk', 80.5],
    ]);
  });

  test('imported reels appear in the reel list', async () => {
    await chooseFile(STOCK_CSV);
    await pressButton('Confirm');
    await pressButton('See all reels');
    expect(getButton(/^Riser, /)).toBeOnTheScreen();
  });

  test('a new cable type asks whether past uses follow', async () => {
    const reel = await insertKnownReel(app.database, 100, { reference: 'R-1', cableType: 'Cat5e' });
    await insertUse(app.database, reel, 10);
    await chooseFile('Reference,Cable type,Length (m)\nR-1,Cat6,90\n');
    await pressButton('Confirm');
    await pressButton('Change past uses');
    const [use] = await readMovements(app.database, reel);
    expect(use.cableTypeId).toBe(await readNameId(app.database, 'cableType', 'Cat6'));
  });

  test('only a ticked length changes', async () => {
    await chooseFile(STOCK_CSV);
    await pressButton('Confirm');
    await chooseFile(STOCK_CSV.replace('120', '95').replace('80.5', '300'));
    await pressControl('checkbox', /^Riser/);
    await pressButton('Confirm');
    expect(await listLengthsM()).toEqual([
      ['Riser', 95],
      ['Trunk', 80.5],
    ]);
  });

  test('a bad row shows its line and reason', async () => {
    await chooseFile(`${STOCK_CSV}Spur,S-1,Store,12-May`);
    expect(screen.getByText(/Line 4/)).toBeOnTheScreen();
    expect(screen.getByText(/“12-May” looks like a date/)).toBeOnTheScreen();
  });

  test('an ambiguous column is asked about once', async () => {
    await chooseFile('Name;Length (m)\nRiser;1.250\nTrunk;2.000\nSpur;40');
    expect(getButton('Confirm')).toBeDisabled();
    await selectRadio('What does “1.250” mean in this file?', '1250');
    await pressButton('Confirm');
    expect(await listLengthsM()).toEqual([
      ['Riser', 1250],
      ['Spur', 40],
      ['Trunk', 2000],
    ]);
  });

  test('the assumed unit can be changed', async () => {
    await chooseFile('Name,Length\nRiser,1000');
    await selectRadio('Lengths without a unit are in', 'Feet');
    expect(screen.getByText('304.8 m')).toBeOnTheScreen();
  });

  test('the column matches are collapsed, and the unread columns are listed', async () => {
    await chooseFile('Name,Supplier,Length (m)\nRiser,Acme,500');
    expect(screen.getByText('Columns left out: Supplier')).toBeOnTheScreen();
    expect(getButton(/^Columns/)).toBeCollapsed();
  });

  test('a column match can be changed', async () => {
    await chooseFile('Name,Length (ft),Counted (m)\nRiser,100,20');
    await pressButton(/^Columns/);
    await pressButton('Length, Counted (m)');
    await pressControl('radio', /^Length \(ft\)/);
    expect(screen.getByText('30.5 m')).toBeOnTheScreen();
  });

  test('two plausible length columns are asked about', async () => {
    await chooseFile('Name,March (m),April (m)\nRiser,400,90\nTrunk,50,45');
    expect(getButton('Confirm')).toBeDisabled();
    await selectRadio('Which is the length left on each reel?', 'April (m), 90 · 45');
    expect(screen.getByText('90.0 m')).toBeOnTheScreen();
  });

  test('only ticked worksheets are imported', async () => {
    const header = ['Name', 'Length (m)'];
    const sheets = { Van: [header, ['Riser', 5]], Store: [header, ['Trunk', 7.5]] };
    await chooseFile(createWorkbook(sheets), 'stock.xlsx');
    await pressControl('checkbox', 'Van');
    await pressButton('Confirm');
    expect(await listLengthsM()).toEqual([['Trunk', 7.5]]);
  });

  test.each([
    ['The same reels', 2],
    ['A new delivery', 3],
  ])('rows that match only by name can be "%s"', async (answer, reelCount) => {
    await chooseFile('Name,Part no,Qty,Length (m)\nCat6,P-1,1,305');
    await pressButton('Confirm');
    await chooseFile('Name,Part no,Qty,Length (m)\nCat6,P-1,2,305');
    expect(getButton('Confirm')).toBeDisabled();
    await selectRadio('The same reels, or a new delivery?', answer);
    await pressButton('Confirm');
    expect(await listLengthsM()).toHaveLength(reelCount);
  });

  test('a changed detail can be unticked', async () => {
    await chooseFile(STOCK_CSV);
    await pressButton('Confirm');
    await chooseFile(STOCK_CSV.replace('Riser,00731,Van 4', 'Mains,00731,Yard'));
    await pressControl('checkbox', /Name: Mains \(was Riser\)/);
    await pressButton('Confirm');
    expect((await listAllReels(app.database))[0]).toMatchObject({
      name: 'Riser',
      location: 'Yard',
    });
  });

  test('the result says what was left out', async () => {
    await chooseFile(`${STOCK_CSV}Spur,S-1,Store,lots\nTotal,,,200.5`);
    await pressButton('Confirm');
    expect(screen.getByText('1 total row left out')).toBeOnTheScreen();
    expect(screen.getByText(/“lots” is not a length/)).toBeOnTheScreen();
  });

  test('the import can be undone from its result', async () => {
    await chooseFile(STOCK_CSV);
    await pressButton('Confirm');
    await pressButton('Undo this import');
    await pressButton('Undo');
    expect(await listLengthsM()).toEqual([]);
    expect(getButton('Confirm')).toBeEnabled();
  });

  test('the import can be undone later', async () => {
    await chooseFile(STOCK_CSV);
    await pressButton('Confirm');
    await openPath('/spreadsheets');
    await pressButton('Undo an import');
    await pressButton(/, 2 reels$/);
    await pressButton('Undo');
    expect(await listLengthsM()).toEqual([]);
  });

  test('undoing an import names the later use that would no longer fit', async () => {
    const reel = await insertKnownReel(app.database, 50, { name: 'Riser', reference: '00731' });
    await importContent(app.database, STOCK_CSV, { selectsAll: true });
    await insertUse(app.database, reel, 100);
    await openPath('/spreadsheets');
    await pressButtons('Undo an import', /, 2 reels$/);
    expectAlert(/Riser would have had 50\.0\sm for the 100\.0\sm used/);
  });

  test('an .xls file gets instructions', async () => {
    await chooseFile(Buffer.from('d0cf11e0a1b11ae100000000', 'hex'));
    expectAlert(/save it as “Excel Workbook/);
  });

  test('the preview of 2,000 rows is virtualised', async () => {
    const rows = Array.from({ length: 2000 }, (_, index) => `Drum ${index},5`);
    await chooseFile(`Name,Length (m)\n${rows.join('\n')}`);
    expect(screen.getAllByText(/^Drum \d+$/).length).toBeLessThan(50);
  });
});
