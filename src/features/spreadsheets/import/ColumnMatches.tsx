import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/controls/ListRow';
import { Notice } from '@/components/display/Notice';
import { Grid } from '@/components/layout/Grid';
import { Section } from '@/components/layout/Section';
import { type PickerOption, PickerSheet } from '@/components/overlays/PickerSheet';

import { DETAIL_FIELDS, EXPORT_FIELDS, type Field } from '../read/columns';
import { formatCell } from '../read/stock-rows';
import { getCell } from '../read/table';
import { shortenCellText } from './error-messages';
import type { ImportDraft } from './use-import-draft';

const MAIN_FIELDS = [...DETAIL_FIELDS, 'length'] as const;
const REQUIRED_FIELDS = ['name', 'length'] as const;
const SAMPLE_ROW_COUNT = 3;

/** Shows which column each field is read from, and lets the user choose another. */
export function ColumnMatches({ draft }: { draft: ImportDraft }): ReactNode {
  const { t } = useTranslation();
  const [editedField, setEditedField] = useState<Field | null>(null);
  const { sheet, options } = draft;
  const fields = [
    ...MAIN_FIELDS,
    ...EXPORT_FIELDS.filter((field) => field in sheet.matchedColumns),
  ];

  function getColumnLabel(columnIndex: number | undefined): string {
    if (columnIndex === undefined) return t('spreadsheets.columns.none');
    const header = shortenCellText(sheet.headers[columnIndex] ?? '');
    return header || t('spreadsheets.columns.unnamed', { number: columnIndex + 1 });
  }

  function listColumnOptions(): PickerOption<number | null>[] {
    const sampleRows = sheet.rows.slice(0, SAMPLE_ROW_COUNT);
    const columnOptions = sheet.headers.map((_, columnIndex) => ({
      value: columnIndex,
      label: getColumnLabel(columnIndex),
      description: sampleRows
        .map((row) => shortenCellText(formatCell(getCell(row, columnIndex))))
        .filter((text) => text !== '')
        .join(' · '),
    }));
    return [...columnOptions, { value: null, label: getColumnLabel(undefined) }];
  }

  return (
    <Section title={t('spreadsheets.columns.title')}>
      {REQUIRED_FIELDS.filter((field) => options.columns[field] === undefined).map((field) => (
        <Notice key={field} tone="error" message={t(`spreadsheets.columns.missing.${field}`)} />
      ))}
      <Grid minCellWidth={160}>
        {fields.map((field) => (
          <ListRow
            key={field}
            title={t(`spreadsheets.fields.${field}`)}
            subtitle={getColumnLabel(options.columns[field])}
            onPress={() => setEditedField(field)}
          />
        ))}
      </Grid>
      {editedField && (
        <PickerSheet
          title={t(`spreadsheets.fields.${editedField}`)}
          options={listColumnOptions()}
          value={options.columns[editedField] ?? null}
          onSelect={(columnIndex) =>
            draft.updateOptions({
              columns: { ...options.columns, [editedField]: columnIndex ?? undefined },
            })
          }
          onClosed={() => setEditedField(null)}
        />
      )}
    </Section>
  );
}
