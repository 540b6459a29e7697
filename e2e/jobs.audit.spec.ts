import {
  confirmSheet,
  expect,
  fillFields,
  getField,
  pressButton,
  pressControl,
} from './support/app';
import { defineAudit } from './support/audit';
import { openFilter, pickOption, pressRow } from './support/filters';

defineAudit('The job list and its dates', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/jobs');
  await auditScreen('jobs-empty');
  await openPath('/jobs?seed=demo');
  await auditScreen('jobs');
  await openFilter(page, t('movements.dates.title'));
  await auditScreen('date-presets');
  await pickOption(page, t('movements.dates.presets.lastSevenDays'));
  await openFilter(page, t('movements.dates.title'));
  await pressButton(page, t('movements.dates.custom'));
  await auditScreen('day-picker');
  await confirmSheet(page, t('common.confirm'));
  await pressRow(page, 'Pump house');
  await auditScreen('job-used');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('jobs.list.newJob'));
  await expect(getField(page, t('reels.fields.job'))).toBeFocused();
  await fillFields(page, { [t('reels.fields.job')]: 'Gatehouse' });
  await confirmSheet(page, t('names.jobPicker.confirm'));
  await auditScreen('job-empty');
  await pressButton(page, t('jobs.slack.add'));
  await fillFields(page, { [t('jobs.slack.percentField')]: '5' });
  await auditScreen('job-slack');
});

defineAudit("A job's plan and its sheets", async ({ page, openPath, auditScreen, t }) => {
  const getCutRow = () => page.getByRole('checkbox', { name: 'W02' });
  await openPath('/jobs?seed=demo&plan=premium');
  await pressRow(page, 'Mill Lane');
  await auditScreen('job');
  await pressButton(page, /^Order /);
  await auditScreen('job-order-list');
  await confirmSheet(page, t('common.close'));

  await pressButton(page, t('jobs.run.addRuns'));
  await fillFields(page, { [t('jobs.run.quantity')]: '3', [t('jobs.run.length')]: '12' });
  await pressButton(page, t('jobs.run.add'));
  await expect(getField(page, t('jobs.run.length'))).toHaveValue('');
  await auditScreen('job-add-runs');
  await confirmSheet(page, t('jobs.run.done'));

  await pressButton(page, t('jobs.more'));
  await auditScreen('job-menu');
  await pressButton(page, t('jobs.run.editRuns'));
  await auditScreen('job-runs');
  await pressRow(page, 'W01');
  await auditScreen('job-edit-run');
  await pressButton(page, t('common.save'));
  await confirmSheet(page, t('common.close'));

  await pressControl(page.getByRole('checkbox', { name: 'W01' }));
  await pressButton(page, /^Pump supply/);
  await pressButton(page, t('reels.actions.use'));
  await fillFields(page, { [t('reels.use.length')]: '10' });
  await confirmSheet(page, t('common.confirm'));
  await pressButton(page, t('common.back'));
  await auditScreen('job-outdated', { getRow: getCutRow });

  await pressButton(page, t('jobs.more'));
  await confirmSheet(page, t('jobs.finish.action'));
  await openPath('/jobs/1?plan=expired');
  await pressControl(page.getByRole('radio').first());
  await auditScreen('job-finished');
});
