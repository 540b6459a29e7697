import { useState } from 'react';

import { playSavedHaptic } from '@/components/controls/haptics';
import type { Snapshot } from '@/features/settings/restore-snapshot';
import { useDatabase } from '@/utils/database/DatabaseProvider';
import { useScratchDatabase } from '@/utils/database/scratch-database';
import type { ShareDestination } from '@/utils/files/file-service';
import { useFileService } from '@/utils/files/file-service-context';

import { removeScratchDatabase } from './cleanup';
import { restoreBackup } from './restore-backup';
import { shareBackup } from './share-backup';
import { stageBackup, type StagedBackup } from './stage-backup';
import { type OperationState, useOperation } from './use-operation';

/** A restore that awaits the user's confirmation. */
export interface PendingRestore {
  kind: 'restore' | 'takeBack';
  backup: StagedBackup;
}

export interface BackupActions {
  state: OperationState | null;
  pendingRestore: PendingRestore | null;
  startBackup: (destination: ShareDestination) => Promise<void>;
  previewPickedFile: () => Promise<void>;
  previewSnapshot: (snapshot: Snapshot) => Promise<void>;
  closePreview: (isConfirmed: boolean) => void;
  startRestore: (restore: PendingRestore) => Promise<void>;
}

export function useBackupActions(): BackupActions {
  const database = useDatabase();
  const files = useFileService();
  const scratchDatabase = useScratchDatabase();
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
        const backup = await stageBackup(scratchDatabase, file, {
          validatesRows: true,
          onProgress,
        });
        setPendingRestore({ kind: 'restore', backup });
      }),
    previewSnapshot: ({ fileName }) =>
      runOperation('takeBack', 'checking', async (onProgress) => {
        onProgress(0);
        const file = await files.snapshots.open(fileName);
        const backup = await stageBackup(scratchDatabase, file, {
          validatesRows: false,
          onProgress,
        });
        setPendingRestore({ kind: 'takeBack', backup });
      }),
    closePreview(isConfirmed) {
      setPendingRestore(null);
      if (!isConfirmed) void removeScratchDatabase(scratchDatabase);
    },
    startRestore: ({ kind, backup }) =>
      runOperation(kind, 'restoring', async (onProgress, onOutcome) => {
        onProgress(0);
        await restoreBackup(database, files, backup, onProgress).finally(() =>
          removeScratchDatabase(scratchDatabase),
        );
        playSavedHaptic();
        onOutcome({ status: 'restored' });
      }),
  };
}
