import type { Page } from '@playwright/test';

import {
  confirmSheet,
  expect,
  fillFields,
  getButton,
  openApp,
  pressButton,
  selectRadio,
} from './app';

export const REEL_A_FIELDS = {
  'Core diameter': '400',
  'Outer diameter': '800',
  Width: '500',
  'Cable diameter': '20',
};

/** Expects the screen's main length, by its spoken name, for example `471.0 metres`. */
export async function expectLength(page: Page, spokenLength: string) {
  await expect(page.getByRole('status', { name: spokenLength, exact: true })).toBeVisible();
}

export async function expectAlert(page: Page, text: string | RegExp) {
  await expect(page.getByRole('alert').filter({ hasText: text })).toBeVisible();
}

/** Locates the rows of a reel's history, newest first. */
export function getHistoryRows(
  page: Page,
  name = /^(Created|Used|Corrected|Re-measured|Duplicated), /,
) {
  return page.getByRole('group', { name }).or(page.getByRole('button', { name }));
}

export async function saveReelForm(page: Page) {
  await pressButton(page, 'Save');
  await expect(getButton(page, 'I used cable')).toBeVisible();
}

/** Creates the 471 m reel and ends on its detail screen. */
export async function createReelA(page: Page) {
  await openApp(page, '/reels/new?plan=premium');
  await fillFields(page, { Name: 'Reel A', ...REEL_A_FIELDS });
  await saveReelForm(page);
}

/** Opens a sheet from the detail screen, fills it in and confirms it. */
export async function submitSheet(
  page: Page,
  buttonName: string,
  valuesByName: Record<string, string>,
) {
  await pressButton(page, buttonName);
  await fillFields(page, valuesByName);
  await confirmSheet(page);
}

export async function recordUse(page: Page, length: string) {
  await submitSheet(page, 'I used cable', { 'Length used': length });
}

export async function choosePhoto(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photo');
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(getButton(page, 'Remove photo')).toBeVisible();
}

export async function switchToFeet(page: Page) {
  await openApp(page, '/settings');
  await selectRadio(page, 'Length unit', 'Feet');
  await expect(page.getByRole('radio', { name: 'Feet' })).toBeChecked();
}
