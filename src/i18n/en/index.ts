import { access } from './access';
import { archive } from './archive';
import { common } from './common';
import { company } from './company';
import { conflict } from './conflict';
import { jobActions } from './jobActions';
import { jobEditor } from './jobEditor';
import { jobFile } from './jobFile';
import { jobs } from './jobs';
import { link } from './link';
import { map } from './map';
import { media } from './media';
import { navigationApps } from './navigationApps';
import { onboarding } from './onboarding';
import { optimize } from './optimize';
import { places } from './places';
import { route } from './route';
import { settings } from './settings';
import { stop } from './stop';
import { stopImport } from './stopImport';
import { sync } from './sync';

export const en = {
  access,
  archive,
  common,
  company,
  conflict,
  jobActions,
  jobEditor,
  jobFile,
  jobs,
  link,
  map,
  media,
  navigationApps,
  onboarding,
  optimize,
  places,
  route,
  settings,
  stop,
  stopImport,
  sync,
};
