import { useEffect, useEffectEvent, useMemo } from 'react';

import { createGroupKey } from '@/utils/text';

import { applyImpliedCable } from './draft-changes';
import type { MeasureForm } from './use-measure-form';

/** Fills the empty cable fields of `form` with the size that `cableType` remembers. */
export function useImpliedCable(form: MeasureForm, cableType: string | null): void {
  const { ownCables } = form.cableSources;
  const cablesByKey = useMemo(
    () => new Map(ownCables.map((cable) => [createGroupKey(cable.name), cable])),
    [ownCables],
  );
  const cable = cablesByKey.get(createGroupKey(cableType));
  const onCableChange = useEffectEvent(() =>
    form.actions.updateDraft((draft) => applyImpliedCable(draft, cable)),
  );
  useEffect(() => onCableChange(), [cable?.name]);
}
