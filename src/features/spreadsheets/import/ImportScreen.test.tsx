import { screen } from 'expo-router/testing-library';

import { createMemoryFile } from '@test/memory-file-service';
import { renderApp } from '@test/render-app';
import { doubleTapButton, pressButton, pressControl, selectRadio } from '@test/screen-actions';
import { expectAlert, getButton } from '@test/screen-queries';
import { listAllReels } from '@test/spreadsheets';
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

  test('a column match can be changed', async () => {
    await chooseFile('Name,Length (m),Counted (ft)\nRiser,500,100');
    await pressButton('Length, Length (m)');
    await pressControl('radio', /^Counted/);
    expect(screen.getByText('30.5 m')).toBeOnTheScreen();
  });

  test('another worksheet of a workbook can be chosen', async () => {
    const header = ['Name', 'Length (m)'];
    const sheets = { Van: [header, ['Riser', 5]], Store: [header, ['Trunk', 7.5]] };
    await chooseFile(createWorkbook(sheets), 'stock.xlsx');
    await pressButton('Worksheet, Van');
    await pressControl('radio', 'Store');
    expect(screen.getByText('7.5 m')).toBeOnTheScreen();
  });

  test('a file that is not UTF-8 gets instructions', async () => {
    await chooseFile(Buffer.from('Nom;Longueur\nCâble;5', 'latin1'));
    expectAlert(/choose Save As, then “CSV UTF-8”/);
  });

  test('the preview of 2,000 rows is virtualised', async () => {
    const rows = Array.from({ length: 2000 }, (_, index) => `Drum ${index},5`);
    await chooseFile(`Name,Length (m)\n${rows.join('\n')}`);
    expect(screen.getAllByText(/^Drum \d+$/).length).toBeLessThan(50);
  });
});
