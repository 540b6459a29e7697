import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { LiveRegion } from '@/components/display/LiveRegion';
import { Notice } from '@/components/display/Notice';
import { CardSegment } from '@/components/layout/CardSegment';
import { FileCard } from '@/components/layout/FileCard';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { SPACING } from '@/components/theme';
import { useBatchUndo } from '@/features/movements/use-batch-undo';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useTranslation } from '@/utils/i18n/use-translation';

import { ImportCounts } from './ImportCounts';
import { describeOmissions } from './omissions';
import { ProblemRow } from './PreviewRows';
import type { ImportDraft } from './use-import-draft';

export interface FinishedImport {
  batchId: number;
  /** The draft as it was confirmed. */
  draft: ImportDraft;
}

interface ImportResultProps extends FinishedImport {
  onChooseFile: () => unknown;
  onUndone: () => void;
}

/** Reports what an import saved and what it left out. */
export function ImportResult({
  batchId,
  draft,
  onChooseFile,
  onUndone,
}: ImportResultProps): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const { confirmUndo } = useBatchUndo();
  const { changes, problems } = draft.plan;
  const title = t('spreadsheets.import.done');
  const unselectedCount = changes.length - draft.selectedChanges.size;

  async function undoImport(): Promise<void> {
    if (await confirmUndo(batchId)) onUndone();
  }

  const header = (
    <View style={styles.header}>
      <LiveRegion role="alert" message={title}>
        <FileCard icon="circle-check" title={title} description={draft.file.name}>
          <ImportCounts draft={draft} stage="done" />
          {unselectedCount > 0 && (
            <Notice message={t('spreadsheets.omissions.changes', { count: unselectedCount })} />
          )}
          {describeOmissions(draft, t).map((message) => (
            <Notice key={message} message={message} />
          ))}
        </FileCard>
      </LiveRegion>
      <Button
        icon="undo-2"
        label={t('spreadsheets.import.undo')}
        isLocked={isLocked}
        onPress={() => runPremium(undoImport)}
      />
      <Button
        icon="folder-open"
        label={t('spreadsheets.import.chooseAnother')}
        onPress={onChooseFile}
      />
      {problems.length > 0 && <Section title={t('spreadsheets.counts.done.skipped')} />}
    </View>
  );
  return (
    <Screen
      title={t('spreadsheets.import.title')}
      isScrollable={false}
      footer={
        <Button
          variant="primary"
          size="large"
          label={t('spreadsheets.import.showReels')}
          onPress={() => router.dismissTo('/reels')}
        />
      }
    >
      <List
        data={problems}
        ItemSeparatorComponent={null}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === problems.length - 1}>
            <ProblemRow problem={item} />
          </CardSegment>
        )}
        ListHeaderComponent={header}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
