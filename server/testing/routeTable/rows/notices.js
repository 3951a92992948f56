import { ADMINS, body, MEMBERS, period } from '../rowParts.js';

export default {
  'GET C/notices': [MEMBERS],
  'POST C/notices': [MEMBERS, body({ reason: 'late', targetName: 'Taro', date: '2027-04-01' })],
  'GET C/notices/totals': [ADMINS, period],
  'PATCH C/notices/:noticeId': [ADMINS, body({ checked: true })],
};
