import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { TitleBarButton } from '@/components/controls/TitleBarButton';
import { QueryView } from '@/components/layout/QueryView';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { fillDraft } from '@/features/measure/draft';
import type { MeasureForm } from '@/features/measure/use-measure-form';
import { usePropertiesFormat } from '@/features/measure/use-properties-format';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useSettings } from '@/features/settings/SettingsProvider';
import type { Template } from '@/utils/database/schema/templates';

import { NoTemplates } from './NoTemplates';
import { useTemplates } from './use-templates';

interface ApplyTemplateButtonProps {
  form: MeasureForm;
  isInTitleBar?: boolean;
  onApplied?: (template: Template) => void;
}

/** Opens the template picker, and fills `form` from the selected template. */
export function ApplyTemplateButton({
  form,
  isInTitleBar,
  onApplied,
}: ApplyTemplateButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const formatProperties = usePropertiesFormat(useSettings().defaultUnit);
  const query = useTemplates();
  const [isOpen, setIsOpen] = useState(false);

  function applyTemplate(template: Template): void {
    form.actions.updateDraft(fillDraft(form.draft, template));
    onApplied?.(template);
  }

  function openTemplateForm(): void {
    setIsOpen(false);
    runPremium(() => router.navigate('/templates/new'));
  }

  const trigger = { label: t('templates.apply'), icon: Layers, onPress: () => setIsOpen(true) };
  return (
    <>
      {isInTitleBar ? (
        <TitleBarButton
          {...trigger}
          label={t('templates.applyShort')}
          spokenLabel={trigger.label}
        />
      ) : (
        <Button {...trigger} />
      )}
      {isOpen && (
        <PickerSheet
          title={t('templates.apply')}
          options={(query.data ?? []).map((template) => ({
            value: template,
            label: template.name,
            description: formatProperties(template),
          }))}
          onSelect={applyTemplate}
          onClosed={() => setIsOpen(false)}
        >
          <QueryView query={query}>
            {(templates) =>
              templates.length === 0 && (
                <NoTemplates
                  action={{ label: t('templates.create'), isLocked, onPress: openTemplateForm }}
                />
              )
            }
          </QueryView>
        </PickerSheet>
      )}
    </>
  );
}
