import { useLocales } from 'expo-localization';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Card } from '@/components/layout/Card';
import { applyImperialUnits } from '@/features/measure/draft-changes';
import type { MeasureForm } from '@/features/measure/use-measure-form';
import { useSettings, useUpdateSettings } from '@/features/settings/SettingsProvider';
import { useDatabase } from '@/utils/database/DatabaseProvider';
import { defineDeviceState } from '@/utils/database/device-state';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';

/** True once the user has accepted the offer, declined it, or calculated a length without it. */
const isImperialOfferOver = defineDeviceState<boolean>('isImperialOfferOver');

interface ImperialUnitsOfferProps {
  form: MeasureForm;
  onAccepted: () => void;
}

/** Offers feet and inches, once, on a device that is set to US measures. */
export function ImperialUnitsOffer({ form, onAccepted }: ImperialUnitsOfferProps): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { lengthUnit } = useSettings();
  const updateSettings = useUpdateSettings();
  const [{ measurementSystem, regionCode }] = useLocales();
  const usesUsMeasures = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  const { data: isOver } = useDatabaseQuery(['isImperialOfferOver'], isImperialOfferOver.read, {
    enabled: usesUsMeasures && lengthUnit === 'm',
  });
  // The offer stays in place for this visit, so that the fields do not move when a result appears.
  const [status, setStatus] = useState<'hidden' | 'shown' | 'answered'>('hidden');
  if (status === 'hidden' && isOver === null) setStatus('shown');

  const endsOffer = status === 'answered' || (status === 'shown' && form.measurement !== null);
  useEffect(() => {
    if (!endsOffer) return;
    database
      .write((transaction) => isImperialOfferOver.write(transaction, true))
      .catch((error: unknown) => console.warn('Writing isImperialOfferOver failed', error));
  }, [database, endsOffer]);

  async function acceptOffer(): Promise<void> {
    if (!(await updateSettings({ lengthUnit: 'ft' }))) return;
    form.actions.updateDraft((draft) =>
      applyImperialUnits(draft, (field) => form.readField(field).value),
    );
    onAccepted();
    setStatus('answered');
  }

  if (status !== 'shown') return null;
  return (
    <Card style={styles.offer}>
      <Button
        label={t('calculator.useImperial')}
        icon="ruler"
        variant="plain"
        onPress={acceptOffer}
        style={styles.acceptButton}
      />
      <IconButton
        label={t('calculator.keepMetric')}
        icon="x"
        onPress={() => setStatus('answered')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', gap: 0, padding: 0 },
  acceptButton: { flex: 1, justifyContent: 'flex-start' },
});
