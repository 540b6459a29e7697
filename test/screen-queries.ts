import { screen } from 'expo-router/testing-library';

type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButtons(name: Name) {
  return screen.queryAllByRole('button', { name });
}

/** A list recycles its cells, so their order in the tree is not their order on screen. */
export function getListIndex(element) {
  return element.props.index ?? getListIndex(element.parent);
}

/** Returns the accessible names of the history rows that match `name`, newest first. */
export function getHistoryLabels(name = /^(Created|Used|Corrected|Re-measured|Duplicated), /) {
  return screen
    .queryAllByLabelText(name)
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

/** Expects the screen's main length, by its spoken name, for example `471.0 metres`. */
export function expectLength(spokenLength: string) {
  expect(screen.getByRole('status', { name: spokenLength })).toBeOnTheScreen();
}

/** Expects the range bar, by the end of its spoken name, for example `374 to 509 m`. */
export function expectRange(rangeText: string) {
  expect(screen.getByRole('img', { name: `Estimate, likely ${rangeText}` })).toBeOnTheScreen();
}

export function expectAlert(name: Name) {
  expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
}
