import { expect, getButton, getText, pressButton, pressControl } from './support/app';
import { defineAudit } from './support/audit';
import { scrollToRow } from './support/scroll';
import { chooseStockFile } from './support/spreadsheets';

const STOCKTAKE_CSV = `Reel;Drum no.;Cable;Van;Remaining
Site feeder;DR-0412;;Van 3;180
Backbone;DR-0101;;;1.250
Riser;DR-0600;H07RN-F 5G6;Yard;250
Car park lights;DR-0601;NYY-J 3×4;Yard;12. Mai
Total;;;;1.680`;

defineAudit('Spreadsheet screens', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/spreadsheets?seed=demo&plan=premium');
  await auditScreen('spreadsheets');

  await pressButton(page, t('spreadsheets.import.title'));
  await expect(getButton(page, t('spreadsheets.import.choose'))).toBeVisible();
  await auditScreen('import-start');

  await chooseStockFile(page, Buffer.from('Câble', 'latin1'), {
    buttonName: t('spreadsheets.import.choose'),
  });
  await expect(getText(page, t('spreadsheets.fileErrors.title'))).toBeVisible();
  await auditScreen('import-error');

  await chooseStockFile(page, STOCKTAKE_CSV, {
    buttonName: t('spreadsheets.import.chooseAnother'),
    fileName: 'Stocktake March.csv',
  });
  await expect(page.getByRole('radio', { name: '1250' })).toBeVisible();
  await auditScreen('import-question');

  await pressControl(page.getByRole('radio', { name: '1250' }));
  await auditScreen('import-preview');

  await pressButton(page, `${t('spreadsheets.fields.length')}, Remaining`);
  await auditScreen('import-column');
  await pressButton(page, t('common.close'));
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await auditScreen('import-problems', {
    row: getText(page, t('spreadsheets.preview.sections.problems')).last(),
  });
  const lengthRow = page.getByRole('checkbox', { name: /^Site feeder/ });
  await scrollToRow(page, lengthRow);
  await pressControl(lengthRow);
  await auditScreen('import-lengths', { row: lengthRow });
  await auditScreen('import-additions', {
    row: getText(page, t('spreadsheets.preview.sections.additions')).last(),
  });

  await pressButton(page, t('common.confirm'));
  await expect(getText(page, t('spreadsheets.import.done'))).toBeVisible();
  await auditScreen('import-done');
});
