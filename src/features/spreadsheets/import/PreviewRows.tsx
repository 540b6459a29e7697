import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/controls/ListRow';
import { LengthText } from '@/components/display/LengthText';
import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { SPACING } from '@/components/theme';
import type { NewReel } from '@/features/ledger/reel-writes';
import { isEstimate } from '@/features/measure/range';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';

import type { RowProblem } from '../read/row-problem';
import { formatProblem, formatRowPosition } from './problem-messages';
import type { ReelChange } from './reel-changes';

export function ProblemRow({ problem }: { problem: RowProblem }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { lengthUnit } = useLengthFormat();
  return (
    <View accessible style={styles.row}>
      <Text variant="strong" color="danger">
        {formatRowPosition(problem, t)}
      </Text>
      <Text size={16}>{formatProblem(problem, lengthUnit, { t, formatNumber })}</Text>
    </View>
  );
}

export function AdditionRow({ addition }: { addition: NewReel }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { details, measurement, isArchived } = addition;
  const subtitle = [
    details.reference,
    details.cableType !== details.name && details.cableType,
    details.color && t(`reels.colors.${details.color}`),
    details.location,
    details.note,
    isEstimate(measurement) && t('spreadsheets.preview.estimate'),
    isArchived && t('spreadsheets.fields.archived'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View accessible style={[styles.row, !isLargeText && styles.horizontal]}>
      <View style={!isLargeText && styles.texts}>
        <Text variant="strong">{details.name}</Text>
        {subtitle !== '' && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      <LengthText lengthMm={measurement.lengthMm} />
    </View>
  );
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

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  horizontal: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
