import { AUDIENCE, HIDDEN_BUT_FROM_LEADER } from '../rowParts.js';

const secondOption = async (scene) => {
  const [question] = (await scene.post).questions;
  return { answers: [{ questionId: question.id, optionIds: [question.options[1].id] }] };
};

/** Someone of another household, on paper, in the audience. */
async function addOnPaper({ community }) {
  return (await community.addListed({ groups: Object.keys(community.groups).slice(0, 1) })).id;
}

export default {
  'PUT C/posts/:postId/response': [
    AUDIENCE,
    async (scene) => ({ body: { optionIds: [(await scene.post).options[1].id] } }),
  ],
  'DELETE C/posts/:postId/response': [AUDIENCE],
  'GET C/posts/:postId/respondents': [AUDIENCE],
  'PUT C/posts/:postId/responses': [
    HIDDEN_BUT_FROM_LEADER,
    async (scene) => ({
      body: { responses: [{ respondentId: await addOnPaper(scene), ...(await secondOption(scene)) }] },
    }),
  ],
  'PUT C/posts/:postId/responses/:respondentId': [
    HIDDEN_BUT_FROM_LEADER,
    async (scene) => ({ params: { respondentId: await addOnPaper(scene) }, body: await secondOption(scene) }),
  ],
  'DELETE C/posts/:postId/responses/:respondentId': [
    HIDDEN_BUT_FROM_LEADER,
    async (scene) => ({ params: { respondentId: await addOnPaper(scene) } }),
  ],
};
