import { router } from 'expo-router';
import Disc from 'lucide-react-native/icons/disc-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/layout/EmptyState';
import { SPACING } from '@/components/theme';
import { usePremiumGate } from '@/features/premium/use-premium-gate';

import { useCreateReelAction } from './use-create-reel-action';

export function NoReels(): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  return (
    <View style={styles.container}>
      <EmptyState
        icon={Disc}
        title={t('reels.empty.title')}
        message={t('reels.empty.message')}
        action={useCreateReelAction()}
      />
      <Button
        label={t('reels.list.import')}
        icon={FileSpreadsheet}
        isLocked={isLocked}
        onPress={() => runPremium(() => router.navigate('/import'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
