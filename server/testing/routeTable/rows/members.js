import { ADMINS, body, HOUSEHOLD, MEMBERS } from '../rowParts.js';
import { newName } from '../scene.js';

const ofListed = async (scene) => ({ params: { membershipId: (await scene.listed).id } });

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
  'GET C/directory': [MEMBERS],
  'POST C/members': [
    ADMINS,
    (scene) => ({ body: { displayName: '小林 トメ', groupIds: [scene.audienceId] } }),
  ],
  'POST C/members/:membershipId/invite': [ADMINS, ofListed],
  'POST C/members/:membershipId/relist': [ADMINS, ofListed],
  'POST C/members/:membershipId/merge': [
    ADMINS,
    async (scene) => ({ body: { fromId: (await scene.listed).id } }),
  ],
  'POST C/members/:membershipId/erase': [ADMINS, ofListed],
  'GET C/household': [MEMBERS],
  'GET C/households': [ADMINS],
  'POST C/households': [ADMINS, async (scene) => ({ body: { membershipIds: [await scene.membershipId] } })],
  'GET C/households/:householdId': [ADMINS],
  'PATCH C/households/:householdId': [ADMINS, body({ number: '101' })],
  'POST C/households/:householdId/merge': [
    ADMINS,
    async (scene) => ({ body: { fromId: (await scene.listed).householdId } }),
  ],
  'GET C/children': [ADMINS],
  'POST C/children': [MEMBERS, (scene) => ({ body: { name: newName(), groupIds: [scene.audienceId] } })],
  'GET C/children/:childId': [HOUSEHOLD],
  'PATCH C/children/:childId': [HOUSEHOLD, body({ reading: 'たろう' })],
  'DELETE C/children/:childId': [HOUSEHOLD],
  'POST C/children/:childId/merge': [
    ADMINS,
    async (scene) => ({
      body: { fromId: await scene.otherChildId },
    }),
  ],
  'POST C/children/:childId/erase': [ADMINS],
  'GET C/extra-columns': [ADMINS],
  'POST C/extra-columns': [ADMINS, () => ({ body: { name: newName() } })],
  'PATCH C/extra-columns/:extraColumnId': [ADMINS, body({ name: '住所' })],
  'DELETE C/extra-columns/:extraColumnId': [ADMINS],
  'GET C/log': [ADMINS],
};
