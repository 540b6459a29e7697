import type { ReactNode } from 'react';

import { LiveRegion } from '@/components/display/LiveRegion';
import { Text } from '@/components/display/Text';
import { NumberField } from '@/components/fields/NumberField';
import { useLengthInput, useNumberInput } from '@/components/fields/use-number-input';
import { Sheet } from '@/components/overlays/Sheet';
import { useSaveAndClose } from '@/components/overlays/use-save-and-close';
import { useSheet } from '@/components/overlays/use-sheet';
import { getCutLengthMm } from '@/features/reservations/cut-length';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import { convertToMm } from '@/utils/units';

import { type Job, MAX_SLACK_PERCENT } from '../plan/job-plan';
import { updateJob } from '../plan/job-records';

/** In the user's length unit. */
const EXAMPLE_RUN_LENGTH = 50;
const MAX_PINNED_TEXT_SCALE = 1.25;

interface SlackSheetProps {
  job: Job;
  onClosed: () => void;
}

export function SlackSheet({ job, onClosed }: SlackSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength, lengthUnit } = useLengthFormat();
  const percentInput = useNumberInput(
    (percent) =>
      percent > MAX_SLACK_PERCENT
        ? t('common.number.tooLarge', { maximum: MAX_SLACK_PERCENT })
        : null,
    job.slackPercent || null,
  );
  const lengthInput = useLengthInput({ allowsZero: true, initialMm: job.slackMm || null });
  const isValid = [percentInput, lengthInput].every(
    ({ isEmpty, value }) => isEmpty || value !== null,
  );
  const newSlack = { slackPercent: percentInput.value ?? 0, slackMm: lengthInput.value ?? 0 };
  const sheet = useSheet(onClosed);
  const saveAndClose = useSaveAndClose(sheet);
  const isChanged =
    !isValid || newSlack.slackPercent !== job.slackPercent || newSlack.slackMm !== job.slackMm;
  const exampleMm = convertToMm(EXAMPLE_RUN_LENGTH, lengthUnit);
  const example = t('jobs.slack.example', {
    run: formatLength(exampleMm),
    cut: isValid ? formatLength(getCutLengthMm(exampleMm, newSlack, lengthUnit)) : '—',
  });

  async function saveSlack(): Promise<void> {
    if (isValid) await saveAndClose((transaction) => updateJob(transaction, job.id, newSlack));
  }

  return (
    <Sheet
      controller={sheet}
      hasUnsavedText={isChanged}
      title={t('jobs.slack.title')}
      pinned={
        <LiveRegion message={example}>
          <Text variant="strong" maxScale={MAX_PINNED_TEXT_SCALE}>
            {example}
          </Text>
        </LiveRegion>
      }
      confirmLabel={t('common.save')}
      onConfirm={saveSlack}
    >
      <NumberField
        label={t('jobs.slack.percentField')}
        {...percentInput.fieldProps}
        suffix="%"
        autoFocus
      />
      <NumberField label={t('jobs.slack.lengthField')} {...lengthInput.fieldProps} />
    </Sheet>
  );
}
