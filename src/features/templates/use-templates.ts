import type { UseQueryResult } from '@tanstack/react-query';

import type { Template } from '@/utils/database/schema/templates';
import { useDatabaseQuery } from '@/utils/database/use-database-query';

import { listTemplates } from './templates';

export function useTemplates(): UseQueryResult<Template[]> {
  return useDatabaseQuery(['templates'], listTemplates);
}
