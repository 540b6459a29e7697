import { useLocales } from 'expo-localization';
import { screen, within } from 'expo-router/testing-library';

import { saveTemplate } from '@/features/templates/templates';
import { createTestDatabase } from '@test/database';
import { REEL_A_FIELDS } from '@test/reel-fields';
import { insertKnownReel, REEL_A_MEASUREMENT } from '@test/reels';
import { renderApp } from '@test/render-app';
import {
  fillFields,
  focusField,
  getField,
  pressButton,
  pressButtons,
  pressControl,
  pressKeys,
  selectRadio,
  submitSheet,
} from '@test/screen-actions';
import {
  expectAlert,
  expectLength,
  expectRange,
  getButton,
  queryButtons,
} from '@test/screen-queries';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

const US_LOCALE = { languageCode: 'en', regionCode: 'US', measurementSystem: 'us' };
const TOP_LAYER_QUESTION = 'How full is the top layer?';
const IMPERIAL_OFFER = 'Use feet and inches';
const SPOOL_FIELDS = { 'Core diameter': '3', 'Outer diameter': '5', Width: '5' };

let database;
beforeEach(async () => {
  useLocales.mockReturnValue([US_LOCALE]);
  database = await createTestDatabase();
});

function renderCalculator(options = {}) {
  return renderApp({ database, url: '/calculator', ...options });
}

async function restartCalculator() {
  screen.unmount();
  await renderCalculator();
}

function listUnits(groupName, options = {}) {
  return within(screen.getByLabelText(groupName))
    .getAllByRole('radio', options)
    .map(({ props }) => props.accessibilityLabel);
}

describe('the top layer of Reel A', () => {
  beforeEach(async () => {
    await renderCalculator();
    await fillFields(REEL_A_FIELDS);
    await pressButton(TOP_LAYER_QUESTION);
    await pressControl('radio', '1/2');
  });

  test('lowers the estimate and narrows the range', () => {
    expectLength('440.4 metres');
    expectRange('370 to 477 m');
  });

  test('leaves no step to offer', () => {
    expect(queryButtons(/^How full|^Measure across/)).toEqual([]);
  });

  test('can be changed', async () => {
    await pressButton('Top layer, 1/2');
    await pressControl('radio', 'Full');
    expectRange('396 to 510 m');
  });

  test('is cleared by a new outer diameter', async () => {
    await fillFields({ 'Outer diameter': '480' });
    expectRange('31 to 76 m');
  });

  test('reaches the reel form', async () => {
    await pressButton('Save as reel');
    expect(screen.getByRole('heading', { name: 'New reel' })).toBeOnTheScreen();
    expectRange('370 to 477 m');
  });
});

test('the range bar includes the needed length', async () => {
  await renderCalculator();
  await fillFields({ ...REEL_A_FIELDS, 'Length needed': '400' });
  expectRange('374 to 509 m, against 400.0 m needed');
});

describe('a spool of 1/8 in cable', () => {
  beforeEach(async () => {
    await renderCalculator({ settings: { lengthUnit: 'ft' } });
    await fillFields({ ...SPOOL_FIELDS, 'Cable diameter': '1/8' });
  });

  test('has a wide range', () => {
    expectRange('190 to 599 ft');
  });

  test('has a narrow range after the offered measurement across ten turns', async () => {
    await submitSheet('Measure across ten turns', { 'Distance across': '1 1/4' });
    expectRange('250 to 388 ft');
  });

  test('can be measured across any number of turns', async () => {
    await submitSheet('Across turns', { 'Number of turns': '25', 'Distance across': '3 1/4' });
    expect(getField('Cable diameter')).toHaveDisplayValue('0.13');
  });
});

describe('a picked cable', () => {
  test('fills in a flat size', async () => {
    await renderCalculator();
    await pressButtons('Pick a cable', 'NM-B', /^12\/2/);
    expect(getField('Cable width')).toHaveDisplayValue('10.72');
    expect(getField('Cable thickness')).toHaveDisplayValue('4.83');
  });

  test('fills in the weight', async () => {
    await renderCalculator();
    await selectRadio('Method', 'Weight');
    await pressButton('Pick a cable');
    await fillFields({ Search: 'nym 3x1,5' });
    await pressButton(/^NYM-J 3x1\.5/);
    expect(getField('Cable weight')).toHaveDisplayValue('130');
  });

  describe('in a saved calculation', () => {
    beforeEach(async () => {
      await insertKnownReel(database, 100, { cableType: 'THHN 12' });
      await renderCalculator({ settings: { lengthUnit: 'ft' } });
      await fillFields(SPOOL_FIELDS);
      await pressButtons('Pick a cable', /^THHN/, /^12 AWG,/, 'Save as reel');
    });

    test('fills in the cable type', () => {
      expect(getField('Cable type')).toHaveDisplayValue('THHN/THWN-2 12 AWG');
    });

    test('offers a similar cable type of the user’s', async () => {
      await pressButton('THHN 12');
      expect(getField('Cable type')).toHaveDisplayValue('THHN 12');
    });
  });
});

describe('the offer of feet and inches', () => {
  test('takes a new user from the first launch to feet of THHN 12 in 8 taps', async () => {
    await renderApp({ plan: 'free' });
    const taps = [
      [() => pressButton('Calculate')],
      [() => pressButton(IMPERIAL_OFFER)],
      [() => focusField('Core diameter'), '3'],
      [() => pressButton('Next'), '5'],
      [() => pressButton('Next'), '5'],
      [() => pressButton('Pick a cable')],
      [() => pressButton(/^THHN/)],
      [() => pressButton(/^12 AWG,/)],
    ];
    for (const [tapControl, digits = ''] of taps) {
      await tapControl();
      await pressKeys(digits);
    }
    expectLength('310.0 feet');
    expectRange('233 to 351 ft');
  });

  test.each([
    ['is declined', () => pressButton('Keep metric units')],
    ['is ignored for one result', () => fillFields(REEL_A_FIELDS)],
  ])('does not return after it %s', async (_title, answerOffer) => {
    await renderCalculator();
    await answerOffer();
    await restartCalculator();
    expect(queryButtons(IMPERIAL_OFFER)).toEqual([]);
  });

  test('is absent on a US device that is set to metric measures', async () => {
    useLocales.mockReturnValue([{ ...US_LOCALE, measurementSystem: 'metric' }]);
    await renderCalculator();
    expect(queryButtons(IMPERIAL_OFFER)).toEqual([]);
  });
});

describe('the units of a field, with feet,', () => {
  beforeEach(() => renderCalculator({ settings: { lengthUnit: 'ft' } }));

  test('are inches and feet', () => {
    expect(listUnits('Width unit')).toEqual(['in', 'ft']);
  });

  test('include a metric unit once it is selected', async () => {
    await pressButton('More units for Width');
    await selectRadio('Width unit', 'cm');
    expect(listUnits('Width unit')).toEqual(['cm', 'in']);
  });
});

describe('the digits', () => {
  test('after Count turns go to the number of turns', async () => {
    await renderCalculator();
    await focusField('Cable diameter');
    await fillFields({ ...REEL_A_FIELDS, 'Outer diameter': '440' });
    await pressButton('Count turns');
    await pressKeys('10');
    expectLength('13.2 metres');
  });

  test('after a change of method go to its first empty field', async () => {
    await renderCalculator();
    await focusField('Cable diameter');
    await fillFields(REEL_A_FIELDS);
    await selectRadio('Method', 'Rim');
    await pressKeys('9');
    expect(getField('Flange diameter')).toHaveDisplayValue('9');
  });

  test.each([
    ['Outer diameter', '80'],
    ['Core diameter', '4080'],
  ])(
    'after 40 in Core diameter and a unit of %s make that field %s',
    async (label, expectedText) => {
      await renderCalculator();
      await focusField('Core diameter');
      await pressKeys('40');
      await selectRadio(`${label} unit`, 'cm');
      await pressKeys('80');
      expect(getField(label)).toHaveDisplayValue(expectedText);
    },
  );

  test('after Next in the last field go to a field that was left empty', async () => {
    await renderCalculator();
    await fillFields({ ...REEL_A_FIELDS, 'Core diameter': '' });
    await focusField('Cable diameter');
    await pressButton('Next');
    await pressKeys('400');
    expectLength('471.0 metres');
  });
});

test('a width of 0.5 mm is named in the error, with its unit', async () => {
  await renderCalculator();
  await focusField('Cable diameter');
  await fillFields({ ...REEL_A_FIELDS, Width: '0.5' });
  expect(getField('Width').props.accessibilityHint).toMatch(
    /^Width is only 0\.5\smm\. Check its unit/,
  );
});

test('200 turns are refused after a width of 500 mm was typed for another method', async () => {
  await renderCalculator();
  await fillFields(REEL_A_FIELDS);
  await selectRadio('Method', 'Turns');
  await fillFields({ 'Number of turns': '200' });
  expectAlert(/more than two layers/);
});

test('a gap of 0 is a full reel', async () => {
  await renderCalculator();
  await fillFields(REEL_A_FIELDS);
  await selectRadio('Method', 'Rim');
  await fillFields({ 'Flange diameter': '800', 'Gap to cable': '0' });
  expectLength('471.0 metres');
});

describe('marks', () => {
  beforeEach(async () => {
    await renderCalculator();
    await selectRadio('Method', 'Marks');
  });

  test('keep their unit after a restart', async () => {
    await selectRadio('Outer mark unit', 'ft');
    await restartCalculator();
    await selectRadio('Method', 'Marks');
    await fillFields({ 'Outer mark': '1000', 'Inner mark': '238' });
    expectLength('232.3 metres');
  });

  test('4016 and 0 give the direct reading, and the rollover after one tap', async () => {
    await fillFields({ 'Outer mark': '4016', 'Inner mark': '0' });
    expectLength('4016.0 metres');
    await pressControl('radio', /^5984/);
    expectLength('5984.0 metres');
  });
});

describe('a template', () => {
  beforeEach(() =>
    database.write(async (transaction) => {
      const { properties } = REEL_A_MEASUREMENT;
      await saveTemplate(transaction, { name: 'Std 500', properties });
      await saveTemplate(transaction, {
        name: 'Thin',
        properties: { ...properties, cableDiameterMm: 6.5 },
      });
    }),
  );

  test('moves the focus to the outer diameter', async () => {
    await renderCalculator();
    await focusField('Core diameter');
    await pressButtons('Apply template', /^Std 500/);
    await pressKeys('800');
    expectLength('471.0 metres');
  });

  test('empties the outer diameter of the previous template', async () => {
    await renderCalculator();
    await pressButtons('Apply template', /^Std 500/);
    await fillFields({ 'Outer diameter': '800' });
    await pressButtons('Apply template', /^Thin/);
    expect(getField('Outer diameter')).toHaveDisplayValue('');
  });

  test('without a flange keeps a typed one', async () => {
    await renderCalculator();
    await selectRadio('Method', 'Rim');
    await fillFields({ 'Core diameter': '300', 'Flange diameter': '1000' });
    await pressButtons('Apply template', /^Std 500/);
    expect(getField('Flange diameter')).toHaveDisplayValue('1000');
  });

  test('opens in the calculator for a free user', async () => {
    await renderApp({ database, url: '/templates', plan: 'free' });
    await pressButton(/^Std 500/);
    await fillFields({ 'Outer diameter': '800' });
    expectLength('471.0 metres');
  });

  test('is refused when its flange leaves no room for cable', async () => {
    await renderApp({ database, url: '/templates' });
    await pressButton(/^Std 500/);
    await fillFields({ 'Flange diameter': '420' });
    await pressButton('Save');
    expectAlert(/flange leaves no room/);
  });

  test('shows its cable in millimetres when the default unit is the metre', async () => {
    await renderApp({ database, url: '/templates', settings: { defaultUnit: 'm' } });
    expect(getButton(/^Thin, Core 0\.4\sm .* Cable 6\.5\smm/)).toBeOnTheScreen();
  });

  test('stores the tolerance of its cable', async () => {
    await renderApp({ database, url: '/templates' });
    await pressButton(/^Std 500/);
    await submitSheet('Across turns', { 'Distance across': '200' });
    await pressButton('Save');
    await restartCalculator();
    await pressButtons('Apply template', /^Std 500/);
    await fillFields({ 'Outer diameter': '800' });
    expectRange('377 to 501 m');
  });
});
