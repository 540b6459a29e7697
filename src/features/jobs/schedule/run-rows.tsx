import type { ReactNode } from 'react';

import { PreviewRow } from '@/components/import/preview-rows';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { RunDraft } from '../plan/run-records';
import { usePlanFormat } from '../use-plan-format';
import type { MissingRun, RunUpdate } from './merge-schedule';

interface RunRowProps {
  run: RunDraft;
  note?: string | null;
  warning?: string | null;
}

export function RunRow({ run, note, warning }: RunRowProps): ReactNode {
  const { formatCable, formatRoute } = usePlanFormat();
  const name = run.label || formatCable(run);
  return (
    <PreviewRow
      title={run.quantity > 1 ? `${run.quantity} × ${name}` : name}
      details={[run.label && formatCable(run), formatRoute(run), note]}
      warning={warning}
      lengthMm={run.lengthMm}
    />
  );
}

export function UpdatedRunRow({ run, draft, flaw, keepsExtraCuts }: RunUpdate): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { formatCable, formatRoute } = usePlanFormat();
  const [oldTexts = [], newTexts = []] = [run, draft].map((version) => [
    version.label,
    `${version.quantity} ×`,
    formatLength(version.lengthMm),
    formatCable(version),
    formatRoute(version),
  ]);
  const values = oldTexts.filter((text, index) => text && text !== newTexts[index]).join(', ');
  const notes = [
    values && t('schedule.was', { values }),
    keepsExtraCuts && t('schedule.cutsStay', { count: draft.quantity }),
  ];
  const warning = flaw && t(`schedule.flaws.${flaw}`);
  return <RunRow run={draft} note={notes.filter(Boolean).join(' · ')} warning={warning} />;
}

export function MissingRunRow({ run, doneCount: count }: MissingRun): ReactNode {
  const { t } = useTranslation();
  return <RunRow run={run} note={count > 0 ? t('schedule.cutsStay', { count }) : null} />;
}
