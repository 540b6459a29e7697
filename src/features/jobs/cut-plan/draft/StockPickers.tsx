import Cable from 'lucide-react-native/icons/cable';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/layout/EmptyState';
import { QueryView } from '@/components/layout/QueryView';
import { type PickerOption, PickerSheet } from '@/components/overlays/PickerSheet';
import { useDatabaseQuery } from '@/utils/database/use-database-query';

import type { PlanSettings } from '../cut-plan';
import { listStockChoices } from '../plan-queries';
import { useUpdatePlan } from '../use-update-plan';

interface StockPickerProps {
  title: string;
  /** Null lists cable types. A cable type lists its locations. */
  cableTypeId: number | null;
  /** Options that precede those from the stock. */
  leadingOptions?: PickerOption<string>[];
  value: string;
  emptyState?: ReactNode;
  onSelect: (value: string) => unknown;
  onClosed: () => void;
}

function StockPicker({
  cableTypeId,
  leadingOptions = [],
  value,
  emptyState,
  ...sheetProps
}: StockPickerProps): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(['cutPlanChoices', cableTypeId], (session) =>
    listStockChoices(session, cableTypeId),
  );
  if (query.isPending) return null;
  const stockOptions = (query.data ?? []).map(({ name, reelCount }) => ({
    value: name,
    label: name,
    description: t('cutPlan.stock.reelCount', { count: reelCount }),
  }));
  const hasOptions = stockOptions.length > 0;
  return (
    <PickerSheet options={[...leadingOptions, ...stockOptions]} value={value} {...sheetProps}>
      {!hasOptions && <QueryView query={query}>{() => emptyState}</QueryView>}
    </PickerSheet>
  );
}

interface SettingPickerProps {
  settings: PlanSettings;
  onClosed: () => void;
}

export function CableTypePicker({ settings, onClosed }: SettingPickerProps): ReactNode {
  const { t } = useTranslation();
  const updatePlan = useUpdatePlan();

  async function selectCableType(cableType: string): Promise<void> {
    if (cableType !== settings.cableType) await updatePlan({ cableType, location: null });
  }

  return (
    <StockPicker
      title={t('reels.fields.cableType')}
      cableTypeId={null}
      value={settings.cableType}
      emptyState={
        <EmptyState
          icon={Cable}
          title={t('cutPlan.noCableTypes.title')}
          message={t('cutPlan.noCableTypes.message')}
        />
      }
      onSelect={selectCableType}
      onClosed={onClosed}
    />
  );
}

export function LocationPicker({ settings, onClosed }: SettingPickerProps): ReactNode {
  const { t } = useTranslation();
  const updatePlan = useUpdatePlan();
  return (
    <StockPicker
      title={t('reels.fields.location')}
      cableTypeId={settings.cableTypeId}
      leadingOptions={[{ value: '', label: t('cutPlan.stock.allLocations') }]}
      value={settings.location ?? ''}
      onSelect={(location) => updatePlan({ location: location || null })}
      onClosed={onClosed}
    />
  );
}
