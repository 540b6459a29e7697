import { useState } from 'react';

import { useDatabase } from '@/utils/database/DatabaseProvider';

import type { Photo } from '../photos/photo-files';
import type { PickResult } from '../photos/pick-photo';
import { type ReelFormDraft, suspendedReelForm } from './form-draft';

export interface PhotoPicker {
  /** `picking` lasts until the photo has been resized, which is after the system picker closes. */
  status: PickResult['status'] | 'picking' | 'failed' | null;
  pickPhoto: (launchPicker: () => Promise<PickResult>) => Promise<void>;
}

/** Stores `draft` while the system picker is open, because Android may end the app behind it. */
export function usePhotoPicker(
  draft: ReelFormDraft,
  onPicked: (photo: Photo) => void,
): PhotoPicker {
  const database = useDatabase();
  const [status, setStatus] = useState<PhotoPicker['status']>(null);

  async function pickPhoto(launchPicker: () => Promise<PickResult>): Promise<void> {
    setStatus('picking');
    try {
      await database.write((transaction) => suspendedReelForm.write(transaction, draft));
      const result = await launchPicker().finally(() => database.write(suspendedReelForm.clear));
      if (result.status === 'picked') onPicked({ uri: result.uri });
      setStatus(result.status);
    } catch (error) {
      console.warn('Picking a photo failed', error);
      setStatus('failed');
    }
  }

  return { status, pickPhoto };
}
