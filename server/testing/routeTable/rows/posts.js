import { dateIn, postOf } from '../../../features/posts/testing.js';
import {
  ADDRESSERS,
  AUDIENCE,
  body,
  FOLLOWERS,
  HIDDEN_BUT_FROM_LEADER,
  LEADERS,
  MANAGERS,
  MEMBERS,
  upload,
} from '../rowParts.js';
import { FOR_AUDIENCE } from '../scene.js';

export default {
  'GET C/posts': [MEMBERS],
  'POST C/posts': [
    ADDRESSERS,
    (scene) => ({ body: postOf({ type: 'vote', audienceGroupIds: [scene.audienceId] }) }),
  ],
  'GET C/posts/:postId': [AUDIENCE],
  'PATCH C/posts/:postId': [MANAGERS, body({ body: '訂正' })],
  'DELETE C/posts/:postId': [MANAGERS],
  'POST C/posts/:postId/read': [AUDIENCE],
  'PUT C/posts/:postId/reads/:membershipId': [HIDDEN_BUT_FROM_LEADER],
  'DELETE C/posts/:postId/reads/:membershipId': [HIDDEN_BUT_FROM_LEADER],
  'GET C/posts/:postId/event.ics': [
    AUDIENCE,
    async (scene) => {
      const event = { date: dateIn(30), time: '09:00' };
      const input = postOf({ title: FOR_AUDIENCE, audienceGroupIds: [scene.audienceId], event });
      return { params: { postId: (await scene.community.admin.ok.post('C/posts', input)).id } };
    },
  ],
  'POST C/posts/:postId/close': [MANAGERS],
  'GET C/scheduled-posts': [LEADERS],
  'POST C/audience/preview': [ADDRESSERS, (scene) => ({ body: { audienceGroupIds: [scene.audienceId] } })],
  'POST C/attachments': [LEADERS, upload],
  'GET C/attachments/:attachmentId': [AUDIENCE],
  'DELETE C/attachments/:attachmentId': [
    { ...FOLLOWERS, leader: 404 },
    async (scene) => ({ params: { attachmentId: await scene.unusedAttachmentId } }),
  ],
};
