import type { PickerOption } from '@/components/overlays/PickerSheet';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { StockGroup } from './stock-totals';

/** Returns a function that names a location, or all locations for null. */
export function useLocationLabel(): (location: StockGroup | null) => string {
  const { t } = useTranslation();
  return (location) =>
    location ? (location.name ?? t('stock.noLocation')) : t('stock.allLocations');
}

/** Returns a function that describes a location for a picker. */
export function useLocationOption(): (location: StockGroup) => PickerOption<number> {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const formatLocation = useLocationLabel();
  return (location) => ({
    value: location.id,
    label: formatLocation(location),
    description: `${t('stock.reelCount', { count: location.reelCount })} · ${formatLength(location.totalMm)}`,
  });
}
