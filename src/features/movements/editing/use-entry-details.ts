import { useState } from 'react';

import type { Entry } from '@/features/ledger/entries';
import type { EntryDate } from '@/features/ledger/placement';

/** A date that differs from the entry's own, and the histories in which it places the entry. */
export interface DateChoice {
  date: EntryDate;
  historiesByReelId: ReadonlyMap<string, Entry[]>;
}

export interface EntryDetails {
  job: string;
  setJob: (job: string) => void;
  note: string;
  setNote: (note: string) => void;
  /** The entry's own day, which is today for a new one. */
  initialDay: number;
  dateChoice: DateChoice | null;
  setDateChoice: (choice: DateChoice | null) => void;
  hasUnsavedText: boolean;
}

interface InitialDetails {
  job: string | null;
  note?: string | null;
  occurredAt?: number;
}

/** The job, date and note of a new or an edited entry. */
export function useEntryDetails(initial: InitialDetails): EntryDetails {
  const [job, setJob] = useState(initial.job ?? '');
  const [note, setNote] = useState(initial.note ?? '');
  const [initialDay] = useState(() => initial.occurredAt ?? Date.now());
  const [dateChoice, setDateChoice] = useState<DateChoice | null>(null);
  const hasUnsavedText = (job !== '' && job !== initial.job) || note !== (initial.note ?? '');
  return { job, setJob, note, setNote, initialDay, dateChoice, setDateChoice, hasUnsavedText };
}
