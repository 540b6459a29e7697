import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestDatabase } from '@test/database';
import { REEL_A_FIELDS } from '@test/reel-fields';
import { insertKnownReel, insertReelA, insertUse, reloadReel } from '@test/reels';
import { renderApp } from '@test/render-app';
import {
  fillFields,
  getField,
  pressButton,
  pressControl,
  pressKeys,
  selectRadio,
  submitSheet,
  waitForIdle,
} from '@test/screen-actions';
import {
  expectAlert,
  expectLength,
  getButton,
  getHistoryLabels,
  queryButtons,
} from '@test/screen-queries';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

function renderReel({ id }) {
  return renderApp({ database, url: `/reels/${id}` });
}

test.each([
  {
    radio: ['Method', 'Rim'],
    history: /From the rim/,
    fields: {
      'Core diameter': '400',
      'Flange diameter': '1000',
      'Gap to cable': '100',
      Width: '500',
      'Cable diameter': '20',
    },
    remeasuredFields: { 'Gap to cable': '200' },
    lengths: ['471.0', '196.3'],
  },
  {
    radio: ['Cable shape', 'Flat cable'],
    history: /From measurements/,
    fields: {
      'Core diameter': '120',
      'Outer diameter': '300',
      Width: '150',
      'Cable width': '10',
      'Cable thickness': '5',
    },
    remeasuredFields: { 'Outer diameter': '200' },
    lengths: ['178.0', '60.3'],
  },
  {
    radio: ['Method', 'Turns'],
    history: /By counting turns/,
    fields: { 'Number of turns': '10', 'Core diameter': '400', 'Cable diameter': '20' },
    remeasuredFields: { 'Number of turns': '5' },
    lengths: ['13.2', '6.6'],
  },
  {
    radio: ['Method', 'Marks'],
    history: /From jacket marks/,
    fields: { 'Outer mark': '1700', 'Inner mark': '1200' },
    remeasuredFields: { 'Outer mark': '1450', 'Inner mark': '1200' },
    lengths: ['500.0', '250.0'],
  },
  {
    radio: ['Method', 'Weight'],
    history: /By weighing/,
    fields: { 'Gross weight': '24.5', 'Empty weight': '5.5', 'Cable weight': '190' },
    remeasuredFields: { 'Gross weight': '15' },
    lengths: ['100.0', '50.0'],
  },
])(
  '$radio.1 creates a reel, re-measures it and can be undone',
  async ({ radio, history, fields, remeasuredFields, lengths }) => {
    await renderApp({ database, url: '/reels/new' });
    await selectRadio(...radio);
    await fillFields({ Name: 'Drum', ...fields });
    await pressButton('Save');
    expectLength(`${lengths[0]} metres`);

    await submitSheet('Re-measure', remeasuredFields);
    expectLength(`${lengths[1]} metres`);
    expect(getHistoryLabels(history)).toHaveLength(2);

    fireEvent.press(queryButtons('Undo').at(-1));
    await waitForIdle();
    expectLength(`${lengths[0]} metres`);
  },
);

test('Re-measure marks a reel empty', async () => {
  await renderReel(await insertReelA(database));
  await pressButton('Re-measure');
  await fillFields({ 'Outer diameter': '410' });
  expect(getButton('Count turns')).toBeOnTheScreen();
  await pressButton('Mark as empty');
  expectAlert(/Mark Reel A as empty\?/);
  await pressButton('Confirm');
  expectLength('0.0 metres');
});

test('Re-measure asks once for the dimensions of a reel of known length', async () => {
  await renderReel(await insertKnownReel(database, 500));
  await submitSheet('Re-measure', REEL_A_FIELDS);
  await submitSheet('Re-measure', { 'Outer diameter': '600' });
  expectLength('196.3 metres');
});

describe('a use from mark 9950 to mark 0030 on a 500 m reel', () => {
  beforeEach(async () => {
    await renderReel(await insertKnownReel(database, 500));
    await pressButton('I used cable');
    await pressButton('By mark');
    await fillFields({ 'Mark before': '9950', 'Mark now': '0030' });
    await pressButton('Confirm');
    expectLength('420.0 metres');
  });

  test('lets the next use take one mark', async () => {
    await pressButton('I used cable');
    await pressKeys('50');
    await pressButton('Confirm');
    expectLength('400.0 metres');
  });

  test('rejects a next mark in the other direction', async () => {
    await pressButton('I used cable');
    await pressKeys('10');
    expectAlert(/count up/);
  });

  test('has its mark advanced by a use by length', async () => {
    await pressButton('I used cable');
    await submitSheet('By length', { 'Length used': '5' });
    await pressButton('I used cable');
    expect(getField('Mark before')).toHaveDisplayValue('35');
  });
});

describe('calibration', () => {
  const CALIBRATE_NAME = /calibrate/i;

  async function expectCalibratedRemeasure() {
    expect(screen.getByText(/Calibrated fill coefficient: 0\.75/)).toBeOnTheScreen();
    await submitSheet('Re-measure', { 'Outer diameter': '600' });
    expectLength('187.5 metres');
  }

  async function startCalibratingCorrection(length) {
    await pressButton('Correct length');
    await fillFields({ 'Real length': length });
    await pressControl('checkbox', CALIBRATE_NAME);
  }

  test('follows from a correction on a current diameter', async () => {
    await renderReel(await insertReelA(database));
    await startCalibratingCorrection('450');
    await pressButton('Confirm');
    await expectCalibratedRemeasure();
  });

  test('follows from the label of a new drum', async () => {
    await renderApp({ database, url: '/reels/new' });
    await pressControl('checkbox', CALIBRATE_NAME);
    await fillFields({ Name: 'Reel A', ...REEL_A_FIELDS, 'Known length': '450' });
    await pressButton('Save');
    await expectCalibratedRemeasure();
  });

  test('follows from measuring a sealed reel', async () => {
    await renderReel(await insertKnownReel(database, 450));
    await pressButton('Re-measure');
    await fillFields(REEL_A_FIELDS);
    await pressControl('checkbox', CALIBRATE_NAME);
    await pressButton('Confirm');
    await expectCalibratedRemeasure();
  });

  test('asks for the diameter again after a use', async () => {
    const reel = await insertReelA(database);
    await insertUse(database, reel, 71);
    await renderReel(reel);
    await startCalibratingCorrection('390');
    expect(getField('Outer diameter')).toHaveDisplayValue('');
  });

  test('changes nothing when the coefficient is out of range', async () => {
    const reel = await insertReelA(database);
    await renderReel(reel);
    await startCalibratingCorrection('200');
    await pressButton('Confirm');
    expectAlert(/A measurement is wrong/);
    expect((await reloadReel(database, reel)).currentLengthMm).toBe(471_000);
  });
});
