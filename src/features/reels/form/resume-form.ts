import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { restoreDraft } from '@/features/measure/draft-schema';
import type { Database } from '@/utils/database/database';
import { useDatabase } from '@/utils/database/DatabaseProvider';

import { recoverPendingPhoto } from '../photos/pick-photo';
import { createDetailsDraft, type ReelFormDraft, suspendedReelForm } from './form-draft';

/** Reopens the form that was open when the app ended behind the camera. Call it at startup. */
export async function reopenSuspendedForm(database: Database): Promise<void> {
  const draft = await database.read(suspendedReelForm.read);
  if (draft) router.navigate(draft.reelId === null ? '/reels/new' : `/reels/${draft.reelId}/edit`);
}

/** Returns the suspended draft of this reel with its recovered photo, and removes it from storage. */
async function takeSuspendedDraft(
  database: Database,
  reelId: string | null,
): Promise<ReelFormDraft | null> {
  const storedDraft = await database.read(suspendedReelForm.read);
  if (storedDraft?.reelId !== reelId) return null;
  const result = await recoverPendingPhoto().catch((error: unknown) =>
    console.warn('Recovering the pending photo failed', error),
  );
  await database.write(suspendedReelForm.clear);
  // A draft from an earlier release lacks the newer details.
  const details = { ...createDetailsDraft(), ...storedDraft.details };
  const draft = { ...storedDraft, details, measure: restoreDraft(storedDraft.measure) };
  if (result?.status !== 'picked') return draft;
  return { ...draft, details: { ...details, photo: { uri: result.uri } } };
}

/** The data is null unless this form was suspended. */
export function useSuspendedDraft(reelId: string | null): UseQueryResult<ReelFormDraft | null> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['suspendedDraft', reelId],
    queryFn: () => takeSuspendedDraft(database, reelId),
  });
}
