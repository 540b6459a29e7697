import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Scissors from 'lucide-react-native/icons/scissors';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { createThemedStyles, RADIUS, SPACING } from '@/components/theme';
import type { NamedMovement } from '@/features/ledger/corrections';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';

const TYPE_ICONS = {
  created: Plus,
  used: Scissors,
  corrected: CheckCheck,
  remeasured: Ruler,
  duplicated: Copy,
};

/** Returns the lines under a row's title: time and job, method, clamped amount and note. */
function useDetailLines(movement: NamedMovement): string[] {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useLocale();
  const { formatLength } = useLengthFormat();
  const { createdAt, job, type, method, enteredMm, deltaMm, note } = movement;

  function formatCreationTime(): string {
    if (isToday(createdAt)) return t('movements.row.today', { time: formatTime(createdAt) });
    if (isYesterday(createdAt))
      return t('movements.row.yesterday', { time: formatTime(createdAt) });
    return formatDateTime(createdAt);
  }

  const lines = [job ? `${formatCreationTime()} · ${job}` : formatCreationTime()];
  if (method) lines.push(t(`movements.methods.${method}`));
  else if (type === 'remeasured') lines.push(t('movements.row.dimensionsEdited'));
  if (enteredMm !== null && formatLength(enteredMm) !== formatLength(-deltaMm)) {
    lines.push(t('movements.row.entered', { length: formatLength(enteredMm) }));
  }
  if (note) lines.push(note);
  return lines;
}

interface MovementRowProps {
  movement: NamedMovement;
  /** For a list that mixes reels. */
  showsReelName?: boolean;
  isReelDeleted?: boolean;
  onPress?: (movement: NamedMovement) => unknown;
  /** A control under the row, such as Undo. */
  action?: ReactNode;
}

export const MovementRow = memo(function MovementRow({
  movement,
  showsReelName = false,
  isReelDeleted = false,
  onPress,
  action,
}: MovementRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { formatDelta, formatLength } = useLengthFormat();
  const styles = useStyles();
  const detailLines = useDetailLines(movement);

  const isUndone = movement.removedAt !== null;
  const color = isUndone ? 'muted' : 'text';
  const typeName = t(`movements.types.${movement.type}`);
  const delta = formatDelta(movement.deltaMm);
  const result = isUndone
    ? t('movements.row.undone')
    : t('movements.row.left', { length: formatLength(movement.lengthAfterMm) });
  const deletedSuffix = isReelDeleted ? ` (${t('movements.row.deletedReel')})` : '';
  const reelLabel = showsReelName ? movement.reelName + deletedSuffix : null;
  const label = [typeName, reelLabel, ...detailLines, delta, result].filter(Boolean).join(', ');

  const contentStyle = [styles.content, !isLargeText && styles.columns];
  const content = (
    <>
      {!isLargeText && <Icon icon={TYPE_ICONS[movement.type]} color={color} />}
      <View style={!isLargeText && styles.description}>
        <Text variant="strong" color={color}>
          {typeName}
          {reelLabel !== null && <Text color={color} isNested>{` · ${reelLabel}`}</Text>}
        </Text>
        <Text variant="caption" color="muted">
          {detailLines.join('\n')}
        </Text>
      </View>
      <View style={!isLargeText && styles.lengths}>
        <Text variant="number" size={22} color={color} style={isUndone && styles.undone}>
          {delta}
        </Text>
        <Text variant={isUndone ? 'captionStrong' : 'caption'} color={isUndone ? 'text' : 'muted'}>
          {result}
        </Text>
      </View>
    </>
  );

  return (
    <View style={styles.card}>
      {onPress ? (
        <Touchable label={label} onPress={() => onPress(movement)} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={contentStyle}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS, backgroundColor: colors.card },
  content: { columnGap: SPACING.md, padding: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'center' },
  description: { flex: 1 },
  lengths: { alignItems: 'flex-end' },
  undone: { textDecorationLine: 'line-through' },
  action: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
}));
