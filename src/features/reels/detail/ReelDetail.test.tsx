import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestDatabase } from '@test/database';
import { insertReelA, insertUse } from '@test/reels';
import { renderApp } from '@test/render-app';
import { readReportText } from '@test/reports';
import {
  fillFields,
  getField,
  pressButton,
  pressKeys,
  submitSheet,
  waitForIdle,
} from '@test/screen-actions';
import { expectAlert, expectLength, getButton, getHistoryLabels } from '@test/screen-queries';

let database;
let reel;
beforeEach(async () => {
  database = await createTestDatabase();
  reel = await insertReelA(database);
});

function renderReel() {
  return renderApp({ database, url: `/reels/${reel.id}` });
}

describe('on Home', () => {
  beforeEach(async () => {
    await renderReel();
    await pressButton('Back');
    await pressButton('Use cable from Reel A');
    await pressKeys('71');
  });

  test('a use takes two taps plus the digits', async () => {
    expect(screen.getByText('Leaves 400.0 m on Reel A')).toBeOnTheScreen();
    await pressButton('Confirm');
    expect(getButton('Reel A, 1, 400.0 m')).toBeOnTheScreen();
  });

  test('Undo in the toast takes back the use', async () => {
    await pressButton('Confirm');
    await pressButton('Undo');
    expect(getButton('Reel A, 1, 471.0 m')).toBeOnTheScreen();
  });
});

test('Enter on a hardware keyboard confirms a use', async () => {
  await renderReel();
  await pressButton('I used cable');
  await fillFields({ 'Length used': '71' });
  fireEvent(getField('Length used'), 'submitEditing');
  await waitForIdle();
  expectLength('400.0 metres');
});

test('the screen gives the length out of the full length', async () => {
  await insertUse(database, reel, 71);
  await renderReel();
  expectLength('400.0 metres');
  expect(screen.getByText('of 471.0 m')).toBeOnTheScreen();
});

describe('an empty reel that is replaced without typing', () => {
  beforeEach(async () => {
    await insertUse(database, reel, 471);
    await renderReel();
    await submitSheet('Replace with a full one', {});
  });

  test('gives way to its full successor', () => {
    expect(screen.getByLabelText('No. 2')).toBeOnTheScreen();
    expectLength('471.0 metres');
  });

  test('returns after Undo', async () => {
    await pressButton('Undo');
    expect(screen.getByLabelText('No. 1')).toBeOnTheScreen();
    expect(getButton('Replace with a full one')).toBeOnTheScreen();
  });
});

test('a correction makes the length known and keeps its note', async () => {
  await renderReel();
  expect(screen.getByText('Likely 400 to 500 m')).toBeOnTheScreen();
  await submitSheet('Correct length', { 'Real length': '500', Note: 'From the label' });
  expectLength('500.0 metres');
  expect(screen.getByText(/^Known length since/)).toBeOnTheScreen();
  expect(getHistoryLabels()[0]).toMatch(/^Corrected, .*From the label.*\+29\.0/);
});

test('the margins of an estimate do not shrink with use', async () => {
  await insertUse(database, reel, 300);
  await renderReel();
  await pressButton('Is it enough?');
  await fillFields({ 'Length needed': '120' });
  expect(screen.getByRole('status', { name: /^Tight\. 20\.0 m missing/ })).toBeOnTheScreen();
});

test('a re-measure far above what the reel has held is questioned', async () => {
  await renderReel();
  await submitSheet('Re-measure', { 'Outer diameter': '1800' });
  expectAlert(/More than this reel has ever held\?/);
});

test('a purchase after an expiry goes on to the use sheet', async () => {
  await renderApp({ database, url: `/reels/${reel.id}`, plan: 'expired' });
  await pressButton('I used cable');
  await pressButton('Subscribe');
  expect(getField('Length used')).toBeOnTheScreen();
});

test('the report of an estimated reel says so, in the language of the app', async () => {
  const settings = { language: 'de' };
  const { files } = await renderApp({ url: `/reels/${reel.id}`, database, plan: 'free', settings });
  await pressButton('Teilen');
  await pressButton(/^Trommelbericht/);
  expect(readReportText(files.sharedFiles[0])).toMatch(
    /Restlänge \(Schätzung\) \| 471,0 m \| .*400 bis 500 m/,
  );
});
