// What the use sheet says before Confirm about a pull from several reels.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import { Row } from '@/components/layout/Row';
import { SPACING } from '@/components/theme';
import type { UseAmount } from '@/features/ledger/entries';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { PreviewText } from './previews';
import { isShort, type ReelOutcome } from './use-save-use';

const MAX_LISTED_COUNT = 12;

interface PullSummaryProps {
  outcomes: ReelOutcome[];
  amount: UseAmount | null;
}

export function PullSummary({ outcomes, amount }: PullSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const reelCount = outcomes.length;
  if (!amount) return <Text color="muted">{t('reels.pull.hint', { reelCount })}</Text>;
  const length = formatLength(amount.lengthMm);
  const shortCount = outcomes.filter(isShort).length;
  if (shortCount > 0)
    return <Notice tone="error" message={t('reels.pull.short', { count: shortCount, length })} />;
  return <PreviewText message={t('reels.pull.uses', { reelCount, length })} />;
}

/** Lists what each reel will have left, the shortest first. */
export function PullOutcomes({ outcomes }: { outcomes: ReelOutcome[] }): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const listedOutcomes = [...outcomes]
    .sort((first, second) => first.reel.currentLengthMm - second.reel.currentLengthMm)
    .slice(0, MAX_LISTED_COUNT);
  const unlistedCount = outcomes.length - listedOutcomes.length;

  function describeOutcome({ reel, effect }: ReelOutcome): string {
    if (!effect) return formatLength(reel.currentLengthMm);
    return effect.exceedsLength
      ? t('reels.pull.hasOnly', { length: formatLength(effect.availableMm) })
      : t('reels.pull.leaves', { length: formatLength(effect.finalLengthMm) });
  }

  return (
    <View style={styles.lines}>
      {listedOutcomes.map((outcome) => (
        <Row key={outcome.reel.id} accessible isSpread style={styles.line}>
          <Text variant="caption" size={16}>
            {t('reels.number', { number: outcome.reel.number })} · {outcome.reel.name}
          </Text>
          <Text
            variant="captionStrong"
            size={16}
            color={outcome.effect?.exceedsLength ? 'danger' : 'text'}
          >
            {describeOutcome(outcome)}
          </Text>
        </Row>
      ))}
      {unlistedCount > 0 && (
        <Text variant="caption" color="muted">
          {t('movements.batch.more', { count: unlistedCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACING.xs }, line: { rowGap: 0 } });
