import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TitleBarButton } from '@/components/controls/TitleBarButton';
import { usePickOption } from '@/components/overlays/use-pick-option';
import { useSaveOperation } from '@/components/use-save';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { Stock } from '../stock-totals';
import { useLocationOption } from '../use-location-options';
import { startCount } from './count-records';

/** Starts or resumes the count of the location that `stock` shows, or else asks which to count. */
export function CountButton({ stock: { locations, location } }: { stock: Stock }): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const pickOption = usePickOption();
  const saveOperation = useSaveOperation();
  const buildOption = useLocationOption();
  if (locations.length === 0) return null;

  async function openCount(): Promise<void> {
    const options = (location ? [location] : locations).map(buildOption);
    const locationId =
      options.length === 1 ? options[0]?.value : await pickOption(t('count.pickLocation'), options);
    if (locationId === undefined) return;
    // Stock shows a count only once it has an answer.
    const result = await saveOperation((database) =>
      database.write((transaction) => startCount(transaction, locationId), { isBackground: true }),
    );
    if (result.isSaved) router.navigate(`/counts/${result.value}`);
  }

  return (
    <TitleBarButton
      label={t('count.action')}
      icon="clipboard-check"
      isLocked={isLocked}
      onPress={() => runPremium(openCount)}
    />
  );
}
