import { postOf } from '../../../features/posts/testing.js';
import { ADMINS, AUDIENCE, body, MEMBERS, upload } from '../rowParts.js';

export default {
  'GET C/posts': [MEMBERS],
  'POST C/posts': [
    ADMINS,
    (scene) => ({ body: postOf({ type: 'vote', audienceGroupIds: [scene.audienceId] }) }),
  ],
  'GET C/posts/:postId': [AUDIENCE],
  'PATCH C/posts/:postId': [ADMINS, body({ body: '訂正' })],
  'DELETE C/posts/:postId': [ADMINS],
  'POST C/posts/:postId/read': [AUDIENCE],
  'POST C/posts/:postId/close': [ADMINS],
  'GET C/scheduled-posts': [ADMINS],
  'POST C/audience/preview': [ADMINS, (scene) => ({ body: { audienceGroupIds: [scene.audienceId] } })],
  'POST C/attachments': [ADMINS, upload],
  'GET C/attachments/:attachmentId': [AUDIENCE],
  'DELETE C/attachments/:attachmentId': [
    ADMINS,
    async (scene) => ({ params: { attachmentId: await scene.unusedAttachmentId } }),
  ],
};
