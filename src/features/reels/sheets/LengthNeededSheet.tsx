import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/display/Text';
import { useLengthInput } from '@/components/fields/use-number-input';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { LengthNeededField } from '@/features/measure/LengthNeededField';
import { getLengthRange, isEstimate } from '@/features/measure/range';
import { useRangeFormat } from '@/features/measure/use-range-format';
import { useLengthFormat } from '@/utils/i18n/length-format';

import type { ReelSheetProps } from './sheet-props';

export function LengthNeededSheet({ reel, onClosed }: ReelSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const formatRange = useRangeFormat();
  const sheet = useSheet(onClosed);
  const needed = useLengthInput();
  const range = getLengthRange(reel.currentLengthMm, reel);
  return (
    <Sheet controller={sheet} title={t('reels.actions.lengthNeeded')} hasSingleField>
      <Text color="muted">
        {t('reels.current', { name: reel.name, length: formatLength(reel.currentLengthMm) })}
        {isEstimate(reel) && `, ${formatRange(range)}`}
      </Text>
      <LengthNeededField needed={needed} range={range} isLarge autoFocus />
    </Sheet>
  );
}
