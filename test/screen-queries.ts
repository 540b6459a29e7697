import { screen } from 'expo-router/testing-library';

type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButtons(name: Name) {
  return screen.queryAllByRole('button', { name });
}

/** Returns the accessible names of the history rows that match `name`, newest first. */
export function getHistoryLabels(name = /^(Created|Used|Corrected|Re-measured|Duplicated), /) {
  return screen
    .queryAllByLabelText(name)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

/** Expects the screen's main length, by its spoken name, for example `471.0 metres`. */
export function expectLength(spokenLength: string) {
  expect(screen.getByRole('status', { name: spokenLength })).toBeOnTheScreen();
}

export function expectAlert(name: Name) {
  expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
}
