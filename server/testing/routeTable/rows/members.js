import { ADMINS, body, MEMBERS } from '../rowParts.js';
import { newName } from '../scene.js';

export default {
  'GET C/profile': [MEMBERS],
  'PUT C/profile': [
    MEMBERS,
    async (scene) => ({ body: { displayName: '花子', groupIds: [await scene.groupId] } }),
  ],
  'DELETE C/profile': [MEMBERS],
  'GET C/groups': [MEMBERS],
  'POST C/groups': [ADMINS, () => ({ body: { name: newName() } })],
  'PUT C/groups/order': [
    ADMINS,
    async ({ community }) => ({
      body: { groupIds: (await community.admin.ok.get('C/groups?limit=200')).items.map(({ id }) => id) },
    }),
  ],
  'PATCH C/groups/:groupId': [ADMINS, body({ archived: true })],
  'GET C/members': [ADMINS],
  'GET C/members/ids': [ADMINS],
  'POST C/members/regroup': [
    ADMINS,
    async (scene) => ({
      body: { membershipIds: [await scene.membershipId], addGroupIds: [await scene.groupId] },
    }),
  ],
  'POST C/members/remove': [
    ADMINS,
    async (scene) => ({ body: { membershipIds: [await scene.membershipId] } }),
  ],
  'GET C/members/:membershipId': [ADMINS],
  'PATCH C/members/:membershipId': [ADMINS, body({ role: 'admin' })],
  'DELETE C/members/:membershipId': [ADMINS],
  'GET C/log': [ADMINS],
};
