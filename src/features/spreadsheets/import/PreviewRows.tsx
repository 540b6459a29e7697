import type { ReactNode } from 'react';

import { ListRow } from '@/components/controls/ListRow';
import { PreviewRow, SkippedRow } from '@/components/import/preview-rows';
import type { NewReel } from '@/features/ledger/reel-writes';
import { isEstimate } from '@/features/measure/range';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';
import { formatRowPosition } from '@/utils/spreadsheet/messages';

import type { RowProblem } from '../read/row-problem';
import { formatProblem } from './problem-messages';
import type { ReelChange } from './reel-changes';

export function ProblemRow({ problem }: { problem: RowProblem }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { lengthUnit } = useLengthFormat();
  const reason = formatProblem(problem, lengthUnit, { t, formatNumber });
  return <SkippedRow title={formatRowPosition(problem, t)} reason={reason} />;
}

export function AdditionRow({ addition }: { addition: NewReel }): ReactNode {
  const { t } = useTranslation();
  const { details, measurement, isArchived } = addition;
  const texts = [
    details.reference,
    details.cableType !== details.name && details.cableType,
    details.color && t(`reels.colors.${details.color}`),
    details.location,
    details.note,
    isEstimate(measurement) && t('spreadsheets.preview.estimate'),
    isArchived && t('spreadsheets.fields.archived'),
  ];
  return <PreviewRow title={details.name} details={texts} lengthMm={measurement.lengthMm} />;
}

function useChangeDescription({ field, row, reel }: ReelChange): string {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  if (field === 'length') {
    return t('spreadsheets.preview.lengthDifference', {
      saved: formatLength(reel.currentLengthMm),
      imported: formatLength(row.measurement?.lengthMm ?? 0),
    });
  }
  const [saved, imported] = [{ ...reel, isArchived: reel.archivedAt !== null }, row].map((item) => {
    if (field === 'archived') return t(`spreadsheets.${item.isArchived ? 'yes' : 'no'}`);
    return field === 'color' ? item.color && t(`reels.colors.${item.color}`) : item[field];
  });
  return t(`spreadsheets.preview.${saved ? 'valueChanged' : 'valueSet'}`, {
    field: t(`spreadsheets.fields.${field}`),
    saved: saved ?? '',
    imported: imported ?? '',
  });
}

interface ChangeRowProps {
  change: ReelChange;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function ChangeRow({ change, isSelected, onChange }: ChangeRowProps): ReactNode {
  const { t } = useTranslation();
  const description = useChangeDescription(change);
  const { name, number, reference, location, archivedAt } = change.reel;
  const numberLabel = t('spreadsheets.preview.reelNumber', { number });
  const archivedLabel = archivedAt !== null && t('spreadsheets.fields.archived');
  return (
    <ListRow
      role="checkbox"
      title={[name, numberLabel, reference, location, archivedLabel].filter(Boolean).join(' · ')}
      subtitle={description}
      isChecked={isSelected}
      onPress={() => onChange(!isSelected)}
    />
  );
}
