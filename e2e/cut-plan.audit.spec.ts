import {
  confirmSheet,
  expect,
  fillFields,
  getField,
  pressButton,
  pressControl,
} from './support/app';
import { defineAudit } from './support/audit';
import { scrollToRow } from './support/scroll';

defineAudit('The cut plan screens', async ({ page, openPath, auditScreen, t }) => {
  async function addRun(label, length, quantity) {
    await fillFields(page, {
      [t('cutPlan.run.label')]: label,
      [t('cutPlan.run.quantity')]: quantity,
      [t('cutPlan.run.length')]: length,
    });
    await pressButton(page, t('cutPlan.run.add'));
    await expect(getField(page, t('cutPlan.run.length'))).toHaveValue('');
  }

  await openPath('/cut-plan?seed=demo&plan=premium');
  await auditScreen('cut-plan-start');
  await pressButton(page, t('cutPlan.start.action'));
  await auditScreen('cut-plan-cable-types');
  await pressControl(page.getByRole('radio', { name: 'NYY-J 5×10' }));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await auditScreen('cut-plan-no-runs');

  await pressButton(page, t('cutPlan.stock.allLocations'));
  await auditScreen('cut-plan-locations');
  await confirmSheet(page, t('common.close'));

  await pressButton(page, t('cutPlan.slack.add'));
  await fillFields(page, { [t('cutPlan.slack.percentField')]: '5' });
  await auditScreen('cut-plan-slack');
  await confirmSheet(page, t('common.save'));

  await pressButton(page, t('cutPlan.job.add'));
  await auditScreen('cut-plan-job');
  await pressButton(page, 'Mill Lane');
  await confirmSheet(page, t('common.save'));

  await pressButton(page, t('cutPlan.run.addRuns'));
  await addRun('Pump room', '32', '3');
  await addRun('', '18.5', '1');
  await addRun('Gatehouse', '600', '1');
  await auditScreen('cut-plan-add-runs');
  await confirmSheet(page, t('cutPlan.run.done'));
  await auditScreen('cut-plan-draft');

  const runRow = page.getByRole('button', { name: 'Pump room' });
  await scrollToRow(page, runRow);
  await pressControl(runRow);
  await auditScreen('cut-plan-edit-run');
  await confirmSheet(page, t('common.close'));

  await pressButton(page, t('cutPlan.plan'));
  await expect(page.getByRole('button', { name: t('cutPlan.editRuns') })).toBeVisible();
  await auditScreen('cut-plan-summary');
  await auditScreen('cut-plan-unplaced', { getRow: () => page.getByText('Gatehouse') });
  const getCutRow = (t) =>
    page.getByRole('checkbox', {
      name: t('cutPlan.cut.piece', { number: 1, total: 3 }),
    });
  await scrollToRow(page, getCutRow(t));
  await pressControl(getCutRow(t));
  await expect(getCutRow(t)).toBeChecked();
  await auditScreen('cut-plan-cuts', { getRow: getCutRow });

  await pressButton(page, /^Pump supply/);
  await pressButton(page, t('reels.actions.use'));
  await fillFields(page, { [t('reels.use.length')]: '110' });
  await confirmSheet(page, t('common.confirm'));
  await openPath('/cut-plan');
  await auditScreen('cut-plan-outdated');
  await auditScreen('cut-plan-changed-reel', { getRow: getCutRow });
  await pressButton(page, t('cutPlan.replan'));
  await auditScreen('cut-plan-estimated-reel', {
    getRow: () => page.getByRole('checkbox', { name: 'Site feeder' }).first(),
  });

  await openPath('/cut-plan?plan=expired&cableType=Cat6A');
  await auditScreen('cut-plan-locked-with-request');
});
