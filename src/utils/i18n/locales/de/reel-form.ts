import type { Translation } from '../../catalog';
import type { reelForm as english } from '../en/reel-form';

export const reelForm: Translation<typeof english> = {};
