import {
  confirmSheet,
  expect,
  getButton,
  getField,
  pressButton,
  pressControl,
} from './support/app';
import { defineAudit } from './support/audit';
import { openFilter, pickOption, pressRow } from './support/filters';

defineAudit('Movements and its filters', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/movements');
  await auditScreen('movements-empty');
  await openPath('/movements?seed=demo');
  await auditScreen('movements');
  await openFilter(page, t('movements.filters.reel'));
  await auditScreen('movements-reel-picker');
  await pickOption(page, 'Backbone');
  await openFilter(page, t('movements.filters.type'));
  await auditScreen('movements-type-picker');
  await pickOption(page, t('movements.types.duplicated'));
  await auditScreen('movements-no-matches');
});

defineAudit('Stock and its sheets', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/stock');
  await auditScreen('stock-empty');
  await openPath('/stock?seed=demo&plan=premium');
  await auditScreen('stock');
  await pressRow(page, 'Cat6A');
  await auditScreen('stock-detail');
  await pressButton(page, new RegExp(`^${t('stock.minimum.label')}, 400`));
  await expect(getField(page, t('stock.minimum.label'))).toBeVisible();
  await auditScreen('stock-minimum');
  await confirmSheet(page, t('common.close'));
  await pressButton(page, new RegExp(`^${t('stock.size.label')}`));
  await auditScreen('stock-size');
});

defineAudit('A count and its result', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/stock?seed=demo&plan=premium');
  await pressButton(page, t('count.action'));
  await pressButton(page, /^Van 1/);
  await pressRow(page, 'Data pull box');
  await auditScreen('count-answers');
  await pressButton(page, t('count.choices.correct'));
  await getField(page, t('reels.correct.length')).fill('5');
  await confirmSheet(page);
  await pressControl(getButton(page, /^Same: /).first());
  await openPath('/');
  await auditScreen('home-notices');
  await pressButton(page, /^Count Van 1/);
  await auditScreen('count', { getRow: () => getButton(page, /: Data pull box/) });
  await pressButton(page, t('count.finish'));
  await pressButton(page, t('count.unanswered.missing'));
  await auditScreen('count-result');
});
