import type { ReactNode } from 'react';

import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { getSubscriptionStatus } from './entitlement';
import { usePremium } from './PremiumProvider';

export function PremiumStatus(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { isPremium, entitlement } = usePremium();
  const status = getSubscriptionStatus(entitlement, isPremium);
  const expiresAt = entitlement?.expiresAt ?? null;
  const color = isPremium ? 'good' : 'text';

  return (
    <Card>
      <Row>
        <Icon icon={isPremium ? 'badge-check' : 'lock'} color={color} />
        <Text variant="heading" color={color}>
          {t(`premium.status.${status}.title`)}
        </Text>
      </Row>
      {status !== 'free' && expiresAt !== null && (
        <Text>{t(`premium.status.${status}.expiry`, { date: formatDate(expiresAt) })}</Text>
      )}
      {!isPremium && <Text color="muted">{t('premium.alwaysFree')}</Text>}
    </Card>
  );
}
