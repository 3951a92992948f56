import { ADMINS, body, MEMBERS, only, SIGNED_IN } from '../rowParts.js';

async function afterDeletion(scene) {
  await scene.community.admin.delete('C', { name: 'さくら小学校PTA' });
}

export default {
  'GET /registration': [SIGNED_IN],
  'GET /communities': [SIGNED_IN],
  'POST /communities': [SIGNED_IN, body({ name: 'Test Club', type: 'other', groups: [{ name: 'A' }] })],
  'GET /deleted-communities': [SIGNED_IN],
  'POST /deleted-communities/:communityId/restore': [only('admin'), afterDeletion],
  'GET C': [MEMBERS],
  'PATCH C': [ADMINS, body({ fiscalStartMonth: 1 })],
  'DELETE C': [ADMINS, body({ name: 'さくら小学校PTA' })],
  'GET C/setup': [ADMINS],
};
