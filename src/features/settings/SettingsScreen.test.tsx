import { renderApp } from '@test/render-app';
import { act, screen } from 'expo-router/testing-library';

import { lastBackupTime } from './last-backup';

test('the Backup row shows the time of the last backup', async () => {
  const { database } = await renderApp({ url: '/settings' });
  expect(await screen.findByText('No backup yet')).toBeVisible();

  const backupTime = Date.parse('2020-03-04T14:30:00');
  await act(() => database.write((transaction) => lastBackupTime.write(transaction, backupTime)));

  expect(await screen.findByText(/^Last backup: .*Mar.*2020/)).toBeVisible();
});
