import { type ReactNode, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/display/Notice';
import { useConfirm } from '@/components/overlays/Confirm';
import { Sheet } from '@/components/overlays/Sheet';
import { useSaveAndClose } from '@/components/overlays/use-save-and-close';
import { useSheet } from '@/components/overlays/use-sheet';
import { useRead } from '@/components/use-read';
import { useTranslation } from '@/utils/i18n/use-translation';
import { createGroupKey } from '@/utils/text';

import { deleteName, mergeNames, type NameUsage, renameName } from './name-changes';
import { findName, type Name, type NameKind } from './names';
import { SuggestionField } from './SuggestionField';

interface RenameSheetProps extends Name {
  kind: NameKind;
  usage: NameUsage;
  onClosed: () => void;
}

/** Renames a cable type, location or job. A name that exists merges the two. */
export function RenameSheet({ kind, id, name, usage, onClosed }: RenameSheetProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const confirm = useConfirm();
  const read = useRead();
  const saveAndClose = useSaveAndClose(sheet);
  const [text, setText] = useState(name);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isBlank = createGroupKey(text) === '';

  async function confirmMerge(target: Name): Promise<void> {
    const values = {
      source: name,
      target: target.name,
      reels: t('stock.reelCount', { count: usage.reelCount }),
      uses: t('jobs.usage.useCount', { count: usage.useCount }),
    };
    const isConfirmed = await confirm({
      title: t('names.merge.title', values),
      message: `${t(`names.merge.${kind}`, values)} ${t('names.merge.final')}`,
      confirmLabel: t('names.merge.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveAndClose(
      (transaction) => mergeNames(transaction, kind, id, target.id),
      t('names.merge.done', values),
    );
  }

  async function submitName(): Promise<void> {
    setIsSubmitted(true);
    if (isBlank) return;
    if (text.trim() === name) return sheet.close();
    const existing = await read((session) => findName(session, kind, text));
    if (existing === undefined) return;
    if (existing !== null && existing.id !== id) return confirmMerge(existing);
    await saveAndClose(
      (transaction) => renameName(transaction, kind, id, text),
      t('names.renamed', { name: text.trim() }),
    );
  }

  function submitDeletion(): Promise<void> {
    return saveAndClose(
      (transaction) => deleteName(transaction, kind, id),
      t('reels.delete.done', { name }),
    );
  }

  return (
    <Sheet
      controller={sheet}
      title={t('names.rename')}
      hasUnsavedText={text !== name}
      onConfirm={submitName}
    >
      <SuggestionField
        field={kind}
        value={text}
        onChangeText={setText}
        error={isSubmitted && isBlank ? t('names.required') : null}
      />
      <Notice message={t(usage.isReferenced ? 'names.hint' : 'names.unused')} />
      {!usage.isReferenced && (
        <Button variant="danger" icon="trash" label={t('common.delete')} onPress={submitDeletion} />
      )}
    </Sheet>
  );
}
