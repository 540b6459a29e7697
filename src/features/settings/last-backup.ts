import { defineDeviceState } from '@/utils/database/device-state';

/** The time of the last backup, in milliseconds since the Unix epoch. */
export const lastBackupTime = defineDeviceState<number>('lastBackupTime');
