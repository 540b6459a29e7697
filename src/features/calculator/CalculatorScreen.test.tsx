import { screen, within } from 'expo-router/testing-library';

import { REEL_A_FIELDS } from '@test/reel-fields';
import { renderApp } from '@test/render-app';
import { fillFields, focusField, pressButton, pressKeys, selectRadio } from '@test/screen-actions';
import { expectAlert, expectLength, expectRange } from '@test/screen-queries';

function expectNoResult() {
  expect(screen.getByRole('status')).toHaveTextContent('—');
}

describe('with metres', () => {
  beforeEach(() => renderApp({ url: '/calculator', plan: 'free' }));

  test('an untouched calculator shows a dash and no error', () => {
    expectNoResult();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('the result comes with its likely range', async () => {
    await fillFields(REEL_A_FIELDS);
    expectRange('374 to 509 m');
  });

  test.each([
    [{ Width: '5001' }, /Must be 5000 mm or less/],
    [{ Width: '0' }, /Must be more than 0/],
    [{ Width: '20' }, /narrower than the width/],
    [{ Width: '12abc' }, /Enter a number/],
    [{ 'Outer diameter': '440' }, /one layer of cable or less/],
    [{ 'Cable diameter': '1' }, /Check the units/],
  ])('%j shows %s and no result', async (changes, message) => {
    await focusField(Object.keys(changes)[0]);
    await fillFields({ ...REEL_A_FIELDS, ...changes });
    expectAlert(message);
    expectNoResult();
  });

  test('two conflicting diameters show their error while other fields are empty', async () => {
    await fillFields({ 'Outer diameter': '800', 'Core diameter': '900' });
    expectAlert(/Outer diameter must exceed core diameter/);
  });

  test.each([
    [
      'Rim',
      /gap reaches the core/,
      { 'Core diameter': '400', 'Flange diameter': '1000', 'Gap to cable': '350' },
    ],
    ['Weight', /Empty weight cannot exceed/, { 'Gross weight': '5', 'Empty weight': '6' }],
    ['Marks', /Which length is right\?/, { 'Outer mark': '9950', 'Inner mark': '0030' }],
  ])('the %s method shows %s and no result', async (method, message, fields) => {
    await selectRadio('Method', method);
    await fillFields(fields);
    expectAlert(message);
    expectNoResult();
  });

  test('an ambiguous number is asked about', async () => {
    await fillFields({ ...REEL_A_FIELDS, Width: '1,000' });
    expectAlert(/Do you mean 1000 or 1\?/);
    await pressButton('1000');
    expectLength('942.0 metres');
  });

  test('tapping a unit keeps typed digits', async () => {
    await fillFields({ ...REEL_A_FIELDS, 'Outer diameter': '80' });
    await selectRadio('Outer diameter unit', 'cm');
    expectLength('471.0 metres');
  });

  test.each([
    ['350', /^Enough/],
    ['450', /^Tight/],
    ['520', /^Short/],
  ])('a needed length of %s m is answered with %s', async (neededLength, verdict) => {
    await fillFields({ ...REEL_A_FIELDS, 'Length needed': neededLength });
    expect(screen.getByRole('status', { name: verdict })).toBeOnTheScreen();
  });

  test('the last-layer error leads to counting turns', async () => {
    await fillFields({ ...REEL_A_FIELDS, 'Outer diameter': '440' });
    await pressButton('Count turns');
    await fillFields({ 'Number of turns': '10' });
    expectLength('13.2 metres');
  });

  test('Save as reel goes on with its input after a purchase', async () => {
    await fillFields(REEL_A_FIELDS);
    await pressButton('Save as reel');
    await pressButton('Start free trial');
    expect(screen.getByRole('heading', { name: 'New reel' })).toBeOnTheScreen();
    expectLength('471.0 metres');
  });
});

test('a field remembers its unit after a restart', async () => {
  const { database } = await renderApp({ url: '/calculator' });
  await selectRadio('Width unit', 'm');
  screen.unmount();
  await renderApp({ database, url: '/calculator' });
  expect(
    within(screen.getByLabelText('Width unit')).getByRole('radio', { name: 'm' }),
  ).toBeChecked();
});

describe('with feet', () => {
  beforeEach(() => renderApp({ url: '/calculator', settings: { lengthUnit: 'ft' } }));

  test('tape fractions typed on the keypad give 2693.0 ft', async () => {
    await focusField('Core diameter');
    for (const [digits, fraction] of [['10'], ['22', '1/2'], ['14', '1/4'], ['', '3/8']]) {
      await pressKeys(digits);
      if (fraction) {
        await pressButton('Fraction');
        await pressButton(fraction);
      }
      await pressButton('Next');
    }
    expectLength('2693.0 feet');
  });

  test('weights are in lb and lb per 1000 ft', async () => {
    await selectRadio('Method', 'Weight');
    await fillFields({ 'Gross weight': '50', 'Empty weight': '10', 'Cable weight': '80' });
    expectLength('500.0 feet');
  });
});
