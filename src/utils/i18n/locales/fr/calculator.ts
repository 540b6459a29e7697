import type { Translation } from '../../catalog';
import type { calculator as english } from '../en/calculator';

export const calculator: Translation<typeof english> = {};
