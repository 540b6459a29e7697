import { confirmSheet, getButton, getText, pressButton } from './support/app';
import { defineAudit } from './support/audit';
import { pressRow } from './support/filters';
import { chooseStockFile } from './support/spreadsheets';

const SCHEDULE = `Tag,From,To,Type,Length (m),Drawing
W01,Main board,DB1,NYY-J 5x10,135,E-01
P07,Plant room,Chiller,N2XH 5x16,62,E-04
P08,Plant room,Fan,N2XH 5x16,unknown,E-04`;

defineAudit('Sharing a job and importing its list', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/jobs?seed=demo');
  await pressRow(page, 'Mill Lane');
  await pressButton(page, t('reports.share'));
  await auditScreen('job-share');
  await confirmSheet(page, t('common.close'));

  await pressButton(page, t('jobs.run.importList'));
  await auditScreen('schedule-start');
  await chooseStockFile(page, SCHEDULE, { fileName: 'revision-b.csv' });
  await getButton(page, t('common.confirm')).waitFor();
  await auditScreen('schedule-preview');
  await auditScreen('schedule-rows', { getRow: () => getText(page, /^P07$/) });
});
