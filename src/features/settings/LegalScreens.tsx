import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';

function LegalScreen({ page }: { page: 'privacy' | 'terms' }): ReactNode {
  const { t } = useTranslation();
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
    </Screen>
  );
}

export function PrivacyScreen(): ReactNode {
  return <LegalScreen page="privacy" />;
}

export function TermsScreen(): ReactNode {
  return <LegalScreen page="terms" />;
}
