import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { MinimumStatus } from './minimums';
import type { CableTypeStock } from './stock-totals';

export interface StockDescription {
  name: string;
  /** The reel count, the longest piece and the low end of an estimated total. */
  factsText: string;
  lowText: string | null;
}

export function useStockDescription(stock: CableTypeStock): StockDescription {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { name, reelCount, longestMm, lowEndMm, totalMm, minimum } = stock;

  function formatLowText(status: MinimumStatus): string {
    return t(status.totalMm === totalMm ? 'stock.low.status' : 'stock.low.statusOverall', {
      total: formatLength(status.totalMm),
      minimum: formatLength(status.minimumMm),
      shortfall: formatLength(status.minimumMm - status.totalMm),
    });
  }

  const facts = [
    reelCount === 0 ? t('stock.noReels') : t('stock.reelCount', { count: reelCount }),
    reelCount > 1 && t('stock.longest', { length: formatLength(longestMm) }),
    lowEndMm < totalMm && t('stock.lowEnd', { length: formatLength(lowEndMm) }),
  ];
  return {
    name: name ?? t('reels.detail.noCableType'),
    factsText: facts.filter(Boolean).join(' · '),
    lowText: minimum?.isLow ? formatLowText(minimum) : null,
  };
}
