import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/display/Text';
import { Row } from '@/components/layout/Row';
import { SPACING } from '@/components/theme';
import type { DateChoice } from '@/features/movements/editing/use-entry-details';
import type { Reel } from '@/utils/database/schema/reels';
import { useLengthFormat } from '@/utils/i18n/length-format';

import { previewPull } from './pull';

interface PullPreviewProps {
  reels: Reel[];
  /** Null until a valid length is entered. */
  lengthMm: number | null;
  dateChoice?: DateChoice | null;
}

/**
 * Lists what each reel will have left after the pull. The shortest is first, because the keypad
 * covers the end of a long list.
 */
export function PullPreview({ reels, lengthMm, dateChoice = null }: PullPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength, lengthUnit } = useLengthFormat();
  const sortedReels = [...reels].sort(
    (first, second) => first.currentLengthMm - second.currentLengthMm,
  );

  function renderOutcome(reel: Reel): ReactNode {
    if (lengthMm === null) return <Text color="muted">{formatLength(reel.currentLengthMm)}</Text>;
    const { finalLengthMm, availableMm, exceedsLength } = previewPull(
      reel,
      { lengthMm, lengthUnit },
      dateChoice,
    );
    return (
      <Text variant="strong" color={exceedsLength ? 'danger' : 'text'}>
        {exceedsLength
          ? t('stock.pull.hasOnly', { length: formatLength(availableMm) })
          : t('stock.pull.leaves', { length: formatLength(finalLengthMm) })}
      </Text>
    );
  }

  return (
    <View style={styles.lines}>
      {sortedReels.map((reel) => (
        <Row key={reel.id} accessible isSpread style={styles.line}>
          <Text>{reel.name}</Text>
          {renderOutcome(reel)}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACING.xs }, line: { rowGap: 0 } });
