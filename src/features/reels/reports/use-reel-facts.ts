import { getLengthRange, isEstimate } from '@/features/measure/range';
import { usePropertiesFormat } from '@/features/measure/use-properties-format';
import { useRangeFormat } from '@/features/measure/use-range-format';
import type { ReportFact, ReportFigure } from '@/features/reports/report';
import { useReportFormat } from '@/features/reports/use-report-format';
import type { InnerMark, Reel } from '@/utils/database/schema/reels';

interface ReelFacts {
  listFigures: (reel: Reel) => ReportFigure[];
  listFacts: (reel: Reel) => ReportFact[];
}

/** The top of a reel's report: its length, and what that length rests on. */
export function useReelFacts(): ReelFacts {
  const { t, formatFullDate, formatInput, formatLength, lengthUnit } = useReportFormat();
  const formatRange = useRangeFormat();
  const formatProperties = usePropertiesFormat(lengthUnit === 'ft' ? 'in' : 'mm');

  function listFigures(reel: Reel): ReportFigure[] {
    const { currentLengthMm, fullLengthMm, measuredAt, method } = reel;
    const hasRange = isEstimate(reel) && currentLengthMm > 0;
    return [
      {
        label: t(isEstimate(reel) ? 'reports.reel.estimateLeft' : 'reports.reel.left'),
        value: formatLength(currentLengthMm),
        detail: hasRange
          ? formatRange(getLengthRange(currentLengthMm, reel))
          : t('reports.reel.ofFull', { length: formatLength(fullLengthMm) }),
      },
      {
        label: t(isEstimate(reel) ? 'reports.reel.estimatedOn' : 'reports.reel.setOn'),
        value: formatFullDate(measuredAt),
        detail: `${t(`movements.methods.${method}`)} · ${formatLength(reel.measuredLengthMm)}`,
      },
    ];
  }

  function formatMark(mark: InnerMark | null): string | null {
    return mark && `${formatInput(mark.value)}\u00a0${mark.unit}`;
  }

  function listFacts(reel: Reel): ReportFact[] {
    const { color, archivedAt } = reel;
    return [
      { label: t('reels.fields.number'), value: String(reel.number) },
      { label: t('reels.fields.cableType'), value: reel.cableType },
      { label: t('reels.fields.color'), value: color && t(`reels.colors.${color}`) },
      { label: t('reels.fields.reference'), value: reel.reference },
      { label: t('reels.fields.location'), value: reel.location },
      { label: t('spreadsheets.fields.outerMark'), value: formatMark(reel.jacketMark) },
      { label: t('spreadsheets.fields.innerMark'), value: formatMark(reel.innerMark) },
      { label: t('reports.reel.dimensions'), value: formatProperties(reel) },
      { label: t('reels.fields.note'), value: reel.note },
      {
        label: t('spreadsheets.fields.archived'),
        value: archivedAt === null ? null : formatFullDate(archivedAt),
      },
    ];
  }

  return { listFigures, listFacts };
}
