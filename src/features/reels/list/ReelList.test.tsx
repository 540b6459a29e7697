import { screen } from 'expo-router/testing-library';

import { createDelivery } from '@test/delivery';
import { renderApp } from '@test/render-app';
import { fillFields, openPath, pressButton, pressKeys, selectRadio } from '@test/screen-actions';
import { expectAlert, getButton, queryButtons } from '@test/screen-queries';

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

  test('numbered copies are made at once', async () => {
    await chooseMenuAction('Numbered copies');
    await pressKeys('3');
    await pressButton('Confirm');
    expect(queryButtons(/^Lighting #[234],/)).toHaveLength(3);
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
    expect(getButton('Use cable from Lighting')).toBeOnTheScreen();
  });

  test('switching to feet changes the displayed lengths', async () => {
    await openPath('/settings');
    await selectRadio('Length unit', 'Feet');
    await pressButton('Back');
    expect(getButton(/^Lighting, .*328\.1 ft/)).toBeOnTheScreen();
  });
});

test.each([
  ['/reels/unknown', 'This reel no longer exists'],
  ['/reels/unknown/edit', 'This reel no longer exists'],
  ['/reels/new', 'This needs Premium'],
  ['/templates/new', 'This needs Premium'],
  ['/import', 'This needs Premium'],
  ['/unknown', 'Page not found'],
])('a free user’s link to %s shows "%s"', async (url, message) => {
  await renderApp({ url, plan: 'free' });
  expect(screen.getByText(message)).toBeOnTheScreen();
});
