import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/layout/QueryView';
import { Section } from '@/components/layout/Section';
import { NoReels } from '@/features/reels/list/NoReels';
import { listRecentReels } from '@/features/reels/list/queries';
import { ReelRow } from '@/features/reels/list/ReelRow';
import { useLowCableTypeIds } from '@/features/stock/use-low-stock';
import type { Reel } from '@/utils/database/schema/reels';
import { useDatabaseQuery } from '@/utils/database/use-database-query';

function openReel({ id }: Reel): void {
  router.navigate(`/reels/${id}`);
}

export function RecentReels(): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(['recentReels'], listRecentReels);
  const lowCableTypeIds = useLowCableTypeIds();
  return (
    <Section title={t('home.recent')}>
      <QueryView query={query}>
        {(reels) =>
          reels.length === 0 ? (
            <NoReels />
          ) : (
            reels.map((reel) => (
              <ReelRow
                key={reel.id}
                reel={reel}
                onOpen={openReel}
                isLow={lowCableTypeIds.has(reel.cableTypeId)}
              />
            ))
          )
        }
      </QueryView>
    </Section>
  );
}
