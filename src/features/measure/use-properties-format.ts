import type { CableSize } from '@/utils/database/schema/cable-size';
import type { ReelProperties } from '@/utils/database/schema/reels';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';
import { convertFromMm, isImperialUnit, type Unit } from '@/utils/units';

/** Each resolves 0.1 mm or less. */
const FRACTION_DIGITS: Record<Unit, number> = { mm: 2, cm: 3, m: 4, in: 3, ft: 4 };

function useSizeFormat(unit: Unit): (...sizesMm: (number | null | undefined)[]) => string {
  const { formatInput } = useLocale();
  return (...sizesMm) => {
    const texts = sizesMm
      .flatMap((sizeMm) => sizeMm ?? [])
      .map((sizeMm) => formatInput(convertFromMm(sizeMm, unit), FRACTION_DIGITS[unit]));
    return texts.length > 0 ? `${texts.join('×')}\u00a0${unit}` : '';
  };
}

/** Returns a function that formats `6.5 mm` or `10×5 mm`, in the smallest unit of `unit`'s system. */
export function useCableSizeFormat(unit: Unit): (size: Partial<CableSize>) => string {
  const formatSize = useSizeFormat(isImperialUnit(unit) ? 'in' : 'mm');
  return (size) => formatSize(size.cableDiameterMm, size.cableWidthMm, size.cableThicknessMm);
}

/** Returns a function that formats `Core 400 mm · Width 500 mm · Cable 20 mm · Fill 0.785`. */
export function usePropertiesFormat(unit: Unit): (properties: Partial<ReelProperties>) => string {
  const { t } = useTranslation();
  const { formatInput } = useLocale();
  const formatSize = useSizeFormat(unit);
  const formatCableSize = useCableSizeFormat(unit);
  return (properties) => {
    const sizes = [
      ['core', formatSize(properties.coreDiameterMm)],
      ['width', formatSize(properties.widthMm)],
      ['cable', formatCableSize(properties)],
      ['flange', formatSize(properties.flangeDiameterMm)],
    ] as const;
    const parts = sizes
      .filter(([, text]) => text !== '')
      .map(([name, text]) => `${t(`measure.diagram.${name}`)} ${text}`);
    if (properties.fillCoefficient) {
      const coefficient = formatInput(properties.fillCoefficient, 3);
      parts.push(
        t(properties.isCalibrated ? 'measure.calibratedFill' : 'measure.fill', { coefficient }),
      );
    }
    return parts.join(' · ');
  };
}
