import { createDraft, fillDraft } from '@/features/measure/draft';
import type { InputMethod } from '@/features/measure/fields';
import { type MeasureForm, useMeasureForm } from '@/features/measure/use-measure-form';
import { useSettings } from '@/features/settings/SettingsProvider';
import { useRememberUnit } from '@/features/settings/use-remember-unit';
import type { Reel } from '@/utils/database/schema/reels';

/** A form filled from a reel, with `outerDiameterMm` in place of the stored outer diameter. */
export function useReelMeasureForm(
  reel: Reel,
  method: InputMethod,
  outerDiameterMm: number | null,
): MeasureForm {
  const settings = useSettings();
  const fillCoefficient = reel.fillCoefficient ?? settings.defaultFillCoefficient;
  return useMeasureForm({
    createInitialDraft: () => ({
      ...fillDraft(createDraft(settings), { ...reel, outerDiameterMm, fillCoefficient }),
      method,
      markUnit: reel.jacketMark?.unit ?? settings.lengthUnit,
    }),
    onUnitChange: useRememberUnit(),
    reel,
  });
}
