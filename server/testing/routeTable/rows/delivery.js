import { randomUUID } from 'node:crypto';
import { body, LEADERS, MEMBERS, SIGNED_IN } from '../rowParts.js';

const pushToken = () => ({ body: { token: randomUUID(), platform: 'web' } });

export default {
  'POST /push-tokens': [SIGNED_IN, pushToken],
  'DELETE /push-tokens': [SIGNED_IN, pushToken],
  'GET C/sending': [LEADERS],
  'GET C/notification-settings': [MEMBERS],
  'PATCH C/notification-settings': [MEMBERS, body({ push: false })],
};
