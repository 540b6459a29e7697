import { isEstimate } from '@/features/measure/range';
import type { Report, ReportCell, ReportRow, TableBlock } from '@/features/reports/report';
import type { ReportFormat } from '@/features/reports/use-report-format';
import { sumLengthsMm } from '@/features/reservations/reservations';
import { groupByKey } from '@/utils/group-by-key';

import { type Cut, isDone, type JobPlan } from '../plan/job-plan';
import type { Order } from '../plan/order-list';
import { type CableTypeSection, getPlanStatus, type ReelStatus } from '../plan/plan-status';
import type { PlanFormat } from '../use-plan-format';

type Format = ReportFormat & PlanFormat;

function createOrderTable(orders: Order[], format: Format): TableBlock {
  const { t, formatCable, formatLength, listOrderHints } = format;
  return {
    type: 'table',
    title: t('jobs.order.title'),
    columns: [
      { label: t('reels.fields.cableType'), weight: 54 },
      { label: t('reports.job.runs'), weight: 12, isNumeric: true },
      { label: t('reports.job.longest'), weight: 17, isNumeric: true },
      { label: t('reports.job.missing'), weight: 17, isNumeric: true },
    ],
    rows: orders.map((order) => ({
      cells: [
        { text: formatCable(order), detail: listOrderHints(order).join('\n') },
        String(order.cutCount),
        formatLength(order.longestMm),
        formatLength(order.missingMm),
      ],
    })),
  };
}

function createReelCell({ reel, change, remnantMm }: ReelStatus, format: Format): ReportCell {
  const { t, formatLength } = format;
  if (!reel) return t('jobs.reel.deleted');
  const details = [
    reel.reference !== reel.name && reel.reference,
    reel.color && t(`reels.colors.${reel.color}`),
    reel.location,
    isEstimate(reel) && t('reports.job.estimatedReel'),
    change === 'short'
      ? t('jobs.reel.shortfall', { length: formatLength(-(remnantMm ?? 0)) })
      : change && t(`jobs.reel.changes.${change}`),
  ];
  return { text: `${reel.number} · ${reel.name}`, detail: details.filter(Boolean).join(' · ') };
}

function createCutRow(cut: Cut, reelCell: ReportCell, format: Format): ReportRow {
  const { t, formatLength, formatPiece, formatRoute, formatRunLabel } = format;
  const { run, flaw } = cut;
  const labelParts = [
    formatRunLabel(run),
    formatPiece(cut),
    run.color && t(`reels.colors.${run.color}`),
  ];
  const flawText = flaw && t(`jobs.cut.${flaw}`, { length: formatLength(run.lengthMm) });
  const runCell = {
    text: labelParts.filter(Boolean).join(' · '),
    detail: [formatRoute(run), flawText].filter(Boolean).join('\n'),
  };
  return { cells: [{ isChecked: isDone(cut) }, runCell, reelCell, formatLength(cut.lengthMm)] };
}

/** `cuts` are all those of the section, with or without a reel. */
function createCutTable(section: CableTypeSection, cuts: Cut[], format: Format): TableBlock {
  const { t, formatLength } = format;
  const placedRows = section.reels.flatMap((status) => {
    const reelCell = createReelCell(status, format);
    return status.cuts.map((cut) => createCutRow(cut, reelCell, format));
  });
  const otherRows = cuts
    .filter(({ reelId }) => reelId === null)
    .map((cut) => createCutRow(cut, cut.isPlanned ? t('jobs.order.title') : null, format));
  const totalCells = [null, t('reports.total'), null, formatLength(sumLengthsMm(cuts))];
  return {
    type: 'table',
    title: section.cableType ?? t('reels.detail.noCableType'),
    columns: [
      { label: '', weight: 4 },
      { label: t('reports.job.run'), weight: 42 },
      { label: t('spreadsheets.headers.reel'), weight: 39 },
      { label: t('jobs.run.length'), weight: 15, isNumeric: true },
    ],
    rows: [...placedRows, ...otherRows, { cells: totalCells, style: 'total' }],
  };
}

/** What to order, then the cuts of each cable type in the order of the checklist. */
export function buildCutListReport(plan: JobPlan, format: Format): Report {
  const { t, formatSlack } = format;
  const { job, cuts } = plan;
  const { sections, orders } = getPlanStatus(plan);
  const cutsByTypeId = groupByKey(cuts, ({ run }) => run.cableTypeId);
  const details = [
    t('jobs.progress', { done: cuts.filter(isDone).length, count: cuts.length }),
    formatSlack(job),
    job.location && t('jobs.location.value', { location: job.location }),
  ];
  return {
    kind: 'cutList',
    subject: job.name,
    blocks: [
      { type: 'title', text: job.name, detail: details.filter(Boolean).join(' · ') },
      createOrderTable(orders, format),
      ...sections.map((section) =>
        createCutTable(section, cutsByTypeId.get(section.cableTypeId) ?? [], format),
      ),
    ],
  };
}
