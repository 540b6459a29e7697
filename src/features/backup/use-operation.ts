import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { useToast } from '@/components/overlays/Toast';
import { useTranslation } from '@/utils/i18n/use-translation';

import { BackupError, type BackupErrorReason } from './backup-error';
import type { ProgressListener } from './progress';

/** The button that started an operation. Its progress and outcome appear beside that button. */
export type OperationKind = 'backUp' | 'restore' | 'takeBack';

type Phase = 'writing' | 'checking' | 'restoring';

export type Outcome =
  | { status: 'backedUp'; missingPhotoCount: number }
  | { status: 'restored' }
  | { status: 'failed'; reason: BackupErrorReason | 'storage' };

export type OperationState = { kind: OperationKind } & (
  | { status: 'running'; phase: Phase; fraction: number }
  | Outcome
);

/** It may report no outcome, or report one after it resolves, as a backup does on iOS. */
type Operation = (
  onProgress: ProgressListener,
  onOutcome: (outcome: Outcome) => void,
) => Promise<void>;

interface OperationRunner {
  state: OperationState | null;
  runOperation: (kind: OperationKind, phase: Phase, operation: Operation) => Promise<void>;
}

/** Runs one long operation at a time, and keeps the user on the screen until it ends. */
export function useOperation(): OperationRunner {
  const { t } = useTranslation();
  const showToast = useToast();
  const [state, setState] = useState<OperationState | null>(null);
  const isRunningRef = useRef(false);

  usePreventRemove(state?.status === 'running', () => showToast({ message: t('backup.wait') }));

  async function runOperation(
    kind: OperationKind,
    phase: Phase,
    operation: Operation,
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState(null);
    try {
      await operation(
        (fraction) => setState({ kind, status: 'running', phase, fraction }),
        (outcome) => setState({ kind, ...outcome }),
      );
      setState((current) => (current?.status === 'running' ? null : current));
    } catch (error) {
      console.warn(`Operation ${kind} failed while ${phase}`, error);
      const reason = error instanceof BackupError ? error.reason : 'storage';
      setState({ kind, status: 'failed', reason });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { state, runOperation };
}
