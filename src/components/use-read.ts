import { useCallback } from 'react';

import type { Session } from '@/utils/database/database';
import { useDatabase } from '@/utils/database/DatabaseProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { preventTapRepeat } from './controls/double-tap';
import { useToast } from './overlays/Toast';

/** Returns a function that runs one query for a user's action. A failure shows the error toast. */
export function useRead(): <Result>(
  query: (session: Session) => Promise<Result>,
) => Promise<Result | undefined> {
  const { t } = useTranslation();
  const database = useDatabase();
  const showToast = useToast();
  return useCallback(
    async (query) => {
      // The control looks unchanged during the query, but its action has started.
      preventTapRepeat();
      try {
        return await database.read(query);
      } catch (error) {
        console.warn('Read failed', error);
        showToast({ message: t('common.loadFailed'), isError: true });
        return undefined;
      }
    },
    [database, showToast, t],
  );
}
