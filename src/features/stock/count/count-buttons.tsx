// The actions on a whole count.
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { TitleBarButton } from '@/components/controls/TitleBarButton';
import { useToast } from '@/components/overlays/Toast';
import { usePickOption } from '@/components/overlays/use-pick-option';
import { useRead } from '@/components/use-read';
import { useSave } from '@/components/use-save';
import { useBatchUndo } from '@/features/movements/use-batch-undo';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useReportFormat } from '@/features/reports/use-report-format';
import { useShareReport } from '@/features/reports/use-share-report';
import { useTranslation } from '@/utils/i18n/use-translation';
import { navigateBack } from '@/utils/navigation';

import { type Count, type FinishedCount, listReelsElsewhere, readCount } from './count-queries';
import { addFoundReel, finishCount, UNANSWERED_POLICIES } from './count-records';
import { buildCountReport } from './count-report';
import { formatReelCaption } from './reel-caption';

export function AddFoundReelButton({ count }: { count: Count }): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const pickOption = usePickOption();
  const read = useRead();
  const save = useSave();
  const showToast = useToast();

  async function pickReel(): Promise<void> {
    const reels = await read((session) => listReelsElsewhere(session, count.locationId));
    if (!reels) return;
    if (reels.length === 0) return showToast({ message: t('count.add.none') });
    const options = reels.map((reel) => ({
      value: reel,
      label: `${reel.number} · ${reel.name}`,
      description: formatReelCaption(reel.name, [reel.reference, reel.cableType, reel.location]),
    }));
    const reel = await pickOption(t('count.add.title'), options);
    if (!reel) return;
    const { isSaved } = await save((transaction) => addFoundReel(transaction, count, reel.id));
    if (isSaved) showToast({ message: t('count.add.done', { name: reel.name }) });
  }

  return (
    <TitleBarButton
      label={t('count.add.action')}
      icon="plus"
      isLocked={isLocked}
      onPress={() => runPremium(pickReel)}
    />
  );
}

export function FinishCountButton({ count }: { count: Count }): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const pickOption = usePickOption();
  const read = useRead();
  const save = useSave();

  async function submitCount(): Promise<void> {
    // `count` can lack the last answer. This read is queued behind that answer's write.
    const lines = (await read((session) => readCount(session, count.id)))?.lines;
    if (!lines) return;
    const values = { count: lines.filter(({ status }) => status === 'unanswered').length };
    const options = UNANSWERED_POLICIES.map((value) => ({
      value,
      label: t(`count.unanswered.${value}`),
    }));
    const policy =
      values.count === 0
        ? 'omitted'
        : await pickOption(t('count.unanswered.title', values), options);
    // Without any answer there is no result to keep.
    if (policy === 'omitted' && values.count === lines.length) return navigateBack();
    if (policy) await save((transaction) => finishCount(transaction, count.id, policy));
  }

  return (
    <Button
      variant="primary"
      label={t('count.finish')}
      isLocked={isLocked}
      onPress={() => runPremium(submitCount)}
    />
  );
}

export function UndoCountButton({ count }: { count: Count }): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const { confirmUndo } = useBatchUndo();

  async function undoCount(): Promise<void> {
    if (await confirmUndo(count.id)) navigateBack();
  }

  return (
    <Button
      variant="plain"
      icon="undo-2"
      label={t('movements.batch.actions.count')}
      isLocked={isLocked}
      onPress={() => runPremium(undoCount)}
    />
  );
}

export function ShareCountButton({ count }: { count: FinishedCount }): ReactNode {
  const { t } = useTranslation();
  const format = useReportFormat();
  const shareReport = useShareReport();
  return (
    <IconButton
      label={t('reports.share')}
      icon="share"
      onPress={() => shareReport(() => buildCountReport(count, format))}
    />
  );
}
