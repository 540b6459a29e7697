import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { createThemedStyles, RADIUS, SPACING } from '@/components/theme';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useLengthFormat } from '@/utils/i18n/length-format';

import type { Cut, Run } from '../cut-plan';
import { LengthRow } from '../LengthRow';
import { canRecordCut, type ReelStatus } from '../plan-status';
import { useRunLabel } from '../use-run-label';
import { useToggleCut } from './use-toggle-cut';

function selectIcon(isDone: boolean, isLocked: boolean): LucideIcon {
  if (isDone) return SquareCheck;
  return isLocked ? Lock : Square;
}

interface CutRowProps {
  run: Run;
  cut: Cut;
  reelStatus: ReelStatus;
}

export function CutRow({ run, cut, reelStatus }: CutRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { isLocked } = usePremiumGate();
  const styles = useStyles();
  const title = useRunLabel(run);
  const toggleCut = useToggleCut(cut, reelStatus.name);
  const { isDone, pieceNumber, lengthMm } = cut;
  const isBlocked = !isDone && !canRecordCut(cut, reelStatus);
  // A done cut keeps its number when the quantity is reduced below it.
  const pieceCount = Math.max(run.quantity, pieceNumber);
  const caption = [
    pieceCount > 1 && t('cutPlan.cut.piece', { number: pieceNumber, total: pieceCount }),
    isBlocked && t('cutPlan.cut.blocked'),
  ]
    .filter(Boolean)
    .join(' · ');
  const source = t('cutPlan.cut.source', {
    length: formatLength(lengthMm),
    name: reelStatus.name,
  });

  return (
    <View style={[styles.container, cut === reelStatus.cuts.at(-1) && styles.lastContainer]}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        label={[title, caption, source].filter(Boolean).join(', ')}
        accessibilityHint={isLocked ? t('common.locked') : undefined}
        disabled={isBlocked || reelStatus.reel === null}
        onPress={toggleCut}
        style={styles.row}
      >
        <LengthRow
          leading={
            <Icon icon={selectIcon(isDone, isLocked)} color={isDone ? 'good' : 'text'} size={32} />
          }
          title={title}
          caption={caption}
          lengthMm={lengthMm}
        />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { borderTopWidth: 1, borderColor: colors.sunken, backgroundColor: colors.card },
  lastContainer: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  row: { minHeight: 64, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
