import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestDatabase } from '@test/database';
import { createDelivery } from '@test/delivery';
import { insertKnownReel, insertReelA, reloadReel } from '@test/reels';
import { renderApp } from '@test/render-app';
import {
  fillFields,
  pressButton,
  pressButtons,
  pressTab,
  setFilter,
  submitSheet,
  waitForIdle,
} from '@test/screen-actions';
import { expectAlert, getButton, queryButtons } from '@test/screen-queries';

import { setMinimum } from './minimums';

let database;
let reels;
beforeEach(async () => {
  ({ database, reels } = await createDelivery());
});

function expectStatus(name) {
  expect(screen.getByRole('status', { name })).toBeOnTheScreen();
}

describe('Stock', () => {
  beforeEach(() => renderApp({ database, url: '/stock' }));

  async function saveMinimum(length) {
    await pressButtons(/^Cat6A, /, 'Minimum, Not set');
    await fillFields({ Minimum: length });
    await pressButton('Save');
  }

  test('a cable type shows its total, reel count and longest piece', () => {
    expect(getButton('Cat6A, 650.0 m, 3 reels · longest 305.0 m')).toBeOnTheScreen();
  });

  test("a type's screen names the filtered location and lists only its reels", async () => {
    await setFilter('Location', /^Yard/);
    await pressButton('Cat6A, 40.0 m, 1 reel');
    expect(getButton('Location: Yard')).toBeOnTheScreen();
    expect(getButton(/^(Box \d|Lighting), /)).toHaveAccessibleName(/^Box 3/);
  });

  test('a type under its minimum is low, by its total in all locations', async () => {
    await saveMinimum('700');
    expect(screen.getByText('Low: 50.0 m under the minimum')).toBeOnTheScreen();
    await setFilter('Location', /^Yard/);
    expect(screen.getByText('Low: 650.0 m in all locations, minimum 700.0 m')).toBeOnTheScreen();
  });

  test('removing the minimum clears the low flag', async () => {
    await saveMinimum('700');
    await pressButtons('Minimum, 700.0 m', 'Remove the minimum', 'Back');
    expect(getButton(/^Cat6A, /)).not.toHaveTextContent(/Low/);
  });

  test('a minimum of zero is refused', async () => {
    await saveMinimum('0');
    expectAlert(/Must be more than 0/);
  });

  test("a type's size is set from its screen", async () => {
    await pressButtons(/^Cat6A, /, 'Cable size, Not set');
    await fillFields({ 'Cable diameter': '7,5' });
    await pressButton('Save');
    expect(getButton('Cable size, 7.5 mm')).toBeOnTheScreen();
  });

  test('renaming the filtered location keeps the filter', async () => {
    await setFilter('Location', /^Van 1/);
    await submitSheet('Rename Van 1', { Location: 'Transit' });
    expect(getButton('Location: Transit')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('leads to the cable type that is low', async () => {
    await database.write((transaction) => setMinimum(transaction, 'Cat6A', 700_000));
    await renderApp({ database });
    await pressButton('Low stock: Cat6A');
    expect(getButton(/^Cat6A, 650\.0 m/)).toBeOnTheScreen();
  });

  test('shows an open count and a due backup in place of low stock', async () => {
    await database.write((transaction) => setMinimum(transaction, 'Cat6A', 700_000));
    jest.setSystemTime(new Date('2027-02-15T10:00'));
    await renderApp({ database, url: '/stock' });
    await pressButtons('Count', /^Yard/, /^Same: Box 3/, 'Back');
    await pressTab('Home');
    expect(queryButtons(/^(Count Yard|Time for a backup)/)).toHaveLength(2);
    expect(queryButtons(/^Low stock/)).toEqual([]);
  });
});

describe('Count', () => {
  let files;

  async function startYardCount() {
    ({ files } = await renderApp({ database, url: '/stock' }));
    await pressButtons('Count', /^Yard/);
  }

  test('ten unchanged reels take 14 taps from Home', async () => {
    const names = [...'ABCDEFGHIJ'];
    for (const name of names) await insertKnownReel(database, 50, { name, location: 'Van 2' });
    await renderApp({ database });
    await pressTab('Stock');
    await pressButtons('Count', /^Van 2/);
    await pressButtons(...names.map((name) => new RegExp(`^Same: ${name},`)));
    await pressButton('Finish count');
    expectStatus('10 of 10 found');
  });

  test('starts without a picker while no location exists', async () => {
    database = await createTestDatabase();
    await insertReelA(database);
    await renderApp({ database, url: '/stock' });
    await pressButton('Count');
    expectStatus('0 of 1 counted');
  });

  test('opens the paywall for a free user', async () => {
    await renderApp({ database, url: '/stock', plan: 'free' });
    await pressButton('Count');
    expect(screen).toHavePathname('/paywall');
  });

  test('resumes from Home after a restart, with its new length', async () => {
    await startYardCount();
    await pressButton(/^Lighting, /);
    await submitSheet('New length', { 'Real length': '86' });
    screen.unmount();
    await renderApp({ database });
    await pressButton('Count Yard, 1 of 2 counted');
    expect(getButton(/^Lighting, .*14\.0 m less, 86\.0 m/)).toBeOnTheScreen();
  });

  test('a re-measure is an answer', async () => {
    await insertReelA(database, { location: 'Yard' });
    await startYardCount();
    await pressButton(/^Reel A, /);
    await submitSheet('Re-measure', { 'Outer diameter': '600' });
    expect(getButton(/^Reel A, .*274\.7 m less, 196\.3 m/)).toBeOnTheScreen();
  });

  test('a reel from another location is added', async () => {
    await startYardCount();
    await pressButtons('Add', /Box 1/);
    expectStatus('0 of 3 counted');
  });

  test('finishes with an answer that is not yet displayed', async () => {
    await startYardCount();
    fireEvent.press(getButton(/^Same: Lighting/));
    fireEvent.press(getButton('Finish count'));
    await waitForIdle();
    await pressButton('Leave out of this count');
    expectStatus('1 of 1 found');
  });

  describe('that ends with a missing reel', () => {
    beforeEach(async () => {
      await startYardCount();
      await pressButtons(/^Same: Lighting/, 'Finish count', 'Mark as not here');
    });

    test('shares a report of the expected and found totals', async () => {
      await pressButton('Share');
      const html = Buffer.from(files.sharedFiles[0].bytes).toString();
      expect(html).toMatch(/Total<.*140\.0.*100\.0.*−40\.0.*Box 3.*Lighting/s);
    });

    test('archives it', async () => {
      await pressButtons('Archive', 'Archive');
      expect((await reloadReel(database, reels[2])).archivedAt).not.toBeNull();
    });

    test('moves it', async () => {
      await pressButtons('Move', /^Van 1/);
      expect(screen.getByText('Now: Van 1')).toBeOnTheScreen();
    });

    test('is no longer the last count after Undo', async () => {
      await pressButtons('Undo the whole count', 'Undo');
      expect(screen).toHavePathname('/stock');
      expect(queryButtons(/^Last count/)).toEqual([]);
    });
  });
});
