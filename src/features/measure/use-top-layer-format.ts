import { useTranslation } from '@/utils/i18n/use-translation';

import type { TopLayerFraction } from './fields';

const FRACTION_TEXTS = { 0.75: '3/4', 0.5: '1/2', 0.25: '1/4' };

export function useTopLayerFormat(): (fraction: TopLayerFraction | null) => string {
  const { t } = useTranslation();
  return (fraction) => {
    if (fraction === null) return t('measure.topLayer.unknown');
    return fraction === 1 ? t('measure.topLayer.full') : FRACTION_TEXTS[fraction];
  };
}
