import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { Text } from '@/components/display/Text';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { SuggestionField } from '@/features/catalog/SuggestionField';
import { trimToNull } from '@/utils/text';

import { useUpdatePlan } from './use-update-plan';

export function JobChip({ job, onPress }: { job: string | null; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const label = job === null ? t('cutPlan.job.add') : t('cutPlan.job.value', { job });
  return <Chip label={label} icon={Tag} onPress={onPress} />;
}

interface JobSheetProps {
  job: string | null;
  onClosed: () => void;
}

export function JobSheet({ job, onClosed }: JobSheetProps): ReactNode {
  const { t } = useTranslation();
  const updatePlan = useUpdatePlan();
  const [text, setText] = useState(job ?? '');
  const sheet = useSheet(onClosed);

  async function saveJob(): Promise<void> {
    if (await updatePlan({ job: trimToNull(text) })) await sheet.close();
  }

  return (
    <Sheet
      controller={sheet}
      hasUnsavedText={trimToNull(text) !== job}
      title={t('reels.fields.job')}
      footer={<Button label={t('common.save')} variant="primary" onPress={saveJob} />}
    >
      <SuggestionField field="job" value={text} onChangeText={setText} alwaysSuggests />
      <Text variant="caption" color="muted">
        {t('cutPlan.job.hint')}
      </Text>
    </Sheet>
  );
}
