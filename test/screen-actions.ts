import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import { tapElement } from './taps';

type Name = string | RegExp;

const DOUBLE_TAP_INTERVAL_MS = 120;
/** React renders when `act` ends, so each step lets one more timer or query start the next. */
const PAUSE_STEPS_MS = [0, 0, 0, 200, 50, 0, 0, 750, 0];

/** Advances the fake clock by 1 s, the pause between two deliberate actions of a user. */
export async function waitForIdle() {
  for (const stepMs of PAUSE_STEPS_MS) await act(() => jest.advanceTimersByTimeAsync(stepMs));
}

/** Returns the queries of the topmost sheet or dialog, or of the screen when none is open. */
export function getTopWindow() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return modal ? within(modal) : screen;
}

export function findControl(role: string, name: Name) {
  return waitFor(() => getTopWindow().getByRole(role, { name }));
}

export async function pressControl(role: string, name: Name) {
  fireEvent.press(await findControl(role, name));
  await waitForIdle();
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function pressTab(name: Name) {
  return pressControl('tab', name);
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) await pressButton(name);
}

/** Flushes the state updates that follow the handler's first `await`, and advances no timer. */
export async function pressAsyncButton(name: Name) {
  const button = await findControl('button', name);
  await act(async () => fireEvent.press(button));
}

export async function doubleTapButton(name: Name) {
  const button = await findControl('button', name);
  tapElement(button);
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
  tapElement(button, DOUBLE_TAP_INTERVAL_MS);
  await waitForIdle();
}

export async function selectRadio(groupName: Name, name: Name) {
  const radio = await waitFor(() =>
    within(getTopWindow().getByLabelText(groupName)).getByRole('radio', { name }),
  );
  fireEvent.press(radio);
  await waitForIdle();
}

export function getField(label: Name) {
  const fields = getTopWindow()
    .queryAllByLabelText(label)
    .filter(({ type }) => type === 'TextInput');
  if (fields.length !== 1) throw new Error(`Found ${fields.length} fields with label ${label}`);
  return fields[0];
}

export async function focusField(label: Name) {
  fireEvent(await waitFor(() => getField(label)), 'focus');
  await waitForIdle();
}

/** Replaces each field's text, without focusing the field. */
export async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await waitFor(() => getField(label)), value);
  }
  await waitForIdle();
}

/** Types on the app's own keypad. */
export async function pressKeys(keys: string) {
  for (const key of keys) await pressButton(key);
}

export async function openPath(path: string) {
  act(() => router.push(path));
  await waitForIdle();
}

/** Opens a sheet with the button `buttonName`, fills it in and confirms it. */
export async function submitSheet(buttonName: Name, valuesByLabel: Record<string, string>) {
  await pressButton(buttonName);
  await fillFields(valuesByLabel);
  await pressButton('Confirm');
}

/** A filter is a chip named, for example, "Job: All jobs". */
export async function setFilter(filterName: string, optionName: Name) {
  await pressButton(new RegExp(`^${filterName}: `));
  await pressControl('radio', optionName);
}

/** Types a job in the job picker of the open sheet. */
export async function enterJob(job: string) {
  await pressButton(/^Job: /);
  await fillFields({ Job: job });
  await pressButton('Done');
}
