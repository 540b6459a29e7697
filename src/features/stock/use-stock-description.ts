import { useTranslation } from 'react-i18next';

import { useLengthFormat } from '@/utils/i18n/length-format';

import type { MinimumStatus } from './minimums';
import type { CableTypeStock } from './stock-totals';

interface StockDescription {
  name: string;
  reelsText: string;
  estimateText: string | null;
  lowText: string | null;
}

/** Returns the texts that describe a cable type's stock. */
export function useStockDescription(stock: CableTypeStock): StockDescription {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { cableType, reelCount, longestMm, lowEndMm, totalMm, minimum } = stock;

  function formatLowText(status: MinimumStatus): string {
    return t(status.totalMm === totalMm ? 'stock.low.status' : 'stock.low.statusOverall', {
      total: formatLength(status.totalMm),
      minimum: formatLength(status.minimumMm),
    });
  }

  const countText = t('stock.reelCount', { count: reelCount });
  const longestText = t('stock.longest', { length: formatLength(longestMm) });
  return {
    name: cableType ?? t('reels.detail.noCableType'),
    reelsText: reelCount === 0 ? t('stock.noReels') : `${countText} · ${longestText}`,
    estimateText:
      lowEndMm < totalMm ? t('stock.includesEstimates', { length: formatLength(lowEndMm) }) : null,
    lowText: minimum?.isLow ? formatLowText(minimum) : null,
  };
}
