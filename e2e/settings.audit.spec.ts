import { expect, getButton, getField, pressButton, selectRadio } from './support/app';
import { defineAudit } from './support/audit';

defineAudit('Settings and the legal pages', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/settings?plan=expired');
  await auditScreen('settings');
  await getButton(page, t('premium.manage.action')).scrollIntoViewIfNeeded();
  await auditScreen('settings-premium');

  await pressButton(page, `${t('settings.language')}, ${t('settings.deviceLanguage')}`);
  await auditScreen('settings-language');
  await pressButton(page, t('common.close'));

  await selectRadio(page, t('settings.lengthUnit'), t('settings.lengthUnits.ft'));
  await getField(page, t('settings.fillCoefficient.label')).fill('1.2');
  await expect(page.getByRole('alert')).toBeVisible();
  await auditScreen('settings-coefficient-error');

  await openPath('/privacy');
  await auditScreen('privacy');
  await openPath('/terms');
  await auditScreen('terms');
});
