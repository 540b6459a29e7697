import Cable from 'lucide-react-native/icons/cable';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/layout/EmptyState';

import { type CutPlan, listDoneCuts, type Run } from '../cut-plan';
import { JobSheet } from '../JobControls';
import { PlanButton } from '../PlanButton';
import { PlanLayout } from '../PlanLayout';
import { DraftSettings, type SettingName } from './DraftSettings';
import { RunRow } from './RunRow';
import { RunsHeading } from './RunsHeading';
import { RunSheet } from './RunSheet';
import { SlackSheet } from './SlackSheet';
import { CableTypePicker, LocationPicker } from './StockPickers';

/** The plan while its runs are being listed. */
export function DraftScreen({ plan }: { plan: CutPlan }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<SettingName | 'newRun' | null>(null);
  const [editedRun, setEditedRun] = useState<Run | null>(null);
  const { settings, runs, cuts } = plan;
  const hasCableType = settings.cableType !== '';
  const closeSheet = (): void => setOpenSheet(null);
  const addAction = {
    label: t('cutPlan.run.addRuns'),
    icon: Plus,
    onPress: () => setOpenSheet('newRun'),
  };

  const emptyState = hasCableType ? (
    <EmptyState
      icon={ListPlus}
      title={t('cutPlan.noRuns.title')}
      message={t('cutPlan.noRuns.message')}
      action={{ ...addAction, variant: 'primary' }}
    />
  ) : (
    <EmptyState
      icon={Scissors}
      title={t('cutPlan.start.title')}
      message={t('cutPlan.start.message')}
      action={{
        label: t('cutPlan.start.action'),
        icon: Cable,
        variant: 'primary',
        onPress: () => setOpenSheet('cableType'),
      }}
    />
  );

  // The sheets are outside the layout, whose panes remount when the device rotates.
  return (
    <>
      <PlanLayout
        plan={plan}
        summary={hasCableType && <DraftSettings plan={plan} onEdit={setOpenSheet} />}
        listHeading={
          hasCableType && (
            <RunsHeading plan={plan}>{runs.length > 0 && <Button {...addAction} />}</RunsHeading>
          )
        }
        footer={runs.length > 0 && <PlanButton label={t('cutPlan.plan')} />}
        data={runs}
        keyExtractor={(run) => String(run.id)}
        renderItem={({ item: run }) => (
          <RunRow run={run} doneCount={listDoneCuts(cuts, run.id).length} onPress={setEditedRun} />
        )}
        ListEmptyComponent={emptyState}
      />
      {openSheet === 'cableType' && <CableTypePicker settings={settings} onClosed={closeSheet} />}
      {openSheet === 'location' && <LocationPicker settings={settings} onClosed={closeSheet} />}
      {openSheet === 'slack' && <SlackSheet slack={settings} onClosed={closeSheet} />}
      {openSheet === 'job' && <JobSheet job={settings.job} onClosed={closeSheet} />}
      {openSheet === 'newRun' && <RunSheet plan={plan} onClosed={closeSheet} />}
      {editedRun && <RunSheet plan={plan} run={editedRun} onClosed={() => setEditedRun(null)} />}
    </>
  );
}
