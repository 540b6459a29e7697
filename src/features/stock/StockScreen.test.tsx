import { screen } from 'expo-router/testing-library';

import { insertPlan, tickCut } from '@test/cut-plan';
import { createDelivery } from '@test/delivery';
import { insertUse } from '@test/reels';
import { renderApp } from '@test/render-app';
import { fillFields, pressButton, pressTab, setFilter } from '@test/screen-actions';
import { expectAlert, getButton, getHistoryLabels } from '@test/screen-queries';

import { setMinimum } from './minimums';

describe('with a delivery of four reels', () => {
  beforeEach(async () => {
    const { database } = await createDelivery();
    await renderApp({ database, url: '/stock' });
  });

  async function saveMinimum(length) {
    await pressButton(/^Cat6A, /);
    await pressButton('Set a minimum');
    await fillFields({ Minimum: length });
    await pressButton('Save');
  }

  test('a cable type shows its total, reel count and longest piece', () => {
    expect(getButton('Cat6A, 650.0 m, 3 reels · longest 305.0 m')).toBeOnTheScreen();
  });

  test('the location filter applies to the totals and to the linked reels', async () => {
    await setFilter('Location', 'Yard');
    await pressButton(/^Cat6A, .*1 reel · longest 40\.0 m/);
    await pressButton('Show reels');
    expect(getButton(/^(Box \d|Lighting), /)).toHaveAccessibleName(/^Box 3/);
  });

  test('a type under its minimum is low, by its total in all locations', async () => {
    await saveMinimum('700');
    expect(screen.getByText('Low: under the minimum of 700.0 m')).toBeOnTheScreen();
    await setFilter('Location', 'Yard');
    expect(screen.getByText('Low: 650.0 m in all locations, minimum 700.0 m')).toBeOnTheScreen();
  });

  test('removing the minimum clears the low flag', async () => {
    await saveMinimum('700');
    for (const name of [/^Cat6A, /, 'Minimum 700.0 m', 'Remove the minimum'])
      await pressButton(name);
    expect(getButton(/^Cat6A, /)).not.toHaveTextContent(/Low/);
  });

  test('a minimum of zero is refused', async () => {
    await saveMinimum('0');
    expectAlert(/Must be more than 0/);
  });
});

describe("on 1 February, after a crew's month of pulls and one planned cut", () => {
  let files;

  beforeEach(async () => {
    jest.setSystemTime(new Date('2027-01-04T07:40'));
    const { database, reels } = await createDelivery();
    await database.write((transaction) => setMinimum(transaction, 'Cat6A', 410_000));
    await insertPlan(database, [{ lengthM: 35 }], { job: 'Mill Lane' });
    await tickCut(database, 0);
    for (const [localTime, boxCount, lengthM] of [
      ['2027-01-12T10:00', 3, 40],
      ['2027-01-31T23:30', 2, 55],
      ['2027-02-01T08:00', 2, 10],
    ]) {
      jest.setSystemTime(new Date(localTime));
      for (const reel of reels.slice(0, boxCount))
        await insertUse(database, reel, lengthM, { job: 'Mill Lane' });
    }
    ({ files } = await renderApp({ database }));
  });

  async function openJanuaryUsage() {
    await pressTab('Jobs');
    await pressButton('Earlier dates');
  }

  test('Home leads to the cable type that is low', async () => {
    await pressButton('Low stock: Cat6A');
    expect(getButton(/^Cat6A, 400\.0 m/)).toBeOnTheScreen();
  });

  test("January's total leads to January's uses", async () => {
    await openJanuaryUsage();
    await pressButton(/^Mill Lane, 6 uses, 265\.0 m/);
    expect(getButton('Job: Mill Lane')).toBeOnTheScreen();
    expect(getHistoryLabels()[0]).toMatch(/−55\.0/);
  });

  test("January's export bills only January's uses", async () => {
    await openJanuaryUsage();
    await pressButton('Export');
    await pressButton('Export usage');
    const csv = Buffer.from(files.sharedFiles[0].bytes).toString();
    expect(csv).toMatch(/\nMill Lane,Cat6A,230(\.0+)?,5,/);
  });
});
