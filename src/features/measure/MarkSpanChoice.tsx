import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Notice } from '@/components/display/Notice';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { type MarkDirection, type MarkSpan, selectMarkSpan } from './jacket-marks';

interface MarkSpanChoiceProps {
  spans: MarkSpan[];
  value: MarkDirection | null;
  onChange: (direction: MarkDirection) => void;
}

/** Offers both readings of two marks. Renders nothing unless there are two. */
export function MarkSpanChoice({ spans, value, onChange }: MarkSpanChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  if (spans.length < 2) return null;
  const selectedSpan = selectMarkSpan(spans, value);
  return (
    <>
      {selectedSpan ? (
        <Notice message={t('measure.markAlternative')} />
      ) : (
        <Notice tone="error" message={t('measure.markQuestion')} />
      )}
      <SegmentedControl
        label={t('measure.markReading')}
        options={spans.map(({ direction, lengthMm }) => ({
          value: direction,
          label: formatLength(lengthMm),
        }))}
        value={selectedSpan?.direction ?? null}
        onChange={onChange}
      />
    </>
  );
}
