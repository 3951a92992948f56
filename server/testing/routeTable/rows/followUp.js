import { postOf } from '../../../features/posts/testing.js';
import { ADMINS, body } from '../rowParts.js';

export default {
  'GET C/posts/:postId/reach': [ADMINS],
  'GET C/posts/:postId/recipients': [ADMINS],
  'GET C/posts/:postId/circulation': [ADMINS],
  'GET C/posts/:postId/safety': [
    ADMINS,
    async (scene) => {
      const chair = (await scene.community).admin;
      const check = postOf({ type: 'safety', audienceGroupIds: [await scene.audienceId] });
      return { params: { postId: (await chair.ok.post('C/posts', check)).id } };
    },
  ],
  'POST C/posts/:postId/remind': [ADMINS, body({ who: 'unanswered' })],
};
