import type { ReactNode } from 'react';

import { Notice } from '@/components/display/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { useSaveAndClose } from '@/components/overlays/use-save-and-close';
import { useSheet } from '@/components/overlays/use-sheet';
import { useCatalogMeasureForm } from '@/features/catalog/cable-sizes/use-catalog-measure-form';
import type { Name } from '@/features/catalog/names';
import { getCableSize } from '@/features/measure/cable-choices';
import { fillDraft } from '@/features/measure/draft-changes';
import { getAxialCableField, isCableField } from '@/features/measure/fields';
import { MeasureFields } from '@/features/measure/MeasureFields';
import type { CableSize } from '@/utils/database/schema/cable-size';
import { useTranslation } from '@/utils/i18n/use-translation';

import { setCableSize } from './cable-type-records';

interface SizeSheetProps {
  cableType: Name;
  size: CableSize;
  onClosed: () => void;
}

export function SizeSheet({ cableType, size, onClosed }: SizeSheetProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const saveAndClose = useSaveAndClose(sheet);
  const form = useCatalogMeasureForm({
    createInitialDraft: (emptyDraft) => fillDraft(emptyDraft, size),
  });
  const fields = form.requiredFields.filter(isCableField);

  async function submitSize(): Promise<void> {
    if (!form.validateFields(fields)) return;
    const newSize = getCableSize(form.properties);
    await saveAndClose((transaction) => setCableSize(transaction, cableType.id, newSize));
  }

  return (
    <Sheet
      controller={sheet}
      title={cableType.name}
      hasInput={form.isEdited}
      confirmLabel={t('common.save')}
      onConfirm={submitSize}
    >
      <MeasureFields
        form={form}
        fields={fields}
        autoFocusField={getAxialCableField(size.cableWidthMm !== null)}
      />
      <Notice message={t('stock.size.hint')} />
    </Sheet>
  );
}
