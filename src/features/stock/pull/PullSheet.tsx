import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField } from '@/components/fields/NumberField';
import { useLengthInput } from '@/components/fields/use-number-input';
import { QueryView } from '@/components/layout/QueryView';
import { useConfirm } from '@/components/overlays/Confirm';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { useSave } from '@/components/use-save';
import { JobAndDateRow, NoteRow } from '@/features/movements/editing/detail-controls';
import { useEntryDetails } from '@/features/movements/editing/use-entry-details';
import { useBatchUndo } from '@/features/movements/use-batch-undo';
import type { Reel } from '@/utils/database/schema/reels';
import { useLengthFormat } from '@/utils/i18n/length-format';

import { previewPull, recordPull } from './pull';
import { PullPreview } from './PullPreview';
import { usePulledReels } from './use-pulled-reels';

/** The input that outlives the sheet, so that the user can close it to change the reels. */
export interface PullDraft {
  lengthMm: number | null;
  job: string;
  note: string;
}

interface PullSheetProps {
  reelIds: string[];
  draft: PullDraft;
  onClosed: (draft: PullDraft) => void;
  /** Called after `onClosed`. */
  onSaved: () => void;
}

export function PullSheet({ reelIds, draft, onClosed, onSaved }: PullSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength, lengthUnit } = useLengthFormat();
  const confirm = useConfirm();
  const save = useSave();
  const { showUndoToast } = useBatchUndo();
  const reelsQuery = usePulledReels(reelIds);
  const length = useLengthInput({ initialMm: draft.lengthMm });
  const details = useEntryDetails(draft);
  const { job, note, dateChoice } = details;
  const sheet = useSheet(() => onClosed({ lengthMm: length.value, job, note }));

  async function confirmOveruse(reels: Reel[], lengthMm: number): Promise<boolean> {
    const shortReels = reels.filter(
      (reel) => previewPull(reel, { lengthMm, lengthUnit }, dateChoice).exceedsLength,
    );
    if (shortReels.length === 0) return true;
    return confirm({
      title: t('reels.use.overuseTitle'),
      message: t('stock.pull.overuse', {
        count: shortReels.length,
        reels: shortReels.map(({ name }) => name).join('; '),
        length: formatLength(lengthMm),
      }),
      confirmLabel: t('common.confirm'),
    });
  }

  async function submitPull(): Promise<void> {
    const lengthMm = length.value;
    if (lengthMm === null) return length.markRequired();
    if (!reelsQuery.data || !(await confirmOveruse(reelsQuery.data, lengthMm))) return;
    const result = await save((transaction) =>
      recordPull(transaction, reelIds, { lengthMm, lengthUnit, job, note, date: dateChoice?.date }),
    );
    if (!result.isSaved) return;
    await sheet.close();
    onSaved();
    showUndoToast(
      t('stock.pull.saved', { count: reelIds.length, length: formatLength(lengthMm) }),
      result.value,
    );
  }

  return (
    <Sheet
      controller={sheet}
      title={t('stock.pull.sheetTitle', { count: reelIds.length })}
      hasSingleField
      hasInput={!length.isEmpty}
      onConfirm={submitPull}
    >
      <NumberField label={t('stock.pull.length')} isLarge autoFocus {...length.fieldProps}>
        <QueryView query={reelsQuery}>
          {/* While the sheet closes after a save, the reels already have their new lengths. */}
          {(reels) =>
            !length.fieldProps.error && (
              <PullPreview
                reels={reels}
                lengthMm={sheet.isClosing ? null : length.value}
                dateChoice={dateChoice}
              />
            )
          }
        </QueryView>
      </NumberField>
      <JobAndDateRow details={details} reelIds={reelIds} />
      <NoteRow details={details} />
    </Sheet>
  );
}
