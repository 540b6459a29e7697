import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/layout/EmptyState';
import { SPACING } from '@/components/theme';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useCreateReelAction } from './use-create-reel-action';

export function NoReels(): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  return (
    <View style={styles.container}>
      <EmptyState
        icon="disc-3"
        title={t('reels.empty.title')}
        message={t('reels.empty.message')}
        action={useCreateReelAction()}
      />
      <Button
        label={t('reels.list.import')}
        icon="file-spreadsheet"
        isLocked={isLocked}
        onPress={() => runPremium(() => router.navigate('/import'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
