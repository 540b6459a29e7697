import { confirmSheet, expect, fillFields, getField, pressButton } from './support/app';
import { defineAudit } from './support/audit';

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

  /** The list is virtualized, so a row exists only near the viewport. */
  async function scrollToRow(row) {
    await page.mouse.move(page.viewportSize().width * 0.75, 200);
    await expect(async () => {
      if ((await row.count()) === 0) await page.mouse.wheel(0, 400);
      await row.scrollIntoViewIfNeeded({ timeout: 300 });
    }).toPass({ intervals: [0] });
  }

  await openPath('/cut-plan?seed=demo&plan=premium');
  await auditScreen('cut-plan-start');
  await pressButton(page, t('cutPlan.start.action'));
  await auditScreen('cut-plan-cable-types');
  await page.getByRole('radio', { name: 'NYY-J 5×10' }).click();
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
  await scrollToRow(runRow);
  await runRow.click();
  await auditScreen('cut-plan-edit-run');
  await confirmSheet(page, t('common.close'));

  await pressButton(page, t('cutPlan.plan'));
  await expect(page.getByRole('button', { name: t('cutPlan.editRuns') })).toBeVisible();
  await auditScreen('cut-plan-summary');
  await scrollToRow(page.getByText('Gatehouse'));
  await auditScreen('cut-plan-unplaced');
  const cutRow = page.getByRole('checkbox', {
    name: t('cutPlan.cut.piece', { number: 1, total: 3 }),
  });
  await scrollToRow(cutRow);
  await cutRow.click();
  await expect(cutRow).toBeChecked();
  await auditScreen('cut-plan-cuts');

  await pressButton(page, /^Pump supply/);
  await pressButton(page, t('reels.actions.use'));
  await fillFields(page, { [t('reels.use.length')]: '110' });
  await confirmSheet(page, t('common.confirm'));
  await openPath('/cut-plan');
  await auditScreen('cut-plan-outdated');
  await scrollToRow(cutRow);
  await auditScreen('cut-plan-changed-reel');
  await pressButton(page, t('cutPlan.replan'));
  await scrollToRow(page.getByRole('checkbox', { name: 'Site feeder' }).first());
  await auditScreen('cut-plan-estimated-reel');

  await openPath('/cut-plan?plan=expired&cableType=Cat6A');
  await auditScreen('cut-plan-locked-with-request');
});
