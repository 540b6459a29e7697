import { useState } from 'react';

import { playSavedHaptic } from '@/components/controls/haptics';
import { useDatabase } from '@/utils/database/DatabaseProvider';
import type { ShareDestination } from '@/utils/files/file-service';
import { useFileService } from '@/utils/files/file-service-context';

import { type Backup, openBackup } from './format/open-backup';
import { validateBackup } from './format/validate-backup';
import { restoreBackup } from './restore-backup';
import { shareBackup } from './share-backup';
import type { Snapshot } from './snapshot';
import { type OperationState, useOperation } from './use-operation';

/** A restore that awaits the user's confirmation. */
export interface PendingRestore {
  kind: 'restore' | 'takeBack';
  backup: Backup;
}

export interface BackupActions {
  state: OperationState | null;
  pendingRestore: PendingRestore | null;
  startBackup: (destination: ShareDestination) => Promise<void>;
  previewPickedFile: () => Promise<void>;
  previewSnapshot: (snapshot: Snapshot) => Promise<void>;
  closePreview: () => void;
  startRestore: (restore: PendingRestore) => Promise<void>;
}

export function useBackupActions(): BackupActions {
  const database = useDatabase();
  const files = useFileService();
  const { state, runOperation } = useOperation();
  const [pendingRestore, setPendingRestore] = useState<PendingRestore | null>(null);

  return {
    state,
    pendingRestore,
    startBackup: (destination) =>
      runOperation('backUp', 'writing', async (onProgress, onOutcome) => {
        onProgress(0);
        await shareBackup(database, files, onProgress, {
          destination,
          onSent(missingPhotoCount) {
            playSavedHaptic();
            onOutcome({ status: 'backedUp', missingPhotoCount });
          },
        });
      }),
    previewPickedFile: () =>
      runOperation('restore', 'checking', async (onProgress) => {
        const file = await files.pickFile(() => onProgress(0));
        if (!file) return;
        const backup = await openBackup(file);
        await validateBackup(backup, onProgress);
        setPendingRestore({ kind: 'restore', backup });
      }),
    // A snapshot's rows are not validated: whatever was on this device can always return to it.
    previewSnapshot: ({ fileName }) =>
      runOperation('takeBack', 'checking', async () => {
        const backup = await openBackup(await files.snapshots.open(fileName));
        setPendingRestore({ kind: 'takeBack', backup });
      }),
    closePreview: () => setPendingRestore(null),
    startRestore: ({ kind, backup }) =>
      runOperation(kind, 'restoring', async (onProgress, onOutcome) => {
        onProgress(0);
        await restoreBackup(database, files, backup, onProgress);
        playSavedHaptic();
        onOutcome({ status: 'restored' });
      }),
  };
}
