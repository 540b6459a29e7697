import { useTranslation } from 'react-i18next';

import { useLengthFormat } from '@/utils/i18n/length-format';

import type { ListedReel } from './queries';

/** Returns the caption that follows a row's number, and the row's accessible name. */
export function useRowTexts(
  reel: ListedReel,
  showsLocation: boolean,
): { caption: string; label: string } {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { name, number, cableType, color, currentLengthMm } = reel;
  const location = showsLocation && reel.location;
  const cableTexts = [cableType, color && t(`reels.colors.${color}`)].filter(
    (text) => text && !name.toLowerCase().includes(text.toLowerCase()),
  );
  return {
    // The color's name has room only where the reel's name already gives the cable type.
    caption: [cableTexts[0], location].filter(Boolean).join(' · '),
    label: [
      name,
      t('reels.number', { number }),
      ...cableTexts,
      location,
      formatLength(currentLengthMm),
    ]
      .filter(Boolean)
      .join(', '),
  };
}
