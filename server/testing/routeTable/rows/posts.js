import { postOf } from '../../../features/posts/testing.js';
import { ADMINS, AUDIENCE, body, HIDDEN_FROM_MEMBERS, MEMBERS, upload } from '../rowParts.js';
import { FOR_AUDIENCE } from '../scene.js';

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
  'PUT C/posts/:postId/reads/:membershipId': [HIDDEN_FROM_MEMBERS],
  'DELETE C/posts/:postId/reads/:membershipId': [HIDDEN_FROM_MEMBERS],
  'GET C/posts/:postId/event.ics': [
    AUDIENCE,
    async (scene) => {
      const event = { date: '2027-05-22', time: '09:00' };
      const input = postOf({ title: FOR_AUDIENCE, audienceGroupIds: [scene.audienceId], event });
      return { params: { postId: (await scene.community.admin.ok.post('C/posts', input)).id } };
    },
  ],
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
