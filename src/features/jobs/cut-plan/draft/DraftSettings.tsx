import Cable from 'lucide-react-native/icons/cable';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { ListRow } from '@/components/controls/ListRow';
import { Notice } from '@/components/display/Notice';
import { Row } from '@/components/layout/Row';
import { isEstimate } from '@/features/measure/range';
import { useLengthFormat } from '@/utils/i18n/length-format';

import { type CutPlan, getUsableLengthMm } from '../cut-plan';
import { JobChip } from '../JobControls';
import { sumValues } from '../planner/packing';
import { useSlackLabel } from '../use-slack-label';

export type SettingName = 'cableType' | 'location' | 'slack' | 'job';

interface DraftSettingsProps {
  plan: CutPlan;
  onEdit: (settingName: SettingName) => void;
}

export function DraftSettings({
  plan: { settings, stock, cuts },
  onEdit,
}: DraftSettingsProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const slackLabel = useSlackLabel(settings);
  const estimateCount = stock.filter(isEstimate).length;
  const usableLength = formatLength(sumValues(stock.map(getUsableLengthMm)));

  return (
    <>
      <ListRow
        icon={Cable}
        title={settings.cableType}
        subtitle={t('cutPlan.stock.summary', { count: stock.length, length: usableLength })}
        // Cuts made from one cable type must not count as done for another.
        isDisabled={cuts.some(({ isDone }) => isDone)}
        onPress={() => onEdit('cableType')}
      />
      {estimateCount > 0 && (
        <Notice message={t('cutPlan.stock.estimates', { count: estimateCount })} />
      )}
      <Row>
        <Chip
          label={settings.location ?? t('cutPlan.stock.allLocations')}
          icon={MapPin}
          isActive={settings.location !== null}
          opensPicker
          onPress={() => onEdit('location')}
        />
        <Chip
          label={slackLabel ?? t('cutPlan.slack.add')}
          icon={Ruler}
          onPress={() => onEdit('slack')}
        />
        <JobChip job={settings.job} onPress={() => onEdit('job')} />
      </Row>
    </>
  );
}
