import { confirmSheet, getField, pressButton, pressKeys, selectRadio } from './support/app';
import { defineAudit } from './support/audit';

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

  await pressButton(page, t('reels.actions.more'));
  await auditScreen('sheet-menu');
  await pressButton(page, t('reels.actions.copies'));
  await pressKeys(page, '3');
  await auditScreen('sheet-copies');
  await confirmSheet(page, t('common.close'));

  await pressButton(page, t('common.edit'));
  await getField(page, t('measure.fields.outerDiameter')).fill('600');
  await auditScreen('reel-edit');
  await pressButton(page, t('common.save'));
  await auditScreen('reel-edit-question');
});
