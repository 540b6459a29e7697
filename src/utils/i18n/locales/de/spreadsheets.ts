import type { Translation } from '../../catalog';
import type { spreadsheets as english } from '../en/spreadsheets';

export const spreadsheets: Translation<typeof english> = {};
