import { backup } from './fr/backup';
import { calculator } from './fr/calculator';
import { common } from './fr/common';
import { count } from './fr/count';
import { home } from './fr/home';
import { jobs } from './fr/jobs';
import { legal } from './fr/legal';
import { measure } from './fr/measure';
import { movements } from './fr/movements';
import { names } from './fr/names';
import { offcuts } from './fr/offcuts';
import { premium } from './fr/premium';
import { reelForm } from './fr/reel-form';
import { reels } from './fr/reels';
import { reports } from './fr/reports';
import { schedule } from './fr/schedule';
import { settings } from './fr/settings';
import { spreadsheets } from './fr/spreadsheets';
import { stock } from './fr/stock';
import { templates } from './fr/templates';

export const fr = {
  backup,
  calculator,
  common,
  count,
  home,
  jobs,
  legal,
  measure,
  movements,
  names,
  offcuts,
  premium,
  reelForm,
  reels,
  reports,
  schedule,
  settings,
  spreadsheets,
  stock,
  templates,
};
