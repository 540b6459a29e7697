import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LengthText } from '@/components/display/LengthText';
import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { useLayout } from '@/components/layout/LayoutProvider';
import { SPACING } from '@/components/theme';
import { useDayFormat } from '@/features/movements/use-day-format';
import { ReelIdentity } from '@/features/reels/ReelIdentity';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import {
  type CableTypeDifference,
  type CountedReel,
  type CountLine,
  sumLines,
} from './count-lines';
import { CountTally, DifferenceText } from './CountTally';
import { formatReelCaption } from './reel-caption';

interface ResultSummaryProps {
  lines: CountLine[];
  finishedAt: number;
  isUnchanged: boolean;
}

export function ResultSummary({ lines, finishedAt, isUnchanged }: ResultSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useDayFormat();
  const { formatLength, lengthUnit } = useLengthFormat();
  const { expectedMm, foundMm, differenceMm } = sumLines(lines, lengthUnit);
  const lengths = { expected: formatLength(expectedMm), found: formatLength(foundMm) };
  return (
    <Card>
      <CountTally
        value={lines.filter(({ status }) => status !== 'missing').length}
        total={lines.length}
        totalText={t('count.result.found', { total: lines.length })}
        differenceMm={differenceMm}
      />
      <Text variant="caption" color="muted">
        {`${formatDay(finishedAt)} · ${t('count.result.lengths', lengths)}`}
      </Text>
      {isUnchanged && <Notice tone="good" message={t('count.result.noDifferences')} />}
    </Card>
  );
}

function ResultRow({ children }: { children: ReactNode }): ReactNode {
  const { isLargeText } = useLayout();
  return (
    <View accessible style={[styles.row, !isLargeText && styles.columns]}>
      {children}
    </View>
  );
}

function RowTexts({ title, caption }: { title: string; caption: string }): ReactNode {
  const { isLargeText } = useLayout();
  return (
    <View style={!isLargeText && styles.texts}>
      <Text variant="strong">{title}</Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </View>
  );
}

export function DifferenceRow({ difference }: { difference: CableTypeDifference }): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { name, expectedMm, foundMm, differenceMm } = difference;
  const lengths = { expected: formatLength(expectedMm), found: formatLength(foundMm) };
  return (
    <ResultRow>
      <RowTexts
        title={name ?? t('reels.detail.noCableType')}
        caption={t('count.result.lengths', lengths)}
      />
      <DifferenceText differenceMm={differenceMm} />
    </ResultRow>
  );
}

interface MissingRowProps {
  line: CountLine;
  /** The location of the count. */
  location: string | null;
}

/** A reel that was not found, and what has become of it since. */
export function MissingRow({ line, location }: MissingRowProps): ReactNode {
  const { t } = useTranslation();
  const { reel, name, cableType, expectedMm } = line;

  function describeReel(current: CountedReel): string | null {
    if (current.archivedAt !== null) return t('count.result.archived');
    if (current.location === location)
      return formatReelCaption(name, [current.reference, cableType]);
    return t('count.result.moved', { location: current.location ?? t('stock.noLocation') });
  }

  return (
    <ResultRow>
      {reel ? (
        <ReelIdentity reel={reel}>{describeReel(reel)}</ReelIdentity>
      ) : (
        <RowTexts title={name} caption={t('movements.row.deletedReel')} />
      )}
      <LengthText lengthMm={expectedMm} />
    </ResultRow>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
