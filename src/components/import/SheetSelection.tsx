import type { ReactNode } from 'react';

import { useTranslation } from '@/utils/i18n/use-translation';
import { formatSheetName } from '@/utils/spreadsheet/messages';
import type { Table } from '@/utils/spreadsheet/table';

import { ListRow } from '../controls/ListRow';
import { Grid } from '../layout/Grid';
import { Section } from '../layout/Section';

interface SheetSelectionProps<Sheet> {
  file: { name: string; sheets: Sheet[] };
  selectedSheets: Sheet[];
  onChange: (sheets: Sheet[]) => void;
}

/** A checkbox for each sheet of a file that has several. */
export function SheetSelection<Sheet extends Table>({
  file,
  selectedSheets,
  onChange,
}: SheetSelectionProps<Sheet>): ReactNode {
  const { t } = useTranslation();
  if (file.sheets.length === 1) return null;

  function toggleSheet(toggledSheet: Sheet): void {
    onChange(
      file.sheets.filter((sheet) =>
        sheet === toggledSheet ? !selectedSheets.includes(sheet) : selectedSheets.includes(sheet),
      ),
    );
  }

  return (
    <Section title={t('spreadsheets.preview.worksheets')}>
      <Grid>
        {file.sheets.map((sheet, index) => (
          <ListRow
            key={index}
            role="checkbox"
            title={formatSheetName(sheet, file, t)}
            isChecked={selectedSheets.includes(sheet)}
            onPress={() => toggleSheet(sheet)}
          />
        ))}
      </Grid>
    </Section>
  );
}
