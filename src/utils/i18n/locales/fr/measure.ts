import type { Translation } from '../../catalog';
import type { measure as english } from '../en/measure';

export const measure: Translation<typeof english> = {};
