import { useCatalogMeasureForm } from '@/features/catalog/cable-sizes/use-catalog-measure-form';
import { fillDraftFromReel } from '@/features/measure/draft-changes';
import type { MeasureDraft } from '@/features/measure/draft-schema';
import { type InputMethod, TOP_LAYER_FRACTIONS } from '@/features/measure/fields';
import { useImpliedCable } from '@/features/measure/use-implied-cable';
import type { MeasureForm } from '@/features/measure/use-measure-form';
import type { Reel } from '@/utils/database/schema/reels';

interface ReelMeasureOptions {
  method: InputMethod;
  /** Starts from the stored outer diameter and top layer. Otherwise they are empty. */
  keepsOuterDiameter: boolean;
  calibrationLengthMm: number | null;
}

function createReelDraft(
  emptyDraft: MeasureDraft,
  reel: Reel,
  { method, keepsOuterDiameter }: ReelMeasureOptions,
): MeasureDraft {
  const { innerMark, jacketMark, readings } = reel;
  const draft = fillDraftFromReel(
    emptyDraft,
    keepsOuterDiameter ? reel : { ...reel, outerDiameterMm: null },
  );
  const topLayerFraction = TOP_LAYER_FRACTIONS.find(
    (fraction) => keepsOuterDiameter && fraction === readings.topLayerFraction,
  );
  return {
    ...draft,
    method,
    entries: { ...draft.entries, innerMark: innerMark?.value ?? '' },
    markUnit: (innerMark ?? jacketMark)?.unit ?? draft.markUnit,
    topLayerFraction: topLayerFraction ?? null,
  };
}

/** A form filled with what a reel, or else its cable type, remembers. */
export function useReelMeasureForm(reel: Reel, options: ReelMeasureOptions): MeasureForm {
  const form = useCatalogMeasureForm({
    createInitialDraft: (emptyDraft) => createReelDraft(emptyDraft, reel, options),
    reel,
    calibrationLengthMm: options.calibrationLengthMm,
  });
  useImpliedCable(form, reel.cableType);
  return form;
}
