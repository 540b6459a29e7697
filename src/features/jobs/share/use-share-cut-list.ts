import { useReportFormat } from '@/features/reports/use-report-format';
import { useShareReport } from '@/features/reports/use-share-report';

import { getJobPlan } from '../plan/plan-queries';
import { usePlanFormat } from '../use-plan-format';
import { buildCutListReport } from './cut-list-report';

export function useShareCutList(jobId: number): () => Promise<void> {
  const format = { ...useReportFormat(), ...usePlanFormat() };
  const shareReport = useShareReport();
  return () =>
    shareReport(async (database) => {
      const plan = await database.read((session) => getJobPlan(session, jobId));
      return buildCutListReport(plan, format);
    });
}
