import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/controls/ListRow';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { useTranslation } from '@/utils/i18n/use-translation';

function LegalScreen({ page }: { page: 'privacy' | 'terms' }): ReactNode {
  const { t } = useTranslation();
  const otherPage = page === 'privacy' ? 'terms' : 'privacy';
  const sections: Record<string, { title: string; body: string }> = t(`legal.${page}.sections`, {
    returnObjects: true,
  });

  return (
    <Screen title={t(`legal.${page}.title`)}>
      <Card>
        <Text variant="heading">{t(`legal.${page}.summary`)}</Text>
      </Card>
      {Object.values(sections).map(({ title, body }) => (
        <Section key={title} title={title}>
          <Text>{body}</Text>
        </Section>
      ))}
      <Section title={t('legal.seeAlso')}>
        <ListRow
          title={t(`legal.${otherPage}.title`)}
          onPress={() => router.replace(`/${otherPage}`)}
        />
      </Section>
    </Screen>
  );
}

export function PrivacyScreen(): ReactNode {
  return <LegalScreen page="privacy" />;
}

export function TermsScreen(): ReactNode {
  return <LegalScreen page="terms" />;
}
