import type { ReactNode } from 'react';

import { ListRow } from '@/components/controls/ListRow';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { UnknownType } from './type-matches';
import type { ScheduleDraft } from './use-schedule-draft';

interface UnknownTypeRowProps {
  draft: ScheduleDraft;
  unknownType: UnknownType;
}

/** Matches a cable type of the list with one in stock, or keeps it as a new one. */
export function UnknownTypeRow({ draft, unknownType }: UnknownTypeRowProps): ReactNode {
  const { t } = useTranslation();
  const showSheet = useShowSheet();
  const { key, name, stockType } = unknownType;
  const title = name ?? t('reels.detail.noCableType');
  const keepLabel = t(name === null ? 'schedule.types.keepBlank' : 'schedule.types.keepNew');

  function openPicker(): void {
    const stockOptions = draft.stockTypes.map((label) => ({ value: label, label }));
    showSheet((onClosed) => (
      <PickerSheet
        title={title}
        options={[{ value: null, label: keepLabel }, ...stockOptions]}
        value={stockType}
        onSelect={(value) => draft.matchType(key, value)}
        onClosed={onClosed}
      />
    ));
  }

  const subtitle = stockType === null ? keepLabel : t('schedule.types.matched', { stockType });
  return <ListRow title={title} subtitle={subtitle} onPress={openPicker} />;
}
