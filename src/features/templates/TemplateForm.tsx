import { type ReactNode, useRef, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/display/Notice';
import { TextField } from '@/components/fields/TextField';
import { Screen } from '@/components/layout/Screen';
import { useDiscardGuard } from '@/components/overlays/use-discard-guard';
import { useSave } from '@/components/use-save';
import { useCatalogMeasureForm } from '@/features/catalog/cable-sizes/use-catalog-measure-form';
import { DiagramCard } from '@/features/measure/diagram/DiagramCard';
import { fillDraft } from '@/features/measure/draft-changes';
import { MeasureFields } from '@/features/measure/MeasureFields';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import type { Template } from '@/utils/database/schema/templates';
import { useTranslation } from '@/utils/i18n/use-translation';
import { navigateBack } from '@/utils/navigation';

import { MAX_TEMPLATE_NAME_LENGTH, saveTemplate } from './templates';

interface TemplateFormProps {
  title: string;
  template?: Template;
}

export function TemplateForm({ title, template }: TemplateFormProps): ReactNode {
  const { t } = useTranslation();
  const { runPremium } = usePremiumGate();
  const save = useSave();
  const nameRef = useRef<{ focus: () => void }>(null);
  const initialName = template?.name ?? '';
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const form = useCatalogMeasureForm({
    createInitialDraft: (emptyDraft) => fillDraft(emptyDraft, template ?? {}),
  });
  const { discardGuard, releaseGuard } = useDiscardGuard(name !== initialName || form.isEdited);
  const requiredFields = form.requiredFields.filter((field) => field !== 'outerDiameter');
  const isNameMissing = name.trim() === '';

  async function submitForm(): Promise<void> {
    setIsSubmitted(true);
    const areFieldsValid = form.validateFields(requiredFields);
    if (isNameMissing) nameRef.current?.focus();
    if (isNameMissing || !areFieldsValid) return;
    const input = { id: template?.id, name, properties: form.properties };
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
      {discardGuard}
    </Screen>
  );
}
