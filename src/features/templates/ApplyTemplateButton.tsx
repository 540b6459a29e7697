import { router } from 'expo-router';
import { memo, type ReactNode, useRef, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { TitleBarButton } from '@/components/controls/TitleBarButton';
import { QueryView } from '@/components/layout/QueryView';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { applyTemplate, mergeTemplate } from '@/features/measure/draft-changes';
import type { MeasureActions } from '@/features/measure/use-measure-state';
import { usePropertiesFormat } from '@/features/measure/use-properties-format';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useSettings } from '@/features/settings/SettingsProvider';
import type { Template } from '@/utils/database/schema/templates';
import { useTranslation } from '@/utils/i18n/use-translation';

import { NoTemplates } from './NoTemplates';
import { useTemplates } from './use-templates';

interface ApplyTemplateButtonProps {
  actions: MeasureActions;
  isInTitleBar?: boolean;
  /** The form describes a saved reel, whose readings the template does not replace. */
  isSavedReel?: boolean;
  onApplied?: (template: Template) => void;
}

/** Opens the template picker, and fills the form from the selected template. */
export const ApplyTemplateButton = memo(function ApplyTemplateButton({
  actions,
  isInTitleBar,
  isSavedReel,
  onApplied,
}: ApplyTemplateButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const formatProperties = usePropertiesFormat(useSettings().defaultUnit);
  const query = useTemplates();
  const [isOpen, setIsOpen] = useState(false);
  const isAppliedRef = useRef(false);

  function selectTemplate(template: Template): void {
    isAppliedRef.current = true;
    actions.updateDraft((draft) => (isSavedReel ? mergeTemplate : applyTemplate)(draft, template));
    onApplied?.(template);
  }

  function handleClosed(): void {
    setIsOpen(false);
    if (isAppliedRef.current) actions.requestFocus();
    isAppliedRef.current = false;
  }

  function openTemplateForm(): void {
    setIsOpen(false);
    runPremium(() => router.navigate('/templates/new'));
  }

  const trigger = {
    label: t('templates.apply'),
    icon: 'layers',
    onPress: () => setIsOpen(true),
  } as const;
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
          onSelect={selectTemplate}
          onClosed={handleClosed}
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
});
