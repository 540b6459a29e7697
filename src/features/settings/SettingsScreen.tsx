import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { ListRow } from '@/components/controls/ListRow';
import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import { CardRows } from '@/components/layout/CardRows';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { ManageSubscriptionButton } from '@/features/premium/ManageSubscriptionButton';
import { usePremium } from '@/features/premium/PremiumProvider';
import { PremiumStatus } from '@/features/premium/PremiumStatus';
import { RestorePurchasesButton } from '@/features/premium/RestorePurchasesButton';
import { useTranslation } from '@/utils/i18n/use-translation';

import { DisplaySection } from './DisplaySection';
import { MeasuringSection } from './MeasuringSection';
import { useBackupStatus } from './use-backup-status';

function PremiumSection(): ReactNode {
  const { t } = useTranslation();
  const { isPremium } = usePremium();
  return (
    <Section title={t('settings.sections.premium')}>
      <PremiumStatus />
      {!isPremium && (
        <Button
          variant="primary"
          label={t('premium.locked.action')}
          onPress={() => router.navigate('/paywall')}
        />
      )}
      <RestorePurchasesButton />
      <ManageSubscriptionButton />
    </Section>
  );
}

function DataSection(): ReactNode {
  const { t } = useTranslation();
  const backupStatus = useBackupStatus();
  return (
    <Section title={t('settings.sections.data')}>
      <CardRows>
        <ListRow
          icon="tags"
          title={t('names.title')}
          subtitle={t('names.subtitle')}
          onPress={() => router.navigate('/names')}
        />
        <ListRow
          icon="database-backup"
          title={t('settings.backup.title')}
          subtitle={backupStatus}
          onPress={() => router.navigate('/backup')}
        />
        <ListRow
          icon="file-spreadsheet"
          title={t('settings.spreadsheets.title')}
          subtitle={t('settings.spreadsheets.subtitle')}
          onPress={() => router.navigate('/spreadsheets')}
        />
      </CardRows>
    </Section>
  );
}

function AboutSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.sections.about')}>
      <Notice message={t('settings.disclaimer')} />
      <CardRows>
        <ListRow
          icon="shield-check"
          title={t('legal.privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          icon="file-text"
          title={t('legal.terms.title')}
          onPress={() => router.navigate('/terms')}
        />
      </CardRows>
      <Text variant="caption" color="muted" align="center">
        {t('common.appName')} {Constants.expoConfig?.version}
      </Text>
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  // The left pane on a tablet. On a phone they follow the preferences, which are used more often.
  const appSections = (
    <>
      <PremiumSection />
      <AboutSection />
    </>
  );

  return (
    <Screen title={t('settings.title')} aside={isWide && appSections}>
      <MeasuringSection />
      <DisplaySection />
      <DataSection />
      {!isWide && appSections}
    </Screen>
  );
}
