import type { Translation } from '../../catalog';
import type { templates as english } from '../en/templates';

export const templates: Translation<typeof english> = {};
