import { defineDeviceState } from '@/utils/database/device-state';

/** A backup, in `FileService.snapshots`, of the data that the last restore replaced. */
export interface Snapshot {
  fileName: string;
  createdAt: number;
}

/** Written in the restore's transaction, so a file that it does not name is stale. */
export const currentSnapshot = defineDeviceState<Snapshot>('restoreSnapshot');
