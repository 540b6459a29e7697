import { act, screen } from 'expo-router/testing-library';

import { renderApp } from '@test/render-app';
import {
  fillFields,
  focusField,
  getField,
  pressButton,
  pressKeys,
  selectRadio,
} from '@test/screen-actions';
import { expectAlert } from '@test/screen-queries';

import { lastBackupTime } from './last-backup';
import { readSettings } from './settings';

test('the Backup row shows the time of the last backup', async () => {
  const { database } = await renderApp({ url: '/settings' });
  expect(await screen.findByText('No backup yet')).toBeVisible();

  const backupTime = Date.parse('2020-03-04T14:30:00');
  await act(() => database.write((transaction) => lastBackupTime.write(transaction, backupTime)));

  expect(await screen.findByText(/^Last backup .*Mar.*2020/)).toBeVisible();
});

test('inches and feet are default units only with Feet', async () => {
  await renderApp({ url: '/settings' });
  expect(screen.getByLabelText('Default unit')).toHaveTextContent(['mm', 'cm', 'm'].join(''));
  await selectRadio('Length unit', 'Feet');
  expect(screen.getByLabelText('Default unit')).toHaveTextContent(
    ['mm', 'cm', 'm', 'in', 'ft'].join(''),
  );
});

describe('the default fill coefficient', () => {
  const LABEL = 'Default fill coefficient';

  test.each([
    [['0.7', '7'], 0.7],
    [['0', '0.', '0.7', '0.', '0', '', '7'], 0.7],
    [['0.78', '0.7', '0.', '0', '', '7'], 0.785],
  ])('after the texts %j is %d', async (texts, expectedCoefficient) => {
    const { database } = await renderApp({ url: '/settings' });
    for (const text of texts) await fillFields({ [LABEL]: text });
    expect((await database.read(readSettings)).defaultFillCoefficient).toBe(expectedCoefficient);
  });

  test('shows the range for 1.2, and does not store it, even in part', async () => {
    const { database } = await renderApp({ url: '/settings' });
    await focusField(LABEL);
    await pressKeys('1.2');
    expectAlert(/0\.50–1\.00/);
    expect(await database.read(readSettings)).toMatchObject({ defaultFillCoefficient: 0.785 });
  });

  test('can be reset', async () => {
    await renderApp({ url: '/settings', settings: { defaultFillCoefficient: 0.6 } });
    await pressButton('Reset to 0.785');
    expect(getField(LABEL)).toHaveDisplayValue('0.785');
  });
});
