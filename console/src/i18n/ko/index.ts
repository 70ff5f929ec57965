import { common } from '../../../../src/i18n/ko/common';
import { jobFile } from '../../../../src/i18n/ko/jobFile';
import { map } from '../../../../src/i18n/ko/map';
import { stopImport } from '../../../../src/i18n/ko/stopImport';
import { audit } from './audit';
import { board } from './board';
import { company } from './company';
import { devices } from './devices';
import { dispatch } from './dispatch';
import { errors } from './errors';
import { forgotPassword } from './forgotPassword';
import { job } from './job';
import { linkCodes } from './linkCodes';
import { members } from './members';
import { setPassword } from './setPassword';
import { shell } from './shell';
import { signIn } from './signIn';

export const ko = {
  audit,
  board,
  common,
  company,
  devices,
  dispatch,
  errors,
  forgotPassword,
  job,
  jobFile,
  linkCodes,
  map,
  members,
  setPassword,
  shell,
  signIn,
  stopImport,
};
