import { screen } from 'expo-router/testing-library';

import { listOwnCables } from '@/features/catalog/cable-sizes/own-cables';
import { getMovement } from '@/features/ledger/corrections';
import { calibrateEstimate } from '@/features/measure/calibration';
import { createDraft } from '@/features/measure/draft';
import { createKnownMeasurement } from '@/features/measure/measurement';
import { DEFAULT_SETTINGS } from '@/features/settings/settings';
import { createTestDatabase } from '@test/database';
import { createMemoryFileService } from '@test/memory-file-service';
import { REEL_A_FIELDS } from '@test/reel-fields';
import { insertKnownReel, insertUse, REEL_A_MEASUREMENT, reloadReel } from '@test/reels';
import { renderApp } from '@test/render-app';
import {
  fillFields,
  getField,
  pressButton,
  pressControl,
  selectRadio,
  submitSheet,
} from '@test/screen-actions';
import {
  expectAlert,
  expectLength,
  expectRange,
  getButton,
  getHistoryLabels,
} from '@test/screen-queries';

import { addReels } from '../operations';
import { createDetailsDraft, suspendedReelForm } from './form-draft';

const RIM_MEASUREMENT = {
  ...REEL_A_MEASUREMENT,
  method: 'rim',
  properties: { ...REEL_A_MEASUREMENT.properties, flangeDiameterMm: 1000 },
  readings: { rimGapMm: 100 },
};

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

async function insertReel(measurement = REEL_A_MEASUREMENT) {
  const details = { name: 'Reel A', cableType: 'Feeder' };
  const { reels } = await addReels(
    { database, photos: createMemoryFileService().photos },
    { details, measurement, photo: null, reelCount: 1, isLengthKnown: false },
  );
  return reels[0];
}

function renderReel({ id }) {
  return renderApp({ database, url: `/reels/${id}` });
}

async function renderUsedReel(usedM, measurement = REEL_A_MEASUREMENT) {
  const reel = await insertReel(measurement);
  await insertUse(database, reel, usedM);
  await renderReel(reel);
}

async function submitEdit(valuesByLabel, answerName = null) {
  await pressButton('Edit');
  await fillFields(valuesByLabel);
  await pressButton('Save');
  if (answerName) await pressButton(answerName);
}

describe('recalculating', () => {
  test('a new cable diameter takes off the uses since the measurement', async () => {
    await renderUsedReel(235.5);
    await submitEdit({ 'Cable diameter': '25' }, /^Recalculate to 65\.9/);
    expectLength('65.9 metres');
  });

  test.each([
    [{ 'Outer diameter': '600' }, REEL_A_MEASUREMENT],
    [{ 'Gap to cable': '200' }, RIM_MEASUREMENT],
  ])('%j after a use takes off no use', async (fields, measurement) => {
    await renderUsedReel(270, measurement);
    await submitEdit(fields, /^Recalculate to 196\.3/);
    expectLength('196.3 metres');
  });

  test('a new flange keeps the gap and the Rim method', async () => {
    const reel = await insertReel(RIM_MEASUREMENT);
    await renderReel(reel);
    await submitEdit({ 'Flange diameter': '1100' }, /^Recalculate/);
    expectLength('637.8 metres');
    expect(await reloadReel(database, reel)).toMatchObject({
      method: 'rim',
      readings: { rimGapMm: 100 },
    });
  });

  test('a new flange after a use takes off that use', async () => {
    await renderUsedReel(100, RIM_MEASUREMENT);
    await submitEdit({ 'Flange diameter': '1100' }, /^Recalculate/);
    expectLength('537.8 metres');
  });

  test('keeps the stated top layer', async () => {
    await renderReel(
      await insertReel({
        ...REEL_A_MEASUREMENT,
        lengthMm: 440_385,
        readings: { topLayerFraction: 0.5 },
      }),
    );
    await submitEdit({ Width: '1000' }, /^Recalculate/);
    expectLength('880.8 metres');
  });

  test('takes no use off twice after an outer diameter was edited with the length kept', async () => {
    await renderUsedReel(270);
    await submitEdit({ 'Outer diameter': '600' }, /^Keep/);
    await submitSheet('I used cable', { 'Length used': '30' });
    await submitEdit({ Width: '1000' }, /^Recalculate/);
    expectLength('642.0 metres');
  });

  test('saves nothing when its question is closed', async () => {
    const reel = await insertReel();
    await renderReel(reel);
    await submitEdit({ Width: '600' }, 'Close');
    expect((await reloadReel(database, reel)).widthMm).toBe(500);
  });

  test('is not offered for a length that rests on no dimension', async () => {
    await renderReel(await insertKnownReel(database, 500));
    await submitEdit(REEL_A_FIELDS);
    expect(getButton('I used cable')).toBeOnTheScreen();
    expectLength('500.0 metres');
  });
});

test('a new width restores the default coefficient of a calibrated reel', async () => {
  await renderReel(await insertReel(calibrateEstimate(REEL_A_MEASUREMENT, 450_000).measurement));
  await submitEdit({ Width: '478' });
  await submitSheet('Re-measure', { 'Outer diameter': '800' });
  expectLength('450.3 metres');
});

test.each([
  ['an estimate', REEL_A_MEASUREMENT],
  [
    'a known length',
    { ...createKnownMeasurement(500_000), properties: REEL_A_MEASUREMENT.properties },
  ],
])('Flat cable without its size is refused on a reel with %s', async (_title, measurement) => {
  await renderReel(await insertReel(measurement));
  await pressButton('Edit');
  await selectRadio('Cable shape', 'Flat cable');
  await pressButton('Save');
  expect(getField('Cable width').props.accessibilityHint).toBe('Enter a value');
});

describe('a reel of known length', () => {
  beforeEach(async () => renderReel(await insertKnownReel(database, 305)));

  test('has the default fill coefficient in its form', async () => {
    await pressButton('Edit');
    expect(getField('Fill coefficient')).toHaveDisplayValue('0.785');
  });

  test('gets no movement from that coefficient', async () => {
    await submitEdit({ Width: '' });
    expect(getHistoryLabels()).toHaveLength(1);
  });

  test('can be calibrated with flat cable', async () => {
    await pressButton('Correct length');
    await pressControl('checkbox', /^Calibrate/);
    await selectRadio('Cable shape', 'Flat cable');
    await fillFields({
      'Real length': '170.1',
      'Core diameter': '120',
      'Outer diameter': '300',
      Width: '150',
      'Cable width': '10',
      'Cable thickness': '5',
    });
    expect(screen.getByText(/own fill coefficient is 0\.75\./)).toBeOnTheScreen();
  });

  test('is corrected to 100 times its length only after a question', async () => {
    await submitSheet('Correct length', { 'Real length': '30500' });
    expectAlert(/More than this reel has ever held\?/);
  });
});

describe('calibration of a new reel', () => {
  beforeEach(() => renderApp({ database, url: '/reels/new' }));

  test('does not follow from a known length that was typed first', async () => {
    await pressControl('radio', 'Known length');
    await pressButton('5');
    await pressControl('radio', 'Measure it');
    await fillFields({ Name: 'Drum', ...REEL_A_FIELDS });
    await pressButton('Save');
    expectLength('471.0 metres');
  });

  test('requires its length', async () => {
    await fillFields({ Name: 'Drum', ...REEL_A_FIELDS });
    await pressControl('checkbox', /^Calibrate/);
    await pressButton('Save');
    expect(getField('Known length').props.accessibilityHint).toBe('Enter a value');
  });
});

test.each([
  ['Change past uses', true],
  ['Only from now on', false],
])('"%s" gives past uses the new cable type: %s', async (answerName, isExpected) => {
  const reel = await insertReel();
  const { sequence } = await insertUse(database, reel, 10);
  await renderReel(reel);
  await submitEdit({ 'Cable type': 'Riser' }, answerName);
  const { cableType, cableTypeId } = await reloadReel(database, reel);
  const use = await database.read((session) => getMovement(session, sequence));
  expect([cableType, use.cableTypeId === cableTypeId]).toEqual(['Riser', isExpected]);
});

describe('the size that a cable type remembers', () => {
  async function readRememberedDiameterMm() {
    return (await database.read(listOwnCables))[0].cableDiameterMm;
  }

  test('is the first choice of the picker', async () => {
    await insertReel();
    await renderApp({ database, url: '/reels/new' });
    await pressButton('Pick a cable');
    await pressButton(/^Feeder, 20\smm/);
    expect(getField('Cable type')).toHaveDisplayValue('Feeder');
  });

  test('is filled in for a new reel of that type', async () => {
    await insertReel();
    await renderApp({ database, url: '/reels/new' });
    await fillFields({ 'Cable type': 'feeder' });
    expect(getField('Cable diameter')).toHaveDisplayValue('20');
  });

  test('is filled in when a reel of that type is first measured', async () => {
    await insertReel();
    await renderReel(await insertKnownReel(database, 500, { cableType: 'Feeder' }));
    await pressButton('Re-measure');
    expect(getField('Cable diameter')).toHaveDisplayValue('20');
  });

  test('follows an edit, and changes no other reel', async () => {
    const otherReel = await insertReel();
    await renderReel(await insertReel());
    await submitEdit({ 'Cable diameter': '25' }, /^Keep/);
    expect(await readRememberedDiameterMm()).toBe(25);
    expect((await reloadReel(database, otherReel)).cableDiameterMm).toBe(20);
  });

  test('is not replaced when an older reel is renamed', async () => {
    const olderReel = await insertReel();
    await insertReel({ ...REEL_A_MEASUREMENT, properties: { cableDiameterMm: 21 } });
    await renderReel(olderReel);
    await submitEdit({ Name: 'Renamed' });
    expect(await readRememberedDiameterMm()).toBe(21);
  });
});

describe('Re-measure', () => {
  test('offers the top layer, and shows the narrower range', async () => {
    await renderReel(await insertReel());
    await pressButton('Re-measure');
    await fillFields({ 'Outer diameter': '800' });
    await pressButton('How full is the top layer?');
    await pressControl('radio', 'Full');
    expectRange('396 to 510 m');
  });

  test('by marks needs only the outer mark', async () => {
    await renderReel(
      await insertReel({
        ...createKnownMeasurement(500_000, 'marks'),
        innerMark: { value: 1200, unit: 'm' },
      }),
    );
    await submitSheet('Re-measure', { 'Outer mark': '1450' });
    expectLength('250.0 metres');
  });
});

test('a suspended draft without the optional properties opens', async () => {
  const { method, isFlat, units, markUnit, markDirection } = createDraft(DEFAULT_SETTINGS);
  const entries = {
    coreDiameter: '400',
    outerDiameter: '800',
    width: '500',
    cableDiameter: '20',
    fillCoefficient: 0.785,
  };
  const measure = { method, isFlat, entries, units, markUnit, markDirection };
  await database.write((transaction) =>
    suspendedReelForm.write(transaction, { reelId: null, details: createDetailsDraft(), measure }),
  );
  await renderApp({ database });
  expectLength('471.0 metres');
});
