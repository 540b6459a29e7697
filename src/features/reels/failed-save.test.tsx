import { screen, waitFor } from 'expo-router/testing-library';

import { createTestDatabase, dumpDatabase } from '@test/database';
import { insertReelA } from '@test/reels';
import { renderApp } from '@test/render-app';
import { fillFields, pressButton } from '@test/screen-actions';

const DRUM_FIELDS = { 'Core diameter': '401', Width: '501', 'Cable diameter': '21' };

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

describe.each([
  { title: 'a use', opener: 'I used cable', fields: { 'Length used': '71' } },
  { title: 'a correction', opener: 'Correct length', fields: { 'Real length': '450' } },
  { title: 'a re-measure', opener: 'Re-measure', fields: { 'Outer diameter': '600' } },
  { title: 'an edit', opener: 'Edit', fields: { Name: 'Renamed' }, submit: 'Save' },
  {
    title: 'a new reel',
    url: '/reels/new',
    fields: { Name: 'New', 'Outer diameter': '801', ...DRUM_FIELDS },
    submit: 'Save',
  },
  {
    title: 'a new template',
    url: '/templates/new',
    fields: { Name: 'New', ...DRUM_FIELDS },
    submit: 'Save',
  },
])('when the write of $title fails', ({ url, opener, fields, submit = 'Confirm' }) => {
  test('the toast shows, the input stays, and a second try saves it', async () => {
    const database = await createTestDatabase();
    const reel = await insertReelA(database);
    await renderApp({ database, url: url ?? `/reels/${reel.id}` });
    if (opener) await pressButton(opener);
    await fillFields(fields);
    const initialTables = await dumpDatabase(database);

    database.connection.failAfter(2);
    await pressButton(submit);
    expect(await screen.findByText('Could not save, try again')).toBeTruthy();
    expect(await dumpDatabase(database)).toEqual(initialTables);
    for (const [label, value] of Object.entries(fields))
      expect(screen.getByLabelText(label)).toHaveDisplayValue(value);

    await pressButton(submit);
    await waitFor(async () => expect(await dumpDatabase(database)).not.toEqual(initialTables));
  });
});
