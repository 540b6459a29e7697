import type { Translation } from '../../catalog';
import type { cutPlan as english } from '../en/cut-plan';

export const cutPlan: Translation<typeof english> = {};
