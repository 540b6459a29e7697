import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveRegion } from '@/components/display/LiveRegion';
import { Text } from '@/components/display/Text';
import { NumberField } from '@/components/fields/NumberField';
import { useLengthInput, useNumberInput } from '@/components/fields/use-number-input';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { convertToMm } from '@/utils/units';

import { getCutLengthMm, MAX_SLACK_PERCENT, type Slack } from '../cut-plan';
import { useUpdatePlan } from '../use-update-plan';

/** In the user's length unit. */
const EXAMPLE_RUN_LENGTH = 50;
const MAX_PINNED_TEXT_SCALE = 1.25;

interface SlackSheetProps {
  slack: Slack;
  onClosed: () => void;
}

export function SlackSheet({ slack, onClosed }: SlackSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength, lengthUnit } = useLengthFormat();
  const updatePlan = useUpdatePlan();
  const percentInput = useNumberInput(
    (percent) =>
      percent > MAX_SLACK_PERCENT
        ? t('common.number.tooLarge', { maximum: MAX_SLACK_PERCENT })
        : null,
    slack.slackPercent || null,
  );
  const lengthInput = useLengthInput({ allowsZero: true, initialMm: slack.slackMm || null });
  const isValid = [percentInput, lengthInput].every(
    ({ isEmpty, value }) => isEmpty || value !== null,
  );
  const newSlack = { slackPercent: percentInput.value ?? 0, slackMm: lengthInput.value ?? 0 };
  const sheet = useSheet(onClosed);
  const isChanged =
    !isValid || newSlack.slackPercent !== slack.slackPercent || newSlack.slackMm !== slack.slackMm;
  const exampleMm = convertToMm(EXAMPLE_RUN_LENGTH, lengthUnit);
  const example = t('cutPlan.slack.example', {
    run: formatLength(exampleMm),
    cut: isValid ? formatLength(getCutLengthMm(exampleMm, newSlack)) : '—',
  });

  async function saveSlack(): Promise<void> {
    if (isValid && (await updatePlan(newSlack))) await sheet.close();
  }

  return (
    <Sheet
      controller={sheet}
      hasUnsavedText={isChanged}
      title={t('cutPlan.slack.title')}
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
        label={t('cutPlan.slack.percentField')}
        {...percentInput.fieldProps}
        suffix="%"
        autoFocus
      />
      <NumberField label={t('cutPlan.slack.lengthField')} {...lengthInput.fieldProps} />
    </Sheet>
  );
}
