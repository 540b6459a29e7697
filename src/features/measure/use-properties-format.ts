import { useTranslation } from 'react-i18next';

import type { ReelProperties } from '@/utils/database/schema/reels';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { convertFromMm, type Unit } from '@/utils/units';

const SUMMARY_PARTS = [
  ['core', ['coreDiameterMm']],
  ['width', ['widthMm']],
  ['cable', ['cableDiameterMm', 'cableWidthMm', 'cableThicknessMm']],
  ['flange', ['flangeDiameterMm']],
] as const;

/** Returns a function that formats `Core 400 mm · Width 500 mm · Cable 20 mm · Fill 0.785`. */
export function usePropertiesFormat(unit: Unit): (properties: Partial<ReelProperties>) => string {
  const { t } = useTranslation();
  const { formatInput } = useLocale();
  return (properties) => {
    const parts = SUMMARY_PARTS.flatMap(([name, columns]) => {
      const sizes = columns
        .flatMap((column) => properties[column] ?? [])
        .map((sizeMm) => formatInput(convertFromMm(sizeMm, unit), 3));
      return sizes.length > 0
        ? [`${t(`measure.diagram.${name}`)} ${sizes.join('×')}\u00a0${unit}`]
        : [];
    });
    if (properties.fillCoefficient) {
      const coefficient = formatInput(properties.fillCoefficient, 3);
      parts.push(
        t(properties.isCalibrated ? 'measure.calibratedFill' : 'measure.fill', { coefficient }),
      );
    }
    return parts.join(' · ');
  };
}
