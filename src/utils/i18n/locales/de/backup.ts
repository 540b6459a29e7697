import type { Translation } from '../../catalog';
import type { backup as english } from '../en/backup';

export const backup: Translation<typeof english> = {};
