import type { ReactNode } from 'react';

import { OutcomeCounts } from '@/components/import/OutcomeCounts';

import type { ImportDraft } from './use-import-draft';

interface ImportCountsProps {
  draft: ImportDraft;
  stage: 'planned' | 'done';
}

/** Shows the number of reels or rows for each outcome that occurs. */
export function ImportCounts({
  draft: { plan, selectedChanges },
  stage,
}: ImportCountsProps): ReactNode {
  const updated = new Set([...selectedChanges].map(({ reel }) => reel)).size;
  const counts = {
    added: plan.additions.length,
    updated,
    unchanged: plan.matchCount - updated,
    skipped: plan.problems.length,
  };
  return <OutcomeCounts counts={counts} stage={stage} />;
}
