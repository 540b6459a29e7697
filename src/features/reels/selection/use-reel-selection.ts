import { useCallback, useState } from 'react';

import { useRead } from '@/components/use-read';
import { useDatabaseQuery } from '@/utils/database/use-database-query';

import { listReelIds, type ReelFilter } from '../list/queries';

export interface ReelSelection {
  isSelecting: boolean;
  selectedIds: ReadonlySet<string>;
  /** The number of selected reels that the filter excludes. */
  hiddenCount: number;
  /** Every reel that matches the filter is selected. */
  hasAllMatches: boolean;
  startSelecting: () => void;
  stopSelecting: () => void;
  toggleReel: (reelId: string) => void;
  /** Selects exactly the reels that match the filter or, if they are all selected, none. */
  toggleAll: () => Promise<void>;
}

/** The selection outlives a change of search or location, so reels can be found one by one. */
export function useReelSelection(filter: ReelFilter): ReelSelection {
  const read = useRead();
  const [isSelecting, setIsSelecting] = useState(false);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const { data: matchingIds } = useDatabaseQuery(
    ['reelIds', filter],
    (session) => listReelIds(session, filter),
    { enabled: isSelecting, keepsPreviousData: true },
  );
  const shownCount = matchingIds?.filter((id) => selectedIds.has(id)).length ?? selectedIds.size;
  const hasAllMatches = shownCount > 0 && shownCount === matchingIds?.length;

  // Archived reels have other actions, so a selection never mixes them with the rest.
  const [wasArchived, setWasArchived] = useState(filter.isArchived);
  if (filter.isArchived !== wasArchived) {
    setWasArchived(filter.isArchived);
    setSelectedIds(new Set());
  }

  const toggleReel = useCallback((reelId: string) => {
    setSelectedIds((currentIds) => {
      const ids = new Set(currentIds);
      if (ids.has(reelId)) ids.delete(reelId);
      else ids.add(reelId);
      return ids;
    });
  }, []);

  return {
    isSelecting,
    selectedIds,
    hiddenCount: selectedIds.size - shownCount,
    hasAllMatches,
    startSelecting: () => setIsSelecting(true),
    stopSelecting() {
      setIsSelecting(false);
      setSelectedIds(new Set());
    },
    toggleReel,
    async toggleAll() {
      // `matchingIds` can still belong to the previous filter.
      const ids = hasAllMatches ? [] : await read((session) => listReelIds(session, filter));
      if (ids) setSelectedIds(new Set(ids));
    },
  };
}
