import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { CardSegment } from '@/components/layout/CardSegment';
import { useLayout } from '@/components/layout/LayoutProvider';
import { memoizeRow } from '@/components/layout/memoize-row';
import { SPACING } from '@/components/theme';
import type { NamedMovement } from '@/features/ledger/corrections';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useDayFormat } from '../use-day-format';
import { type MovementTexts, useMovementFormat } from './use-movement-texts';

const TYPE_ICONS = {
  created: 'plus',
  used: 'scissors',
  corrected: 'check-check',
  remeasured: 'ruler',
  duplicated: 'copy',
  moved: 'truck',
  counted: 'clipboard-check',
  missing: 'map-pin-off',
  archived: 'archive',
  unarchived: 'archive-restore',
} as const;

interface RowContentProps extends MovementTexts {
  movement: NamedMovement;
  /** Follows the type in the title. */
  subject: string | null;
}

function RowContent({
  movement,
  subject,
  typeName,
  detailLines,
  change,
  result,
}: RowContentProps): ReactNode {
  const { isLargeText } = useLayout();
  const isRemoved = movement.removedAt !== null;
  const color = isRemoved ? 'muted' : 'text';
  return (
    <>
      {!isLargeText && <Icon icon={TYPE_ICONS[movement.type]} color={color} />}
      <View style={!isLargeText && styles.description}>
        <Text variant="strong" color={color} style={isRemoved && styles.removed}>
          {subject ? `${typeName} · ${subject}` : typeName}
        </Text>
        {detailLines.length > 0 && (
          <Text variant="caption" color="muted">
            {detailLines.join('\n')}
          </Text>
        )}
      </View>
      {result !== null && (
        <View style={!isLargeText && styles.lengths}>
          <Text variant="number" size={22} color={color} style={isRemoved && styles.removed}>
            {change}
          </Text>
          <Text
            variant={isRemoved ? 'captionStrong' : 'caption'}
            color={isRemoved ? 'text' : 'muted'}
          >
            {result}
          </Text>
        </View>
      )}
    </>
  );
}

/** A movement as in its row, for a sheet. */
export function MovementSummary({ movement }: { movement: NamedMovement }): ReactNode {
  const { isLargeText } = useLayout();
  const texts = useMovementFormat()(movement);
  return (
    <View accessible style={!isLargeText && styles.columns}>
      <RowContent movement={movement} subject={movement.job} {...texts} />
    </View>
  );
}

/** Where a row sits in the one card that all the rows of a list form. */
export interface RowPlacement {
  isFirst: boolean;
  isLast: boolean;
  startsDay: boolean;
}

export function getRowPlacement(movements: readonly NamedMovement[], index: number): RowPlacement {
  const [previous, movement] = [movements[index - 1], movements[index]];
  return {
    isFirst: index === 0,
    isLast: index === movements.length - 1,
    startsDay: !previous || !movement || !isSameDay(previous.occurredAt, movement.occurredAt),
  };
}

interface MovementRowProps extends RowPlacement {
  movement: NamedMovement;
  /** For a list that mixes reels. */
  reelLabel?: string;
  onPress: (movement: NamedMovement) => unknown;
}

export const MovementRow = memoizeRow(function MovementRow({
  movement,
  reelLabel,
  isFirst,
  isLast,
  startsDay,
  onPress,
}: MovementRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const day = useDayFormat().formatDay(movement.occurredAt);
  const texts = useMovementFormat()(movement);
  const { job, reelNumber: number } = movement;
  const subject = reelLabel ?? job;
  const logLine =
    reelLabel && [number && t('reels.number', { number }), job].filter(Boolean).join(' · ');
  const detailLines = logLine ? [logLine, ...texts.detailLines] : texts.detailLines;
  const labelParts = [texts.typeName, subject, ...detailLines, texts.change, texts.result, day];

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {startsDay && (
        <Text variant="captionStrong" color="muted" style={styles.day}>
          {day}
        </Text>
      )}
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress(movement)}
        style={[styles.row, !isLargeText && styles.columns]}
      >
        <RowContent {...texts} movement={movement} subject={subject} detailLines={detailLines} />
      </Touchable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  day: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  columns: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.md },
  description: { flex: 1 },
  lengths: { alignItems: 'flex-end' },
  removed: { textDecorationLine: 'line-through' },
});
