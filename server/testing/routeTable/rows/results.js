import { postOf } from '../../../features/posts/testing.js';
import { ADMINS, AUDIENCE, FOLLOWERS } from '../rowParts.js';

export default {
  'GET C/posts/:postId/tally': [FOLLOWERS],
  'GET C/posts/:postId/counts': [
    AUDIENCE,
    async (scene) => {
      const chair = (await scene.community).admin;
      const { id } = await chair.ok.post(
        'C/posts',
        postOf({ type: 'vote', audienceGroupIds: [await scene.audienceId] }),
      );
      await chair.ok.post(`C/posts/${id}/close`);
      await chair.ok.patch(`C/posts/${id}`, { countsShown: true });
      return { params: { postId: id } };
    },
  ],
  'GET C/posts/:postId/membership-ids': [ADMINS, () => ({ query: { list: 'responses' } })],
  'GET C/posts/:postId/breakdown': [FOLLOWERS],
  'GET C/posts/:postId/responses': [FOLLOWERS],
  'GET C/posts/:postId/non-responders': [FOLLOWERS],
};
