import type { Translation } from '../../catalog';
import type { movements as english } from '../en/movements';

export const movements: Translation<typeof english> = {};
