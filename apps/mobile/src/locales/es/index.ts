import type { Messages } from '../messages';
import { account } from './account';
import { days } from './days';
import { general } from './general';
import { pay } from './pay';
import { profile } from './profile';
import { records } from './records';
import { settings } from './settings';

export const es: Messages = {
  ...general,
  ...pay,
  ...days,
  ...profile,
  ...account,
  ...settings,
  ...records,
};
