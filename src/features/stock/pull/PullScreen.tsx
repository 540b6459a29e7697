import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { useLayout } from '@/components/layout/LayoutProvider';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { useDiscardGuard } from '@/components/overlays/use-discard-guard';
import { PremiumRoute } from '@/features/premium/PremiumRoute';
import { usePremiumGate } from '@/features/premium/use-premium-gate';

import { PullPreview } from './PullPreview';
import { type PullDraft, PullSheet } from './PullSheet';
import { ReelChecklist } from './ReelChecklist';
import { usePulledReels } from './use-pulled-reels';

function SelectionCard({ reelIds }: { reelIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const query = usePulledReels(reelIds);
  return (
    <Card>
      <Text variant="heading">{t('stock.pull.selectedCount', { count: reelIds.length })}</Text>
      {reelIds.length === 0 && <Text color="muted">{t('stock.pull.hint')}</Text>}
      <QueryView query={query}>
        {(reels) => <PullPreview reels={reels} lengthMm={null} />}
      </QueryView>
    </Card>
  );
}

/** Keeps the reels and the job after a save, because the same reels usually serve the next pull. */
function PullForm(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { isLocked, runPremium } = usePremiumGate();
  const [reelIds, setReelIds] = useState<string[]>([]);
  const [draft, setDraft] = useState<PullDraft>({ lengthMm: null, job: '', note: '' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useDiscardGuard(draft.lengthMm !== null || draft.note !== '');

  function closeSheet(editedDraft: PullDraft): void {
    setDraft(editedDraft);
    setIsSheetOpen(false);
  }

  return (
    <Screen
      title={t('stock.pull.title')}
      isScrollable={false}
      aside={isWide && <SelectionCard reelIds={reelIds} />}
      footer={
        reelIds.length > 0 && (
          <Button
            variant="primary"
            label={t('stock.pull.next', { count: reelIds.length })}
            isLocked={isLocked}
            onPress={() => runPremium(() => setIsSheetOpen(true))}
          />
        )
      }
    >
      <ReelChecklist selectedIds={reelIds} onChange={setReelIds} />
      {isSheetOpen && (
        <PullSheet
          reelIds={reelIds}
          draft={draft}
          onClosed={closeSheet}
          onSaved={() => setDraft(({ job }) => ({ lengthMm: null, job, note: '' }))}
        />
      )}
    </Screen>
  );
}

export function PullScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PremiumRoute title={t('stock.pull.title')}>
      <PullForm />
    </PremiumRoute>
  );
}
