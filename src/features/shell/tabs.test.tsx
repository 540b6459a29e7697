import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { openTab } from '@/utils/navigation';
import { createDelivery } from '@test/delivery';
import { insertUse } from '@test/reels';
import { renderApp } from '@test/render-app';
import {
  fillFields,
  getField,
  openPath,
  pressButton,
  pressTab,
  waitForIdle,
} from '@test/screen-actions';
import { getButton } from '@test/screen-queries';

let database;
let reels;
beforeEach(async () => {
  ({ database, reels } = await createDelivery());
});

test('a tab keeps its search text', async () => {
  await renderApp({ database, url: '/reels' });
  await fillFields({ Search: 'box' });
  await pressTab('Home');
  await pressButton('All reels');
  expect(getField('Search')).toHaveDisplayValue('box');
});

test('openTab from a deep link leaves one route in the stack', async () => {
  await renderApp({ database, url: '/movements' });
  act(() => openTab('/stock'));
  await waitForIdle();
  expect(screen.getByRole('tab', { name: 'Stock' })).toBeSelected();
  expect(router.canDismiss()).toBe(false);
});

test.each([
  ['/usage', '/jobs'],
  ['/cut-plan', '/jobs'],
  ['/pull', '/reels'],
  ['/stock/99', '/stock'],
])('a link to %s opens the tab %s', async (url, expectedPathname) => {
  await renderApp({ database, url });
  expect(screen).toHavePathname(expectedPathname);
  expect(router.canDismiss()).toBe(false);
});

test('opening a reel from Movements runs at most 8 statements', async () => {
  await renderApp({ database, url: '/reels' });
  await openPath('/movements');
  const initialCount = database.connection.getStatementCount();
  await pressButton(/^Created, Box 1,/);
  expect(getButton('I used cable')).toBeVisible();
  expect(database.connection.getStatementCount() - initialCount).toBeLessThanOrEqual(8);
});

describe('after a commit while Stock is hidden', () => {
  let readSpy;

  beforeEach(async () => {
    await renderApp({ database, url: '/stock' });
    await pressTab('Home');
    await openPath('/privacy');
    readSpy = jest.spyOn(database, 'read');
    await act(() => insertUse(database, reels[0], 50));
    await waitForIdle();
  });

  test('only the settings are read again', () => {
    expect(readSpy).toHaveBeenCalledTimes(1);
  });

  test('Home has the new length as soon as a back swipe starts', async () => {
    fireEvent(screen.UNSAFE_getAllByType('RNSScreen')[0], 'willAppear');
    await waitForIdle();
    expect(screen.getByLabelText(/^Box 1, .*255\.0/, { includeHiddenElements: true })).toBeTruthy();
  });

  test('Stock is invisible until it has the new total', async () => {
    await pressButton('Back');
    fireEvent.press(screen.getByRole('tab', { name: 'Stock' }));
    expect(getButton(/^Cat6A, 650\.0/)).not.toBeVisible();
    await waitForIdle();
    expect(getButton(/^Cat6A, 600\.0/)).toBeVisible();
  });
});
