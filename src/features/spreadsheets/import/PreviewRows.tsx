import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/controls/ListRow';
import { LengthText } from '@/components/display/LengthText';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { useLayout } from '@/components/layout/LayoutProvider';
import { SPACING } from '@/components/theme';
import { isEstimate } from '@/features/measure/range';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';

import { DETAIL_FIELDS } from '../read/columns';
import type { RowProblem } from '../read/row-problem';
import { formatRowProblem } from './error-messages';
import type { Addition, DetailUpdate, LengthDifference } from './plan-import';

export function ProblemRow({ problem }: { problem: RowProblem }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { lengthUnit } = useLengthFormat();
  return (
    <Card accessible style={styles.card}>
      <Text variant="strong" color="danger">
        {t('spreadsheets.preview.line', { line: problem.line })}
      </Text>
      <Text size={16}>{formatRowProblem(problem, lengthUnit, { t, formatNumber })}</Text>
    </Card>
  );
}

export function AdditionRow({ addition }: { addition: Addition }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { details, measurement, isArchived } = addition;
  const subtitle = [
    details.reference,
    details.cableType,
    details.location,
    isEstimate(measurement) && t('spreadsheets.preview.estimate'),
    isArchived && t('spreadsheets.fields.archived'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card accessible style={[styles.card, !isLargeText && styles.horizontal]}>
      <View style={!isLargeText && styles.texts}>
        <Text variant="strong">{details.name}</Text>
        {subtitle !== '' && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      <LengthText lengthMm={measurement.lengthMm} />
    </Card>
  );
}

export function DetailUpdateRow({ update }: { update: DetailUpdate }): ReactNode {
  const { t } = useTranslation();
  const { reel, details } = update;
  return (
    <Card accessible style={styles.card}>
      <Text variant="strong">{reel.name}</Text>
      {DETAIL_FIELDS.filter((field) => field in details).map((field) => (
        <Text key={field} variant="caption" color="muted">
          {t(`spreadsheets.preview.${reel[field] === null ? 'valueSet' : 'valueChanged'}`, {
            field: t(`spreadsheets.fields.${field}`),
            saved: reel[field] ?? '',
            imported: details[field] ?? '',
          })}
        </Text>
      ))}
    </Card>
  );
}

interface LengthDifferenceRowProps {
  difference: LengthDifference;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function LengthDifferenceRow({
  difference: { reel, measurement },
  isSelected,
  onChange,
}: LengthDifferenceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const archivedLabel = reel.archivedAt !== null && t('spreadsheets.fields.archived');
  return (
    <ListRow
      role="checkbox"
      title={[reel.name, reel.reference, archivedLabel].filter(Boolean).join(' · ')}
      subtitle={t('spreadsheets.preview.lengthDifference', {
        saved: formatLength(reel.currentLengthMm),
        imported: formatLength(measurement.lengthMm),
      })}
      isChecked={isSelected}
      onPress={() => onChange(!isSelected)}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.md },
  horizontal: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
