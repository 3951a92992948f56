import { newAddress } from '../../destinations.js';
import { ADMINS } from '../rowParts.js';

const roster = () => ({ file: `氏名,メールアドレス,クラス\n髙橋 花子,${newAddress()},1年1組\n` });

export default {
  'POST C/roster/preview': [ADMINS, roster],
  'POST C/roster/import': [ADMINS, roster],
  'GET C/roster/class-lists': [ADMINS],
  'GET C/members.csv': [ADMINS],
  'GET C/members.xlsx': [ADMINS],
};
