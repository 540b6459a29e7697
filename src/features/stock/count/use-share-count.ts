import { useReportFormat } from '@/features/reports/use-report-format';
import { useShareReport } from '@/features/reports/use-share-report';

import { buildCountReport, type CountResult } from './count-report';

export function useShareCount(): (count: CountResult) => Promise<void> {
  const format = useReportFormat();
  const shareReport = useShareReport();
  return (count) => shareReport(() => buildCountReport(count, format));
}
