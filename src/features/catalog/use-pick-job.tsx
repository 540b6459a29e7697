import { router } from 'expo-router';

import { useShowSheet } from '@/components/overlays/SheetHost';
import { useSave } from '@/components/use-save';

import { JobPickerSheet } from './JobPickerSheet';
import { resolveNameId } from './names';

/** Asks a job's screen to add runs of one cable type. */
interface RunRequest {
  cableType: string;
  /** Null plans from every location. */
  locationId: number | null;
}

/** Returns a function that asks for a job, new or not, and opens it. Call it below a `Screen`. */
export function usePickJob(): (request?: RunRequest) => void {
  const save = useSave();
  const showSheet = useShowSheet();

  async function openJob(name: string, request?: RunRequest): Promise<void> {
    const result = await save((transaction) => resolveNameId(transaction, 'job', name));
    if (!result.isSaved || result.value === null) return;
    const params = request && { ...request, locationId: request.locationId ?? '' };
    router.push({ pathname: `/jobs/${result.value}`, params });
  }

  return (request) => {
    let selectedName: string | null = null;
    showSheet((onClosed) => (
      <JobPickerSheet
        isForNewJob={request === undefined}
        onSelect={(name) => (selectedName = name)}
        // The job's screen can open a sheet, so it waits until this one has closed.
        onClosed={() => {
          onClosed();
          if (selectedName !== null) void openJob(selectedName, request);
        }}
      />
    ));
  };
}
