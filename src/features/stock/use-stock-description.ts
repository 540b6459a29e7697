import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { MinimumStatus } from './minimums';
import type { CableTypeStock } from './stock-totals';

export interface StockDescription {
  name: string;
  /** The reel count, the longest piece and the low end of an estimated total. */
  factsText: string;
  lowText: string | null;
  /** The colors that have run out, while the type still has others. */
  depletedText: string | null;
}

export function useStockDescription(stock: CableTypeStock): StockDescription {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { name, reelCount, emptyReelCount, longestMm, lowEndMm, totalMm, minimum } = stock;

  function formatLowText(status: MinimumStatus): string {
    return t(status.totalMm === totalMm ? 'stock.low.status' : 'stock.low.statusOverall', {
      total: formatLength(status.totalMm),
      minimum: formatLength(status.minimumMm),
      shortfall: formatLength(status.minimumMm - status.totalMm),
    });
  }

  const colors = stock.depletedColors.map((color) => t(`reels.colors.${color}`)).join(', ');
  const reels = reelCount === 0 ? t('stock.noReels') : t('stock.reelCount', { count: reelCount });
  const facts = [
    emptyReelCount === 0 ? reels : t('stock.withEmpty', { reels, count: emptyReelCount }),
    reelCount - emptyReelCount > 1 && t('stock.longest', { length: formatLength(longestMm) }),
    lowEndMm < totalMm && t('stock.lowEnd', { length: formatLength(lowEndMm) }),
  ];
  return {
    name: name ?? t('reels.detail.noCableType'),
    factsText: facts.filter(Boolean).join(' · '),
    lowText: minimum?.isLow ? formatLowText(minimum) : null,
    depletedText: colors !== '' && totalMm > 0 ? t('stock.depleted', { colors }) : null,
  };
}
