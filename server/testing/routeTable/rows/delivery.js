import { randomUUID } from 'node:crypto';
import { ADMINS, body, MEMBERS, SIGNED_IN } from '../rowParts.js';

const pushToken = () => ({ body: { token: randomUUID(), platform: 'web' } });

export default {
  'POST /push-tokens': [SIGNED_IN, pushToken],
  'DELETE /push-tokens': [SIGNED_IN, pushToken],
  'GET C/sending': [ADMINS],
  'GET C/notification-settings': [MEMBERS],
  'PATCH C/notification-settings': [MEMBERS, body({ push: false })],
};
