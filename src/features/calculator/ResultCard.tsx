import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/display/Text';
import { useFieldScope } from '@/components/fields/keypad/FieldScope';
import { useLayout } from '@/components/layout/LayoutProvider';
import { DiagramCard, useDiagramCardSize } from '@/features/measure/diagram/DiagramCard';
import { usesCableSize } from '@/features/measure/fields';
import { MeasureResult } from '@/features/measure/MeasureResult';
import type { MeasureForm } from '@/features/measure/use-measure-form';

interface ResultCardProps {
  form: MeasureForm;
  /** False when the result is pinned outside the card. */
  hasResult: boolean;
}

function ResultCard({ form, hasResult }: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const { resultFontSize, hasNotes } = useDiagramCardSize();
  return (
    <DiagramCard form={form}>
      {hasResult && <MeasureResult form={form} maxFontSize={resultFontSize} />}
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

/** Where the whole card would leave no room for the active field, only the result is pinned. */
function usePinnedPart(): 'card' | 'result' | null {
  const { isWide, isShort, isLargeText } = useLayout();
  const { isKeypadVisible } = useFieldScope();
  if (isWide) return isShort && isKeypadVisible ? 'result' : null;
  return isShort || isLargeText ? 'result' : 'card';
}

export function PinnedResult({ form }: { form: MeasureForm }): ReactNode {
  const pinnedPart = usePinnedPart();
  if (pinnedPart === 'card') return <ResultCard form={form} hasResult />;
  return pinnedPart === 'result' && <MeasureResult form={form} />;
}

export function UnpinnedResult({ form }: { form: MeasureForm }): ReactNode {
  const pinnedPart = usePinnedPart();
  return pinnedPart !== 'card' && <ResultCard form={form} hasResult={pinnedPart === null} />;
}
