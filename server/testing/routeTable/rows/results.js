import { ADMINS, AUDIENCE } from '../rowParts.js';

export default {
  'PUT C/posts/:postId/response': [
    AUDIENCE,
    async (scene) => ({ body: { optionIds: [(await scene.post).options[1].id] } }),
  ],
  'DELETE C/posts/:postId/response': [AUDIENCE],
  'GET C/posts/:postId/tally': [ADMINS],
  'GET C/posts/:postId/breakdown': [ADMINS],
  'GET C/posts/:postId/responses': [ADMINS],
  'GET C/posts/:postId/non-responders': [ADMINS],
};
