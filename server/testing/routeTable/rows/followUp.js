import { postOf } from '../../../features/posts/testing.js';
import { FOLLOWERS } from '../rowParts.js';

export default {
  'GET C/posts/:postId/reach': [FOLLOWERS],
  'GET C/posts/:postId/recipients': [FOLLOWERS],
  'GET C/posts/:postId/circulation': [FOLLOWERS],
  'GET C/posts/:postId/safety': [
    FOLLOWERS,
    async (scene) => {
      const chair = (await scene.community).admin;
      const check = postOf({ type: 'safety', audienceGroupIds: [await scene.audienceId] });
      return { params: { postId: (await chair.ok.post('C/posts', check)).id } };
    },
  ],
  'POST C/posts/:postId/remind': [
    FOLLOWERS,
    async ({ community }) => {
      // Someone is left for the administrator to remind after the leader.
      await community.addMember({ groups: Object.keys(community.groups).slice(1, 2) });
      return { body: { who: 'unanswered' } };
    },
  ],
};
