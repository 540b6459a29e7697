import { useKeepAwake } from 'expo-keep-awake';
import type { ComponentProps, ReactNode } from 'react';

import { ProgressBar } from './ProgressBar';

/** The progress of a running task. Android pauses timers when the screen sleeps, so it stays on. */
export function TaskProgressBar(props: ComponentProps<typeof ProgressBar>): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <ProgressBar {...props} />;
}
