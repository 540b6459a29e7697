import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/display/Notice';
import { TextField } from '@/components/fields/TextField';
import { Screen } from '@/components/layout/Screen';
import { useDiscardGuard } from '@/components/overlays/use-discard-guard';
import { useSave } from '@/components/use-save';
import { CableShapeSelector } from '@/features/measure/CableShapeSelector';
import { DiagramCard } from '@/features/measure/diagram/DiagramCard';
import { createDraft, fillDraft } from '@/features/measure/draft';
import { convertToProperties, getRequiredFields } from '@/features/measure/fields';
import { MeasureFields } from '@/features/measure/MeasureFields';
import { useMeasureForm } from '@/features/measure/use-measure-form';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useSettings } from '@/features/settings/SettingsProvider';
import { useRememberUnit } from '@/features/settings/use-remember-unit';
import type { Template } from '@/utils/database/schema/templates';
import { navigateBack } from '@/utils/navigation';

import { MAX_TEMPLATE_NAME_LENGTH, saveTemplate } from './templates';

interface TemplateFormProps {
  title: string;
  template?: Template;
}

export function TemplateForm({ title, template }: TemplateFormProps): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const { runPremium } = usePremiumGate();
  const save = useSave();
  const nameRef = useRef<{ focus: () => void }>(null);
  const initialName = template?.name ?? '';
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const form = useMeasureForm({
    createInitialDraft: () => fillDraft(createDraft(settings), template ?? {}),
    onUnitChange: useRememberUnit(),
  });
  const releaseGuard = useDiscardGuard(name !== initialName || form.isEdited);
  const requiredFields = getRequiredFields('dimensions', form.draft.isFlat).filter(
    (field) => field !== 'outerDiameter',
  );
  const isNameMissing = name.trim() === '';

  async function submitForm(): Promise<void> {
    setIsSubmitted(true);
    const areFieldsValid = form.validateFields(requiredFields);
    if (isNameMissing) nameRef.current?.focus();
    if (isNameMissing || !areFieldsValid) return;
    const input = { id: template?.id, name, properties: convertToProperties(form.values) };
    const { isSaved } = await save((transaction) => saveTemplate(transaction, input));
    if (!isSaved) return;
    releaseGuard();
    navigateBack();
  }

  return (
    <Screen
      title={title}
      aside={<DiagramCard form={form} />}
      hidesAsideForKeypad
      footer={
        <Button label={t('common.save')} variant="primary" onPress={() => runPremium(submitForm)} />
      }
    >
      <TextField
        ref={nameRef}
        label={t('templates.name')}
        value={name}
        onChangeText={setName}
        maxLength={MAX_TEMPLATE_NAME_LENGTH}
        error={isSubmitted && isNameMissing ? t('templates.nameRequired') : null}
      />
      <MeasureFields form={form} fields={[...requiredFields, 'flangeDiameter']} />
      <Notice message={t('templates.flangeHint')} />
      <CableShapeSelector isFlat={form.draft.isFlat} actions={form.actions} />
    </Screen>
  );
}
