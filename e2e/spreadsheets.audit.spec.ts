import { createWorkbook } from '../test/workbook';
import { expect, getButton, getText, pressButton, pressControl } from './support/app';
import { defineAudit } from './support/audit';
import { scrollToRow } from './support/scroll';
import { chooseStockFile } from './support/spreadsheets';

const DELIVERY_CSV = 'Type,Size,Colour,Qty,Length (m),Price\nH07V-K,2.5,Blue,3,100,41.50';
const STOCKTAKE_HEADER = ['Reel', 'Drum no.', 'Cable', 'Van', 'January (m)', 'March (m)'];
const STOCKTAKE = createWorkbook({
  Copper: [
    STOCKTAKE_HEADER,
    ['Site feeder', 'DR-0412', null, 'Van 3', 400, 180],
    ['Riser', 'DR-0600', 'H07RN-F 5G6', 'Yard', 300, 250],
    ['Car park lights', 'DR-0601', 'NYY-J 3×4', 'Yard', 90, '12. Mai'],
    ['Total', null, null, null, 790, 430],
  ],
  Fibre: [STOCKTAKE_HEADER, ['Backbone', null, null, null, 2000, '1.250']],
});

defineAudit('Spreadsheet screens', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/spreadsheets?seed=demo&plan=premium');
  await auditScreen('spreadsheets');

  await pressButton(page, t('spreadsheets.import.title'));
  await expect(getButton(page, t('spreadsheets.import.choose'))).toBeVisible();
  await auditScreen('import-start');

  await chooseStockFile(page, Buffer.alloc(8), {
    buttonName: t('spreadsheets.import.choose'),
  });
  await expect(getText(page, t('spreadsheets.fileErrors.title'))).toBeVisible();
  await auditScreen('import-error');

  await chooseStockFile(page, DELIVERY_CSV);
  await expect(getText(page, 'Columns left out')).toBeVisible();
  await auditScreen('import-without-questions');

  await chooseStockFile(page, STOCKTAKE, {
    buttonName: t('spreadsheets.import.chooseAnother'),
    fileName: 'Stocktake March.xlsx',
  });
  await expect(page.getByRole('radio', { name: /^March/ })).toBeVisible();
  await auditScreen('import-question');

  await pressControl(page.getByRole('radio', { name: /^March/ }));
  await pressControl(page.getByRole('radio', { name: '1250', exact: true }));
  await pressControl(page.getByRole('radio', { name: t('spreadsheets.nameMatches.sameReels') }));
  await auditScreen('import-preview');

  await pressButton(page, /^Columns/);
  await pressButton(page, `${t('spreadsheets.fields.length')}, March (m)`);
  await auditScreen('import-column');
  await pressButton(page, t('common.close'));
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await auditScreen('import-problems', {
    getRow: (t) => getText(page, t('spreadsheets.preview.sections.problems')).last(),
  });
  const lengthRow = page.getByRole('checkbox', { name: /^Site feeder.*180/ });
  await scrollToRow(page, lengthRow);
  await pressControl(lengthRow);
  await auditScreen('import-lengths', { getRow: () => lengthRow });
  await auditScreen('import-additions', {
    getRow: (t) => getText(page, t('spreadsheets.preview.sections.additions')).last(),
  });

  await pressButton(page, t('common.confirm'));
  await expect(getText(page, t('spreadsheets.import.done'))).toBeVisible();
  await auditScreen('import-done');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('spreadsheets.import.undoEarlier'));
  await auditScreen('import-undo');
});
