import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/display/Notice';
import { useFieldScope } from '@/components/fields/keypad/FieldScope';
import { useLengthInput } from '@/components/fields/use-number-input';
import { Screen } from '@/components/layout/Screen';
import { useCatalogMeasureForm } from '@/features/catalog/cable-sizes/use-catalog-measure-form';
import { parseDraft } from '@/features/measure/draft-schema';
import { usesCableSize } from '@/features/measure/fields';
import { LengthNeededField } from '@/features/measure/LengthNeededField';
import { MeasureFields } from '@/features/measure/MeasureFields';
import { MethodSelector } from '@/features/measure/MethodSelector';
import { getLengthRange } from '@/features/measure/range';
import { TopLayerRow } from '@/features/measure/result/RangeHint';
import type { MeasureForm } from '@/features/measure/use-measure-form';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { ApplyTemplateButton } from '@/features/templates/ApplyTemplateButton';
import { useTranslation } from '@/utils/i18n/use-translation';

import { ImperialUnitsOffer } from './ImperialUnitsOffer';
import { PinnedResult, UnpinnedResult } from './ResultCard';

interface SaveAsReelButtonProps {
  form: MeasureForm;
  position: 'footer' | 'content';
}

/** Follows the fields while they are being filled in, and then moves to the footer. */
function SaveAsReelButton({ form, position }: SaveAsReelButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const { isKeypadVisible } = useFieldScope();
  const currentPosition = form.measurement && !isKeypadVisible ? 'footer' : 'content';
  if (position !== currentPosition) return null;

  function openReelForm(): void {
    if (!form.validateFields()) return;
    runPremium(() =>
      router.navigate({ pathname: '/reels/new', params: { measure: JSON.stringify(form.draft) } }),
    );
  }

  return (
    <Button
      label={t('calculator.saveAsReel')}
      icon="save"
      variant={isKeypadVisible ? 'secondary' : 'primary'}
      isLocked={isLocked}
      onPress={openReelForm}
    />
  );
}

export function CalculatorScreen(): ReactNode {
  const { t } = useTranslation();
  const { measure: templateDraft } = useLocalSearchParams();
  const form = useCatalogMeasureForm({
    createInitialDraft: (emptyDraft) =>
      (templateDraft ? parseDraft(templateDraft) : null) ?? emptyDraft,
  });
  const needed = useLengthInput();
  const { draft, actions, measurement } = form;

  return (
    <Screen
      title={t('calculator.title')}
      pinned={<PinnedResult form={form} neededMm={needed.value} />}
      aside={<UnpinnedResult form={form} neededMm={needed.value} />}
      hidesAsideForKeypad
      trailing={
        usesCableSize(draft.method) && <ApplyTemplateButton actions={form.actions} isInTitleBar />
      }
      footer={measurement && <SaveAsReelButton form={form} position="footer" />}
      hidesFooterForKeypad
    >
      <ImperialUnitsOffer form={form} onAccepted={() => needed.fieldProps.onChangeText('')} />
      <MethodSelector method={draft.method} actions={actions} />
      <MeasureFields form={form} />
      <LengthNeededField
        needed={needed}
        range={measurement && getLengthRange(measurement.lengthMm, measurement)}
        onFocus={() => actions.setActiveField(null)}
      />
      <TopLayerRow form={form} />
      <Notice message={t(`measure.hints.${draft.method}`)} />
      <SaveAsReelButton form={form} position="content" />
    </Screen>
  );
}
