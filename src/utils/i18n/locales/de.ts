import { backup } from './de/backup';
import { calculator } from './de/calculator';
import { common } from './de/common';
import { count } from './de/count';
import { home } from './de/home';
import { jobs } from './de/jobs';
import { legal } from './de/legal';
import { measure } from './de/measure';
import { movements } from './de/movements';
import { names } from './de/names';
import { offcuts } from './de/offcuts';
import { premium } from './de/premium';
import { reelForm } from './de/reel-form';
import { reels } from './de/reels';
import { reports } from './de/reports';
import { schedule } from './de/schedule';
import { settings } from './de/settings';
import { spreadsheets } from './de/spreadsheets';
import { stock } from './de/stock';
import { templates } from './de/templates';

export const de = {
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
