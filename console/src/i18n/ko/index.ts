import { common } from '../../../../src/i18n/ko/common';
import { audit } from './audit';
import { company } from './company';
import { devices } from './devices';
import { errors } from './errors';
import { forgotPassword } from './forgotPassword';
import { linkCodes } from './linkCodes';
import { members } from './members';
import { setPassword } from './setPassword';
import { shell } from './shell';
import { signIn } from './signIn';

export const ko = {
  audit,
  common,
  company,
  devices,
  errors,
  forgotPassword,
  linkCodes,
  members,
  setPassword,
  shell,
  signIn,
};
