import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { LengthText } from '@/components/display/LengthText';
import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { SPACING } from '@/components/theme';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useRowTexts } from '@/features/reels/list/use-row-texts';
import { ReelIdentity } from '@/features/reels/ReelIdentity';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { type CountedReel, type CountLine, sumLines } from './count-lines';
import type { CountAnswers } from './use-count-answers';

const STATUS_ICONS = { same: 'check', changed: 'pencil', missing: 'map-pin-off' } as const;

/** Returns how the answer differs from the record, or null where it does not. */
function useDifferenceText(line: CountLine): string | null {
  const { t } = useTranslation();
  const { formatLength, lengthUnit } = useLengthFormat();
  const { differenceMm } = sumLines([line], lengthUnit);
  if (line.status === 'missing') return t('count.choices.missing');
  if (differenceMm === 0) return null;
  const length = formatLength(Math.abs(differenceMm));
  return t(differenceMm < 0 ? 'count.less' : 'count.more', { length });
}

interface CountRowProps {
  line: CountLine;
  reel: CountedReel;
  answers: CountAnswers;
}

export const CountRow = memo(function CountRow({ line, reel, answers }: CountRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { isLocked } = usePremiumGate();
  const differenceText = useDifferenceText(line);
  const { formatLength } = useLengthFormat();
  const cableText = useRowTexts(reel, false).caption;
  // Beside its button, the row has room for one of the two.
  const detailText = reel.reference && reel.reference !== reel.name ? reel.reference : cableText;
  const reelLabel = `${reel.name}, ${reel.number}`;
  const labelParts = [reelLabel, differenceText ?? detailText, formatLength(reel.currentLengthMm)];
  const isAnswered = line.status !== 'unanswered';
  const status = line.status === 'unanswered' ? 'same' : line.status;
  const caption = t(`count.captions.${status}`);
  const buttonLabel = `${caption}: ${reelLabel}`;

  return (
    <View style={[styles.row, isLargeText && styles.wrapped]}>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => answers.chooseAnswer(line)}
        style={[styles.summary, isLargeText ? styles.largeSummary : styles.flexible]}
      >
        <ReelIdentity reel={reel}>
          {differenceText === null ? (
            detailText
          ) : (
            <Text
              isNested
              variant="captionStrong"
              color={line.foundMm > line.expectedMm ? 'good' : 'danger'}
            >
              {differenceText}
            </Text>
          )}
        </ReelIdentity>
        <LengthText lengthMm={reel.currentLengthMm} size={24} />
      </Touchable>
      <IconButton
        label={isAnswered ? t('count.changeAnswer', { answer: buttonLabel }) : buttonLabel}
        caption={caption}
        icon={STATUS_ICONS[status]}
        isActive={isAnswered}
        isLocked={isLocked}
        onPress={() => (isAnswered ? answers.chooseAnswer(line) : answers.answerSame(line))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  wrapped: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  summary: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  flexible: { flex: 1 },
  largeSummary: { width: '100%', flexWrap: 'wrap', justifyContent: 'flex-start' },
});
