import { type ReactNode, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ListRow } from '@/components/controls/ListRow';
import { Notice } from '@/components/display/Notice';
import { ColumnPicker } from '@/components/import/ColumnPicker';
import { Grid } from '@/components/layout/Grid';
import { useTranslation } from '@/utils/i18n/use-translation';

import {
  DETAIL_FIELDS,
  type Field,
  FIELDS,
  hasLengthSource,
  setColumn,
  WORKSHEET_NAME_INDEX,
} from '../read/fields';
import { getColumns } from '../read/read-options';
import type { StockLayout } from '../read/read-stock-file';
import { formatSourceLabel } from './length-source-format';
import { formatLayoutName } from './name-format';
import type { ImportDraft } from './use-import-draft';

const MAIN_FIELDS: Field[] = [...DETAIL_FIELDS, 'length'];

interface ColumnMatchesProps {
  draft: ImportDraft;
  layout: StockLayout;
}

/** Shows which column each field is read from. It starts collapsed unless one is missing. */
export function ColumnMatches({ draft, layout }: ColumnMatchesProps): ReactNode {
  const { t } = useTranslation();
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean | null>(null);
  const [showsAllFields, setShowsAllFields] = useState(false);
  const columns = getColumns(draft.options, layout);
  const lacksName = (columns.name ?? columns.cableType ?? columns.reference) === undefined;
  const lacksLength = !hasLengthSource(columns);
  const isExpanded = isExpandedByUser ?? (lacksName || lacksLength);
  const fields = FIELDS.filter(
    (field) =>
      showsAllFields ||
      MAIN_FIELDS.includes(field) ||
      (columns[field] ?? layout.matchedColumns[field]) !== undefined,
  );
  const isWorkbook = draft.file.sheets.some(({ worksheetName }) => worksheetName !== null);
  const worksheetOption = {
    value: WORKSHEET_NAME_INDEX,
    label: t('spreadsheets.columns.worksheetName'),
  };
  const title = [t('spreadsheets.columns.title'), formatLayoutName(layout, draft, t)];
  const source = formatSourceLabel(columns, layout, t);

  function changeColumn(field: Field, columnIndex: number | undefined): void {
    setIsExpandedByUser(true);
    draft.setColumns(layout, setColumn(columns, field, columnIndex));
  }

  return (
    <>
      {lacksName && <Notice tone="error" message={t('spreadsheets.columns.missing.name')} />}
      {lacksLength && layout.lengthOptions.length === 0 && (
        <Notice tone="error" message={t('spreadsheets.columns.missing.length')} />
      )}
      <ListRow
        icon="columns-3"
        title={title.filter(Boolean).join(' · ')}
        subtitle={source && t('spreadsheets.columns.summary', { source })}
        isExpanded={isExpanded}
        onPress={() => setIsExpandedByUser(!isExpanded)}
      />
      {isExpanded && (
        <Grid minCellWidth={160}>
          {fields.map((field) => (
            <ColumnPicker
              key={field}
              fieldLabel={t(`spreadsheets.fields.${field}`)}
              headers={layout.headers}
              sampleRows={layout.sampleRows}
              extraOptions={field === 'location' && isWorkbook ? [worksheetOption] : []}
              columnIndex={columns[field]}
              onChange={(columnIndex) => changeColumn(field, columnIndex)}
            />
          ))}
        </Grid>
      )}
      {isExpanded && !showsAllFields && (
        <Button label={t('spreadsheets.columns.showAll')} onPress={() => setShowsAllFields(true)} />
      )}
    </>
  );
}
