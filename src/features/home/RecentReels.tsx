import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { CardRows } from '@/components/layout/CardRows';
import { QueryView } from '@/components/layout/QueryView';
import { Section } from '@/components/layout/Section';
import { NoReels } from '@/features/reels/list/NoReels';
import { type ListedReel, listRecentReels } from '@/features/reels/list/queries';
import { ReelRow } from '@/features/reels/list/ReelRow';
import { useLowCableTypeIds } from '@/features/stock/use-low-stock';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';
import { openTab } from '@/utils/navigation';

function openReel({ id }: ListedReel): void {
  router.navigate(`/reels/${id}`);
}

export function RecentReels(): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(['recentReels'], listRecentReels);
  const lowCableTypeIds = useLowCableTypeIds();
  const allReelsButton = (
    <Button
      variant="plain"
      label={t('home.links.reels')}
      icon="chevron-right"
      style={styles.link}
      onPress={() => openTab('/reels')}
    />
  );
  return (
    <Section title={t('home.recent')} action={allReelsButton}>
      <QueryView query={query}>
        {(reels) =>
          reels.length === 0 ? (
            <NoReels />
          ) : (
            <CardRows>
              {reels.map((reel) => (
                <ReelRow
                  key={reel.id}
                  reel={reel}
                  onOpen={openReel}
                  isLow={lowCableTypeIds.has(reel.cableTypeId)}
                />
              ))}
            </CardRows>
          )
        }
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({ link: { flexDirection: 'row-reverse', paddingHorizontal: 0 } });
