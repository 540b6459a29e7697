import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { ListedReel } from './queries';

interface RowTexts {
  /** The cable type or, if the name already gives that, the color. */
  caption: string | null;
  location: string | null;
  /** The accessible name. It starts with the visible texts in order, for voice control. */
  label: string;
}

export function useRowTexts(
  reel: ListedReel,
  showsLocation: boolean,
  warning: string | null = null,
): RowTexts {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { name, number, cableType, color, currentLengthMm } = reel;
  const location = showsLocation ? reel.location : null;
  const [caption = null, spokenDetail] = [cableType, color && t(`reels.colors.${color}`)].filter(
    (text) => text && !name.toLowerCase().includes(text.toLowerCase()),
  );
  const labelParts = [
    name,
    number,
    caption,
    warning,
    location,
    formatLength(currentLengthMm),
    spokenDetail,
  ];
  const label = labelParts.filter(Boolean).join(', ');
  return caption === null
    ? { caption: location, location: null, label }
    : { caption, location, label };
}
