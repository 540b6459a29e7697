import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { lastBackupTime } from './last-backup';
import { currentSnapshot } from './restore-snapshot';

/** Returns the text that dates the last backup or, without one, the last restore. Null while loading. */
export function useBackupStatus(): string | null {
  const { t } = useTranslation();
  const { formatDateTime } = useLocale();
  const { data } = useDatabaseQuery(['backupStatus'], (session) =>
    Promise.all([lastBackupTime.read(session), currentSnapshot.read(session)]),
  );
  if (!data) return null;
  const [backupTime, snapshot] = data;
  if (backupTime !== null) return t('backup.backUp.last', { date: formatDateTime(backupTime) });
  if (snapshot === null) return t('backup.backUp.never');
  return t('backup.backUp.lastRestore', { date: formatDateTime(snapshot.createdAt) });
}
