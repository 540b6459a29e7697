import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/controls/ListRow';
import { Notice } from '@/components/display/Notice';
import { ColumnPicker } from '@/components/import/ColumnPicker';
import { Grid } from '@/components/layout/Grid';
import { useTranslation } from '@/utils/i18n/use-translation';
import { formatColumnLabel } from '@/utils/spreadsheet/messages';

import { SCHEDULE_FIELDS } from './read/columns';
import { getColumns } from './read/schedule-rows';
import type { LayoutProps } from './ScheduleQuestions';

/** Shows which column each field is read from. It starts collapsed if the header was recognized. */
export function ScheduleColumns({ draft, layout }: LayoutProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(!layout.hasLengthHeader);
  const { headers, sampleRows, lengthOptions } = layout;
  const columns = getColumns(draft.options, layout);
  const { length } = columns;
  const source = length === undefined ? null : formatColumnLabel(headers[length], length, t);
  return (
    <>
      {source === null && lengthOptions.length === 0 && (
        <Notice tone="error" message={t('schedule.missingLengthColumn')} />
      )}
      <ListRow
        icon="columns-3"
        title={t('spreadsheets.columns.title')}
        subtitle={source && t('spreadsheets.columns.summary', { source })}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Grid minCellWidth={160}>
          {SCHEDULE_FIELDS.map((field) => (
            <ColumnPicker
              key={field}
              fieldLabel={t(`schedule.fields.${field}`)}
              headers={headers}
              sampleRows={sampleRows}
              columnIndex={columns[field]}
              onChange={(columnIndex) => draft.setColumns(layout, { [field]: columnIndex })}
            />
          ))}
        </Grid>
      )}
    </>
  );
}
