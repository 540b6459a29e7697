import { expect, getButton, pressButton } from './support/app';
import { defineAudit } from './support/audit';

defineAudit('The paywall states', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/paywall?store=refused');
  await auditScreen('paywall');
  await pressButton(page, t('premium.purchase.startTrial'));
  await auditScreen('paywall-refused');

  await openPath('/paywall?store=silent');
  await auditScreen('paywall-loading');
  await openPath('/paywall?store=unreachable');
  await auditScreen('paywall-unreachable');

  await openPath('/settings?plan=premium');
  await expect(getButton(page, t('premium.locked.action'))).toBeHidden();
  await auditScreen('settings-subscriber');
  await openPath('/paywall');
  await auditScreen('paywall-subscriber');
});
