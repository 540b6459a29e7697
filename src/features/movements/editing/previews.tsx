// What a sheet says about its effect before Confirm.
import type { ReactNode } from 'react';

import { LiveRegion } from '@/components/display/LiveRegion';
import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import type { UseEffect } from '@/features/ledger/preview';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useUnloggedFormat } from '../use-unlogged-format';

export function PreviewText({
  message,
  detail,
}: {
  message: string;
  detail?: string | null;
}): ReactNode {
  return (
    <LiveRegion message={detail ? `${message}. ${detail}` : message}>
      <Text variant="strong">{message}</Text>
      {detail ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : null}
    </LiveRegion>
  );
}

interface UsePreviewProps {
  effect: UseEffect;
  usedMm: number;
  /** States the reel's new length. */
  message: string;
}

export function UsePreview({ effect, usedMm, message }: UsePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const formatUnlogged = useUnloggedFormat();

  function describeEffect(): string | null {
    if (effect.isSuperseded) return t('movements.edit.superseded');
    if (effect.hasUnrelatedMarks) return t('movements.edit.unrelatedMarks');
    return formatUnlogged(effect.unloggedMm);
  }

  if (!effect.exceedsLength) return <PreviewText message={message} detail={describeEffect()} />;
  const lengths = { used: formatLength(usedMm), length: formatLength(effect.availableMm) };
  return <Notice tone="error" message={t('reels.use.exceeds', lengths)} />;
}
