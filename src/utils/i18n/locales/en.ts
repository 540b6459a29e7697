import { backup } from './en/backup';
import { calculator } from './en/calculator';
import { common } from './en/common';
import { count } from './en/count';
import { home } from './en/home';
import { jobs } from './en/jobs';
import { legal } from './en/legal';
import { measure } from './en/measure';
import { movements } from './en/movements';
import { names } from './en/names';
import { offcuts } from './en/offcuts';
import { premium } from './en/premium';
import { reelForm } from './en/reel-form';
import { reels } from './en/reels';
import { reports } from './en/reports';
import { schedule } from './en/schedule';
import { settings } from './en/settings';
import { spreadsheets } from './en/spreadsheets';
import { stock } from './en/stock';
import { templates } from './en/templates';

export const en = {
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
