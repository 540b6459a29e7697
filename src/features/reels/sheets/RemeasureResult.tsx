import type { ReactNode } from 'react';

import { LengthText } from '@/components/display/LengthText';
import { LiveRegion } from '@/components/display/LiveRegion';
import { CalibrationNotice } from '@/features/measure/CalibrationNotice';
import { MeasureResult } from '@/features/measure/result/MeasureResult';
import {
  hasMessageWithButtons,
  RESULT_ROW_HEIGHT,
  useResultHeight,
} from '@/features/measure/result/use-result-height';
import type { MeasureForm } from '@/features/measure/use-measure-form';
import { useLengthFormat } from '@/utils/i18n/length-format';

/** On a small phone, a message with buttons under the active field takes the pinned space. */
function useIsResultInTitleBar(form: MeasureForm): boolean {
  return useResultHeight(form) < RESULT_ROW_HEIGHT && hasMessageWithButtons(form);
}

export function PinnedResult({ form }: { form: MeasureForm }): ReactNode {
  if (useIsResultInTitleBar(form)) return null;
  return form.calibration ? (
    <CalibrationNotice calibration={form.calibration} />
  ) : (
    <MeasureResult form={form} layout="row" />
  );
}

export function TitleBarResult({ form }: { form: MeasureForm }): ReactNode {
  const { formatSpokenLength } = useLengthFormat();
  if (!useIsResultInTitleBar(form) || !form.measurement) return null;
  const { lengthMm } = form.measurement;
  return (
    <LiveRegion message={formatSpokenLength(lengthMm)}>
      <LengthText lengthMm={lengthMm} maxScale={1} />
    </LiveRegion>
  );
}
