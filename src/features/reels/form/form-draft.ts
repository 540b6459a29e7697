import type { MeasureDraft } from '@/features/measure/draft';
import { defineDeviceState } from '@/utils/database/device-state';
import type { Reel } from '@/utils/database/schema/reels';

import type { Photo } from '../photos/photo-files';

/** The reel form's input, other than the measurements. */
export interface DetailsDraft {
  name: string;
  reference: string;
  cableType: string;
  location: string;
  templateId: string | null;
  photo: Photo | null;
}

export interface ReelFormDraft {
  /** Null for a new reel. */
  reelId: string | null;
  details: DetailsDraft;
  measure: MeasureDraft;
}

/** Holds the form while the camera or the photo picker is open: Android may end the app then. */
export const suspendedReelForm = defineDeviceState<ReelFormDraft>('suspendedReelForm');

export function createDetailsDraft(reel?: Reel): DetailsDraft {
  return {
    name: reel?.name ?? '',
    reference: reel?.reference ?? '',
    cableType: reel?.cableType ?? '',
    location: reel?.location ?? '',
    templateId: reel?.templateId ?? null,
    photo: reel?.photoFileName ? { fileName: reel.photoFileName } : null,
  };
}
