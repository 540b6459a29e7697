import type { ReactNode } from 'react';

import { useTranslation } from '@/utils/i18n/use-translation';
import { formatColumnLabel, formatColumnSample } from '@/utils/spreadsheet/messages';
import type { TableRow } from '@/utils/spreadsheet/table';

import { ListRow } from '../controls/ListRow';
import { type PickerOption, PickerSheet } from '../overlays/PickerSheet';
import { useShowSheet } from '../overlays/SheetHost';

interface ColumnPickerProps {
  fieldLabel: string;
  headers: string[];
  sampleRows: TableRow[];
  /** Sources that are no column. Their values are negative. */
  extraOptions?: PickerOption<number>[];
  columnIndex: number | undefined;
  onChange: (columnIndex: number | undefined) => void;
}

/** Shows which column one field is read from, and lets the user choose another. */
export function ColumnPicker({
  fieldLabel,
  headers,
  sampleRows,
  extraOptions = [],
  columnIndex,
  onChange,
}: ColumnPickerProps): ReactNode {
  const { t } = useTranslation();
  const showSheet = useShowSheet();
  const selectedValue = columnIndex ?? null;
  const options = [
    ...headers.map((header, value) => ({ value, label: formatColumnLabel(header, value, t) })),
    ...extraOptions,
    { value: null, label: t('spreadsheets.columns.none') },
  ];

  function openPicker(): void {
    const describedOptions = options.map((option) => ({
      ...option,
      description: option.value === null ? null : formatColumnSample(sampleRows, option.value),
    }));
    showSheet((onClosed) => (
      <PickerSheet
        title={fieldLabel}
        options={describedOptions}
        value={selectedValue}
        onSelect={(value) => onChange(value ?? undefined)}
        onClosed={onClosed}
      />
    ));
  }

  return (
    <ListRow
      title={fieldLabel}
      subtitle={options.find(({ value }) => value === selectedValue)?.label}
      onPress={openPicker}
    />
  );
}
