import { dateIn } from '../../../features/posts/testing.js';
import { ADMINS, body, HOUSEHOLD, MEMBERS, period } from '../rowParts.js';

const LATE = { reason: 'late', targetName: 'Taro', date: dateIn(0) };

export default {
  'GET C/notices': [MEMBERS],
  'POST C/notices': [MEMBERS, body(LATE)],
  'GET C/notices/totals': [ADMINS, period],
  'PATCH C/notices/:noticeId': [ADMINS, body({ checked: true })],
  'POST C/notices/:noticeId/withdraw': [
    { ...HOUSEHOLD, admin: 404 },
    async (scene) => ({ params: { noticeId: (await (await scene.member).ok.post('C/notices', LATE)).id } }),
  ],
  'GET C/notices/count': [MEMBERS],
  'GET C/notices/children': [MEMBERS],
  'GET C/notices/settings': [ADMINS],
  'PUT C/notices/settings': [ADMINS, body({ mail: false })],
  'GET C/notices.csv': [ADMINS, period],
  'GET C/notices/totals.csv': [ADMINS, period],
};
