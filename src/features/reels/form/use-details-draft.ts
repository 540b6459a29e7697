import { useState } from 'react';

import { useImpliedCable } from '@/features/measure/use-implied-cable';
import type { MeasureForm } from '@/features/measure/use-measure-form';
import type { Reel } from '@/utils/database/schema/reels';

import type { DetailsDraft, ReelFormDraft } from './form-draft';

export interface DetailsState {
  details: DetailsDraft;
  changeDetails: (changes: Partial<DetailsDraft>) => void;
  isEdited: boolean;
}

/** A picked cable fills in the cable type, and a new reel's cable type fills in the cable's size. */
export function useDetailsDraft(
  form: MeasureForm,
  reel: Reel | undefined,
  initialDetails: DetailsDraft,
  suspendedDraft: ReelFormDraft | null,
): DetailsState {
  const [savedDetails] = useState(initialDetails);
  const [details, setDetails] = useState(suspendedDraft?.details ?? savedDetails);
  useImpliedCable(form, reel ? null : details.cableType);

  function changeDetails(changes: Partial<DetailsDraft>): void {
    setDetails((current) => ({ ...current, ...changes }));
  }

  const pickedName = form.draft.pickedCable?.name;
  const [lastPickedName, setLastPickedName] = useState('');
  if (pickedName && pickedName !== lastPickedName) {
    setLastPickedName(pickedName);
    const isTypedByUser = details.cableType !== '' && details.cableType !== lastPickedName;
    if (!isTypedByUser) changeDetails({ cableType: pickedName });
  }

  return { details, changeDetails, isEdited: details !== savedDetails };
}
