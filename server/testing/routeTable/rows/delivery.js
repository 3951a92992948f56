import { randomUUID } from 'node:crypto';
import { ADMINS, body, MEMBERS, SIGNED_IN } from '../rowParts.js';

const pushToken = () => ({ body: { token: randomUUID(), platform: 'web' } });

export default {
  'POST /push-tokens': [SIGNED_IN, pushToken],
  'DELETE /push-tokens': [SIGNED_IN, pushToken],
  'GET C/posts/:postId/reach': [ADMINS],
  'GET C/posts/:postId/recipients': [ADMINS],
  'POST C/posts/:postId/remind': [ADMINS, body({ who: 'unanswered' })],
  'GET C/sending': [ADMINS],
  'GET C/notification-settings': [MEMBERS],
  'PATCH C/notification-settings': [MEMBERS, body({ push: false })],
};
