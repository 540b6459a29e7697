import { listUsage } from '@/features/movements/usage';
import { convertFromMm } from '@/utils/units';

import type { ExportTable } from './export-table';

export const usageTable: ExportTable = {
  kind: 'usage',
  getHeaders: ({ t, lengthUnit }) => [
    t('reels.fields.job'),
    t('spreadsheets.fields.cableType'),
    `${t('spreadsheets.headers.used')} (${lengthUnit})`,
    t('spreadsheets.headers.useCount'),
    t('spreadsheets.headers.from'),
    t('spreadsheets.headers.to'),
  ],
  async readPage(session, { t, lengthUnit, dateRange, jobId = null }) {
    const jobs = await listUsage(session, { dateRange, jobId });
    return jobs.flatMap(({ job, cableTypes }) =>
      cableTypes.map(({ cableType, usedMm, useCount }) => [
        job ?? t('movements.filters.noJob'),
        cableType,
        convertFromMm(usedMm, lengthUnit),
        useCount,
        dateRange && new Date(dateRange.from),
        dateRange && new Date(dateRange.to - 1),
      ]),
    );
  },
};
