import { randomUUID } from 'node:crypto';
import { AUDIENCE, MEMBERS } from '../rowParts.js';
import { PDF } from '../scene.js';

export default {
  'GET C/rooms': [MEMBERS],
  'GET C/rooms/:roomId/messages': [AUDIENCE],
  'POST C/rooms/:roomId/messages': [AUDIENCE, () => ({ file: PDF, body: { clientId: randomUUID() } })],
  'GET C/rooms/:roomId/messages/:messageId/attachment': [AUDIENCE],
  'POST C/rooms/:roomId/read': [AUDIENCE],
  'community:join': [MEMBERS, (scene) => ({ body: { communityId: scene.communityId } })],
  'message:send': [
    AUDIENCE,
    (scene) => ({ body: { roomId: scene.roomId, clientId: randomUUID(), text: '了解' } }),
  ],
};
