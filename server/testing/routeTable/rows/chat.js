import { randomUUID } from 'node:crypto';
import { AUDIENCE, MEMBERS, SIGNED_IN } from '../rowParts.js';
import { PDF } from '../scene.js';

export default {
  'GET C/rooms': [MEMBERS],
  'GET C/rooms/:roomId/messages': [AUDIENCE],
  'POST C/rooms/:roomId/messages': [AUDIENCE, () => ({ file: PDF, body: { clientId: randomUUID() } })],
  'GET C/rooms/:roomId/messages/:messageId/attachment': [AUDIENCE],
  'DELETE C/rooms/:roomId/messages/:messageId': [
    { ...AUDIENCE, otherHousehold: 403, leader: 403, member: 403 },
  ],
  'POST C/rooms/:roomId/read': [AUDIENCE],
  'community:join': [MEMBERS, (scene) => ({ body: { communityId: scene.communityId } })],
  'room:watch': [SIGNED_IN, () => ({ body: { roomId: null } })],
  'message:cancel': [
    MEMBERS,
    (scene) => ({ body: { communityId: scene.communityId, clientId: randomUUID() } }),
  ],
  'message:send': [
    AUDIENCE,
    (scene) => ({ body: { roomId: scene.roomId, clientId: randomUUID(), text: '了解' } }),
  ],
};
