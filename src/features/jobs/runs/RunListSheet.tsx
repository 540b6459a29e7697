import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SearchField } from '@/components/fields/SearchField';
import { CardList } from '@/components/layout/CardList';
import { EmptyState } from '@/components/layout/EmptyState';
import { useConfirm } from '@/components/overlays/Confirm';
import { Sheet } from '@/components/overlays/Sheet';
import { useSaveAndClose } from '@/components/overlays/use-save-and-close';
import { useSheet } from '@/components/overlays/use-sheet';
import { SPACING } from '@/components/theme';
import { useTranslation } from '@/utils/i18n/use-translation';
import { createSearchKey, splitSearchWords } from '@/utils/text';

import type { JobPlan } from '../plan/job-plan';
import { saveRuns } from '../plan/run-records';
import { useJobPlan } from '../use-job-plan';
import { usePlanFormat } from '../use-plan-format';
import { RunRow } from './RunRow';

const MAX_RUNS_WITHOUT_SEARCH = 8;

interface RunListSheetProps {
  initialPlan: JobPlan;
  onClosed: () => void;
}

/** The job's runs as they were entered. A row opens its run. */
export function RunListSheet({ initialPlan, onClosed }: RunListSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatCable, formatRunLabel } = usePlanFormat();
  const confirm = useConfirm();
  const sheet = useSheet(onClosed);
  const saveAndClose = useSaveAndClose(sheet);
  const plan = useJobPlan(initialPlan.job.id).data ?? initialPlan;
  const { job, runs } = plan;
  const [search, setSearch] = useState('');
  const searchKeys = useMemo(
    () =>
      runs.map((run) =>
        createSearchKey(
          [formatRunLabel(run), formatCable(run), run.origin, run.destination].join(' '),
        ),
      ),
    [formatCable, formatRunLabel, runs],
  );
  const words = splitSearchWords(search);
  const matchingRuns = runs.filter((_, index) =>
    words.every((word) => searchKeys[index]?.includes(word)),
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('jobs.run.deleteAllTitle'),
      message: t('jobs.run.deleteMessage'),
      confirmLabel: t('jobs.run.deleteAll'),
      isDestructive: true,
    });
    const runIds = runs.map((run) => run.id);
    if (isConfirmed) await saveAndClose((transaction) => saveRuns(transaction, job.id, [], runIds));
  }

  const deleteButton = (
    <Button
      label={t('jobs.run.deleteAll')}
      icon="trash"
      variant="danger"
      onPress={confirmDeletion}
      style={styles.deleteButton}
    />
  );

  return (
    <Sheet controller={sheet} title={t('jobs.run.editRuns')} isScrollable={false}>
      {initialPlan.runs.length > MAX_RUNS_WITHOUT_SEARCH && (
        <SearchField value={search} onChangeText={setSearch} />
      )}
      <CardList
        data={matchingRuns}
        resetKey={search}
        renderItem={({ item }) => <RunRow plan={plan} run={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="search-x"
            title={t(runs.length > 0 ? 'common.noMatches' : 'jobs.plan.emptyTitle')}
          />
        }
        ListFooterComponent={words.length === 0 && runs.length > 1 ? deleteButton : null}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ deleteButton: { marginTop: SPACING.md } });
