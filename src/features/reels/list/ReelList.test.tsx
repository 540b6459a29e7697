import { screen } from 'expo-router/testing-library';

import { createDelivery } from '@test/delivery';
import { readJobTotals, readMovements, reloadReel } from '@test/reels';
import { renderApp } from '@test/render-app';
import {
  doubleTapButton,
  enterJob,
  fillFields,
  openPath,
  pressButton,
  pressControl,
  selectRadio,
  setFilter,
  submitSheet,
} from '@test/screen-actions';
import { expectAlert, getButton, queryButtons } from '@test/screen-queries';

import { listReels } from './queries';

describe('with a delivery of four reels', () => {
  beforeEach(async () => {
    const { database } = await createDelivery();
    await renderApp({ database, url: '/reels' });
  });

  async function chooseMenuAction(actionName) {
    await pressButton('More actions for Lighting');
    await pressButton(actionName);
  }

  test('search finds a cable type in another spelling', async () => {
    await fillFields({ Search: '3×1,5' });
    expect(getButton(/^More actions/)).toHaveAccessibleName('More actions for Lighting');
  });

  test('Duplicate in a row’s menu adds the copy to the list', async () => {
    await chooseMenuAction('Duplicate');
    expect(getButton(/^Lighting \(copy\),/)).toBeOnTheScreen();
  });

  test('a deleted reel leaves the list after a confirmation', async () => {
    await chooseMenuAction('Delete');
    expectAlert(/Delete Lighting\?/);
    await pressButton('Delete');
    expect(queryButtons(/^Lighting,/)).toHaveLength(0);
  });

  test('an archived reel can be brought back', async () => {
    await chooseMenuAction('Archive');
    expectAlert(/Archive Lighting\?/);
    await pressButton('Archive');
    expect(queryButtons(/^Lighting,/)).toHaveLength(0);
    await pressButton('Archived');
    await chooseMenuAction('Bring back');
    await pressButton('All reels');
    expect(getButton(/Use cable from Lighting$/)).toBeOnTheScreen();
  });

  test('switching to feet changes the displayed lengths', async () => {
    await openPath('/settings');
    await selectRadio('Length unit', 'Feet');
    await pressButton('Back');
    expect(getButton(/^Lighting, .*328\.1 ft/)).toBeOnTheScreen();
  });
});

test('moving eight reels takes 12 taps from Home, and each history shows the move', async () => {
  const { database } = await renderApp({ seed: 'demo' });
  const reels = await database.read((session) =>
    listReels(session, { search: '', sort: 'name' }, null),
  );
  const movedReels = reels.filter(({ location }) => location !== 'Workshop').slice(0, 8);
  const taps = [
    ['tab', 'Reels'],
    ['button', 'Select'],
    ...movedReels.map(({ name }) => ['checkbox', new RegExp(`^${name},`)]),
    ['button', 'Move'],
    ['button', 'Workshop'],
  ];
  expect(taps).toHaveLength(12);
  for (const [role, name] of taps) await pressControl(role, name);
  for (const reel of movedReels) {
    expect((await readMovements(database, reel))[0]).toMatchObject({
      fromLocation: reel.location,
      toLocation: 'Workshop',
    });
  }
  await pressButton(/^Backbone,/);
  expect(getButton(/^Moved, .*Yard to Workshop/)).toBeOnTheScreen();
});

describe('Select', () => {
  let database;
  let reels;

  async function selectReels(names, plan = 'premium') {
    ({ database, reels } = await createDelivery());
    await renderApp({ database, url: '/reels', plan });
    await pressButton('Select');
    for (const name of names) await pressControl('checkbox', new RegExp(`^${name},`));
  }

  const reloadReels = () => Promise.all(reels.map((reel) => reloadReel(database, reel)));
  const readLengthsM = async () =>
    (await reloadReels()).map(({ currentLengthMm }) => currentLengthMm / 1000);

  test('All takes only the reels that are shown', async () => {
    await selectReels(['Lighting']);
    await setFilter('Location', 'Van 1');
    await pressButton('All');
    await submitSheet('Move', { Location: 'Van 2' });
    expect((await reloadReels()).map(({ location }) => location)).toEqual([
      'Van 2',
      'Van 2',
      'Yard',
      'Yard',
    ]);
  });

  test('says when the search hides a selected reel', async () => {
    await selectReels(['Lighting']);
    await fillFields({ Search: 'box' });
    expect(screen.getByText('Includes 1 reel that is not shown')).toBeOnTheScreen();
  });

  test('Archive is undone as a whole', async () => {
    await selectReels(['Box 1', 'Box 3']);
    for (const name of ['More', 'Archive', 'Archive']) await pressButton(name);
    expect(queryButtons(/^Box/)).toHaveLength(1);
    await pressButton('Undo');
    expect(queryButtons(/^Box/)).toHaveLength(3);
  });

  test.each(['Use', 'Move'])('a free user gets the paywall for %s', async (actionName) => {
    await selectReels(['Box 1', 'Box 3'], 'free');
    await pressButton(actionName);
    expect(screen.getByRole('heading', { name: 'Cabletally Premium' })).toBeOnTheScreen();
  });

  describe('a pull of 30 m from the 305 m of Box 1 and the 40 m of Box 3', () => {
    beforeEach(async () => {
      await selectReels(['Box 1', 'Box 3']);
      await pressButton('Use');
      await fillFields({ 'Length used': '30' });
    });

    test('shows what each reel will have left', () => {
      expect(screen.getByText('leaves 275.0 m')).toBeOnTheScreen();
      expect(screen.getByText('leaves 10.0 m')).toBeOnTheScreen();
    });

    test('is recorded once for a double tap', async () => {
      await doubleTapButton('Confirm');
      expect(await readLengthsM()).toEqual([275, 305, 10, 100]);
    });

    test('keeps its input after a failure, and a second try records it once', async () => {
      jest.spyOn(console, 'warn').mockImplementation(() => undefined);
      database.connection.failAfter(4);
      await pressButton('Confirm');
      expectAlert('Could not save, try again');
      await pressButton('Confirm');
      expect(await readLengthsM()).toEqual([275, 305, 10, 100]);
    });

    test('is undone as a whole from the toast', async () => {
      await pressButton('Confirm');
      await pressButton('Undo');
      expect(await readLengthsM()).toEqual([305, 305, 40, 100]);
    });

    test('empties only the short reel after over-use is confirmed', async () => {
      await fillFields({ 'Length used': '50' });
      await pressButton('Confirm');
      expectAlert(/Box 3 \(No\. 3\) has less than 50\.0 m and will be empty\./);
      await pressButton('Confirm');
      expect(await readLengthsM()).toEqual([255, 305, 0, 100]);
    });

    test('writes nothing after over-use is cancelled', async () => {
      await fillFields({ 'Length used': '50' });
      for (const name of ['Confirm', 'Cancel']) await pressButton(name);
      expect(await readLengthsM()).toEqual([305, 305, 40, 100]);
    });

    test('is offered again in one tap, with its job', async () => {
      await enterJob('Mill Lane');
      await pressButton('Confirm');
      await submitSheet('Use the same 2 reels again, No. 1, 3', { 'Length used': '5' });
      expect(await readLengthsM()).toEqual([270, 305, 5, 100]);
      expect(await readJobTotals(database)).toEqual({ 'Mill Lane': 70 });
    });
  });
});

test.each([
  ['/reels/unknown', 'This reel is not on this device'],
  ['/reels/unknown/edit', 'This reel is not on this device'],
  ['/reels/new', 'This needs Premium'],
  ['/templates/new', 'This needs Premium'],
  ['/import', 'This needs Premium'],
  ['/unknown', 'Page not found'],
])('a free user’s link to %s shows "%s"', async (url, message) => {
  await renderApp({ url, plan: 'free' });
  expect(screen.getByText(message)).toBeOnTheScreen();
});
