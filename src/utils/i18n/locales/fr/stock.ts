import type { Translation } from '../../catalog';
import type { stock as english } from '../en/stock';

export const stock: Translation<typeof english> = {};
