import {
  confirmSheet,
  getButton,
  getField,
  pressButton,
  pressControl,
  pressKeys,
} from './support/app';
import { defineAudit } from './support/audit';
import { pressRow } from './support/filters';
import { scrollToRow } from './support/scroll';

defineAudit('the use sheet', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/?plan=premium&seed=demo');
  await pressButton(page, /^Site feeder/);
  await pressButton(page, t('reels.actions.use'));
  await pressKeys(page, '32');
  await pressButton(page, /^Job: /);
  await auditScreen('job-picker');
  await pressButton(page, 'Oak Street school');
  await pressButton(page, /^Date: /);
  await auditScreen('use-date');
  await pressControl(page.getByRole('radio', { name: t('movements.days.today') }));
  await auditScreen('sheet-use');
  await pressButton(page, t('reels.use.byMark'));
  await pressKeys(page, '9950');
  await getField(page, t('reels.marks.now')).fill('0030');
  await confirmSheet(page);
  await auditScreen('reel-toast');

  await pressButton(page, t('reels.actions.use'));
  await getField(page, t('reels.marks.before')).fill('40');
  await getField(page, t('reels.marks.now')).fill('55');
  await auditScreen('sheet-use-marks');
});

defineAudit('the sheets of past entries', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/?plan=premium&seed=demo');
  await pressButton(page, /^Van sockets/);
  await pressControl(getButton(page, /^Used, /).first());
  await pressKeys(page, '25');
  await auditScreen('edit-use');
  await confirmSheet(page, t('movements.edit.removeUse'));
  await auditScreen('history', { getRow: () => getButton(page, /−\d/).first() });
  await pressRow(page, 'Used, .*Removed');
  await auditScreen('removed-entry');
  await confirmSheet(page, t('movements.edit.putBack'));
  await pressControl(getButton(page, /^Used, /).first());
  await pressButton(page, t('offcuts.return'));
  await pressKeys(page, '2');
  await auditScreen('return-offcut');
  await confirmSheet(page);
  await pressRow(page, 'Used, .*returned');
  await auditScreen('edit-returned-use');
  await confirmSheet(page, t('common.close'));
  await scrollToRow(page, getButton(page, /^Created, /));
  await pressRow(page, 'Created');
  await auditScreen('edit-starting-length');

  await openPath('/');
  await pressButton(page, /^Site feeder/);
  await pressButton(page, t('reels.actions.remeasure'));
  await pressKeys(page, '600');
  await confirmSheet(page);
  await pressRow(page, 'Re-measured');
  await auditScreen('edit-measurement');
  await confirmSheet(page, t('common.close'));
  await pressControl(getButton(page, /^Used, .*(?<!Today)$/).first());
  await pressButton(page, /^Date: /);
  await pressControl(page.getByRole('radio', { name: t('movements.days.today') }));
  await auditScreen('before-or-after');
});

defineAudit('the names and their sheet', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/names');
  await auditScreen('names-empty');
  await openPath('/names?plan=premium&seed=demo');
  await auditScreen('names');
  await pressButton(page, 'Cat6A');
  await getField(page, t('reels.fields.cableType')).fill('nym-j 3x2.5');
  await auditScreen('rename');
  await pressButton(page, t('common.confirm'));
  await auditScreen('merge');
});
