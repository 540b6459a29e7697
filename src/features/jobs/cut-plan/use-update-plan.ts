import { useSave } from '@/components/use-save';

import { type PlanChanges, updatePlan } from './draft-records';

/** Returns a function that stores changes to the plan and resolves to whether they were saved. */
export function useUpdatePlan(): (changes: PlanChanges) => Promise<boolean> {
  const save = useSave({ isIdempotent: true });
  return async (changes) => {
    const { isSaved } = await save((transaction) => updatePlan(transaction, changes));
    return isSaved;
  };
}
