import { useQueryClient } from '@tanstack/react-query';
import { useRoute } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { WriteOptions } from './database';
import { useDatabase } from './DatabaseProvider';
import { getScreenKey } from './use-database-query';

/**
 * Runs the screen's queries again after each commit or, unless `isVisible`, once it comes into
 * view. `onStaleChange` reports the start and the end of that delay.
 */
export function useRefreshOnCommit(
  isVisible: boolean,
  onStaleChange?: (isStale: boolean) => void,
): void {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const routeKey = useRoute().key;
  const hasMissedCommitRef = useRef(false);

  const refreshQueries = useEffectEvent(async () => {
    hasMissedCommitRef.current = false;
    await queryClient.invalidateQueries({ queryKey: getScreenKey(routeKey) });
    if (!hasMissedCommitRef.current) onStaleChange?.(false);
  });

  const handleCommit = useEffectEvent(({ isBackground }: WriteOptions) => {
    if (!isVisible) {
      hasMissedCommitRef.current = true;
      onStaleChange?.(true);
    } else if (!isBackground) {
      void refreshQueries();
    }
  });

  useEffect(() => database.subscribeToCommits((options) => handleCommit(options)), [database]);
  useEffect(() => {
    if (isVisible && hasMissedCommitRef.current) void refreshQueries();
  }, [isVisible]);
}
