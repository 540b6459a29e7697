import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { DiagramCard, useDiagramCardSize } from '@/features/measure/diagram/DiagramCard';
import { usesCableSize } from '@/features/measure/fields';
import { MeasureResult } from '@/features/measure/MeasureResult';
import type { MeasureForm } from '@/features/measure/use-measure-form';

interface ResultCardProps {
  form: MeasureForm;
  /** False when the result is pinned outside the card. */
  hasResult: boolean;
}

export function ResultCard({ form, hasResult }: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const { resultFontSize, hasNotes } = useDiagramCardSize();
  return (
    <DiagramCard form={form}>
      {hasResult && <MeasureResult measurement={form.measurement} maxFontSize={resultFontSize} />}
      {hasNotes && (
        <Text variant="caption" color="muted" align="center">
          {t(
            usesCableSize(form.draft.method)
              ? 'calculator.disclaimer'
              : 'calculator.readingDisclaimer',
          )}
        </Text>
      )}
    </DiagramCard>
  );
}
