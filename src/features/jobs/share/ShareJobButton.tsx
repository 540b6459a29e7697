import type { ReactNode } from 'react';

import { usageTable } from '@/features/reports/csv/usage-table';
import { useExport } from '@/features/reports/csv/use-export';
import { ShareButton, type ShareOption } from '@/features/reports/ShareButton';
import { useReportFormat } from '@/features/reports/use-report-format';
import { useShareReport } from '@/features/reports/use-share-report';

import { buildUsageReport, type UsageScope } from './usage-report';
import { useShareCutList } from './use-share-cut-list';

export function ShareJobButton({
  hasRuns,
  ...scope
}: UsageScope & { hasRuns: boolean }): ReactNode {
  const format = useReportFormat();
  const shareCutList = useShareCutList(scope.jobId);
  const shareReport = useShareReport();
  const { startExport } = useExport(scope);
  const { t } = format;

  const usageOption: ShareOption = {
    icon: 'file-text',
    title: t('reports.kinds.usage.title'),
    subtitle: t('reports.job.usageHint'),
    onShare: () =>
      shareReport((database) =>
        database.read((session) => buildUsageReport(session, scope, format)),
      ),
  };
  const cutListOption: ShareOption = {
    icon: 'list-checks',
    title: t('reports.kinds.cutList.title'),
    subtitle: t('reports.job.cutListHint'),
    onShare: shareCutList,
  };
  const csvOption: ShareOption = {
    icon: 'file-spreadsheet',
    title: t('reports.job.csv'),
    subtitle: t('reports.job.csvHint'),
    onShare: () => startExport(usageTable, 'shareSheet'),
  };
  const options = hasRuns ? [usageOption, cutListOption, csvOption] : [usageOption, csvOption];
  return <ShareButton options={options} />;
}
