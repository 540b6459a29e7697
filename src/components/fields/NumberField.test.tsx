import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '@test/render-app';

function pressKey(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

test('a key appends although Android reports the replaced text as selected', async () => {
  await renderApp({ url: '/settings' });
  const field = screen.getByLabelText('Default fill coefficient');
  fireEvent(field, 'focus');

  await pressKey('1');
  fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 0, end: 1 } } });
  await pressKey('2');

  expect(field).toHaveDisplayValue('12');
});
