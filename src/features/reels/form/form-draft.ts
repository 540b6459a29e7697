import type { MeasureDraft } from '@/features/measure/draft-schema';
import { defineDeviceState } from '@/utils/database/device-state';
import type { JacketColor, Reel } from '@/utils/database/schema/reels';

import { getStoredPhoto, type Photo } from '../photos/photo-files';

/** The reel form's input, other than the measurements. */
export interface DetailsDraft {
  name: string;
  reference: string;
  cableType: string;
  location: string;
  color: JacketColor | null;
  note: string;
  /** The text of How many, for a new reel. */
  countText: string;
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

/** Whether the last reel that the form added had a known length, and was not measured. */
export const wasLastLengthKnown = defineDeviceState<boolean>('wasLastLengthKnown');

export function createDetailsDraft(reel?: Reel): DetailsDraft {
  return {
    name: reel?.name ?? '',
    reference: reel?.reference ?? '',
    cableType: reel?.cableType ?? '',
    location: reel?.location ?? '',
    color: reel?.color ?? null,
    note: reel?.note ?? '',
    countText: '1',
    templateId: reel?.templateId ?? null,
    photo: reel ? getStoredPhoto(reel) : null,
  };
}
