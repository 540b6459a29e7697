import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Notice } from '@/components/display/Notice';
import { useLengthFormat } from '@/utils/i18n/length-format';

import type { MarkDirection, MarkSpan } from './jacket-marks';

interface MarkSpanChoiceProps {
  spans: MarkSpan[];
  value: MarkDirection | null;
  onChange: (direction: MarkDirection) => void;
}

/** Asks which reading is right. Renders nothing unless there are two. */
export function MarkSpanChoice({ spans, value, onChange }: MarkSpanChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  if (spans.length < 2) return null;
  return (
    <>
      <Notice tone={value === null ? 'error' : 'info'} message={t('measure.markQuestion')} />
      <SegmentedControl
        label={t('measure.markReading')}
        options={spans.map(({ direction, lengthMm }) => ({
          value: direction,
          label: formatLength(lengthMm),
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
