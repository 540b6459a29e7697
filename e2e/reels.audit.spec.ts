import {
  confirmSheet,
  getField,
  pressButton,
  pressControl,
  pressKeys,
  selectRadio,
} from './support/app';
import { defineAudit } from './support/audit';
import { pressRow } from './support/filters';

defineAudit('Home, the reel list and the reel form', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/');
  await auditScreen('home-empty');
  await pressButton(page, t('home.links.reels'));
  await auditScreen('reels-empty');
  await openPath('/reels/new');
  await auditScreen('reel-form-locked');

  await openPath('/?plan=premium&seed=demo');
  await auditScreen('home');
  await pressButton(page, t('home.links.reels'));
  await auditScreen('reels');
  await pressButton(page, t('reels.create'));
  await auditScreen('reel-form');
  await selectRadio(page, t('reelForm.length'), t('reelForm.sources.known'));
  await pressKeys(page, '305');
  await auditScreen('reel-form-known');
  await getField(page, t('reelForm.count.label')).fill('8');
  await auditScreen('reel-form-count');
  await pressButton(page, t('reels.fields.color'));
  await auditScreen('sheet-color');
});

defineAudit('Select, a pull and a replacement', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/reels?plan=premium&seed=demo');
  await pressButton(page, t('reels.selection.start'));
  for (const name of ['Data pull box', 'Data, floor 2'])
    await pressControl(page.getByRole('checkbox', { name }));
  await auditScreen('reels-selection');
  await pressButton(page, t('reels.actions.move'));
  await auditScreen('sheet-move');
  await confirmSheet(page, t('common.close'));

  await pressButton(page, t('reels.actions.useShort'));
  await pressKeys(page, '100');
  await auditScreen('sheet-pull');
  await pressButton(page, t('common.confirm'));
  await auditScreen('pull-overuse');
  await confirmSheet(page, t('common.confirm'));
  await auditScreen('reels-after-pull');

  await pressButton(page, /^Data, floor 2/);
  await auditScreen('reel-empty');
  await pressButton(page, t('reels.actions.replace'));
  await auditScreen('sheet-replace');
  await confirmSheet(page, t('common.close'));

  await pressRow(page, 'Used');
  await pressKeys(page, '10');
  await pressButton(page, t('common.confirm'));
  await auditScreen('pull-edit-question');
});

defineAudit('a reel and its sheets', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/?plan=premium&seed=demo');
  await pressButton(page, /^Site feeder/);
  await auditScreen('reel');

  for (const [action, keys] of [
    ['correct', '180'],
    ['remeasure', '600'],
    ['lengthNeeded', '50'],
  ]) {
    await pressButton(page, t(`reels.actions.${action}`));
    await pressKeys(page, keys);
    await auditScreen(`sheet-${action}`);
    await confirmSheet(page, t('common.close'));
  }

  await pressButton(page, t('reels.actions.remeasure'));
  await selectRadio(page, t('measure.method'), t('measure.methods.marks'));
  await getField(page, t('measure.fields.outerMark')).fill('4530');
  await getField(page, t('measure.fields.innerMark')).fill('0030');
  await auditScreen('sheet-remeasure-marks', {
    getRow: () => page.getByRole('dialog').getByRole('status'),
  });
  await confirmSheet(page, t('common.close'));

  await pressButton(page, t('reels.actions.more'));
  await auditScreen('sheet-menu');
  await confirmSheet(page, t('common.close'));

  await pressButton(page, t('common.edit'));
  await getField(page, t('measure.fields.outerDiameter')).fill('600');
  await auditScreen('reel-edit');
  await pressButton(page, t('common.save'));
  await auditScreen('reel-edit-question');
});
