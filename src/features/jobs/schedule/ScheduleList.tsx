import { type ReactElement, type ReactNode, useMemo } from 'react';

import { SkippedRow } from '@/components/import/preview-rows';
import { CardList } from '@/components/layout/CardList';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { ListDivider } from '../list-parts';
import { listPreviewItems, type PreviewItem } from './preview-items';
import { formatSkippedTitle, formatSkipReason } from './read/messages';
import { MissingRunRow, RunRow, UpdatedRunRow } from './run-rows';
import { UnknownTypeRow } from './UnknownTypeRow';
import type { ScheduleDraft } from './use-schedule-draft';

interface ScheduleListProps {
  draft: ScheduleDraft;
  header: ReactElement | null;
}

/** Lists every row that is skipped, added or changed, and the runs that the list lacks. */
export function ScheduleList({ draft, header }: ScheduleListProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { lengthUnit } = useLengthFormat();
  const { isReadable, schedule, unknownTypes, merge } = draft;
  const items = useMemo(
    () => (isReadable ? listPreviewItems(schedule.skippedRows, unknownTypes, merge) : []),
    [isReadable, merge, schedule, unknownTypes],
  );

  function renderItem({ item }: { item: PreviewItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return <ListDivider title={t(`schedule.sections.${item.section}`)} />;
      case 'skippedRow': {
        const reason = formatSkipReason(item.row, lengthUnit, { t, formatNumber });
        return <SkippedRow title={formatSkippedTitle(item.row, t)} reason={reason} />;
      }
      case 'unknownType':
        return <UnknownTypeRow draft={draft} unknownType={item.unknownType} />;
      case 'update':
        return <UpdatedRunRow {...item.update} />;
      case 'missingRun':
        return <MissingRunRow {...item.missingRun} />;
      case 'addition':
        return <RunRow run={item.run} />;
    }
  }

  return (
    <CardList
      data={items}
      getItemType={({ type }) => type}
      isOutsideCard={({ type }) => type === 'heading'}
      renderItem={renderItem}
      ListHeaderComponent={header}
    />
  );
}
