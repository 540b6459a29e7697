import type { Translation } from '../../catalog';
import type { legal as english } from '../en/legal';

export const legal: Translation<typeof english> = {};
