import { createURL } from 'expo-linking';

import { findReels } from '@/features/ledger/reel-records';
import type { ReelLabel } from '@/features/reports/report';
import { useShareReport } from '@/features/reports/use-share-report';
import type { Reel } from '@/utils/database/schema/reels';
import { useTranslation } from '@/utils/i18n/use-translation';

/** Returns a function that shares a sheet with one label for each reel, in order of number. */
export function useShareLabels(): (reelIds: readonly string[]) => Promise<void> {
  const { t } = useTranslation();
  const shareReport = useShareReport();

  function createLabel({ id, number, name, cableType, color, reference }: Reel): ReelLabel {
    const cable = [cableType !== name && cableType, color && t(`reels.colors.${color}`)];
    const lines = [
      cable.filter(Boolean).join(' · '),
      reference ? t('reports.reel.reference', { reference }) : '',
    ];
    return { number, name, lines: lines.filter(Boolean), url: createURL(`reels/${id}`) };
  }

  return (reelIds) =>
    shareReport(async (database) => {
      const reels = await database.read((session) => findReels(session, reelIds));
      const labels = reels.map(createLabel).sort((first, second) => first.number - second.number);
      return { kind: 'labels', subject: null, blocks: [{ type: 'labels', labels }] };
    });
}
