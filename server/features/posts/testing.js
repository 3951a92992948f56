export const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

export const dateIn = (days) => inHours(24 * days).slice(0, 10);

export const labelled = (...labels) => labels.map((label) => ({ label }));

/** Valid input for a post of any type, to everyone unless `audienceGroupIds` is given. */
export const postOf = ({ type = 'announcement', ...fields } = {}) => ({
  type,
  title: '運動会について',
  audienceAll: !fields.audienceGroupIds,
  ...(type !== 'announcement' && { deadline: inHours(48), options: labelled('賛成', '反対') }),
  ...fields,
});

export const titlesFor = async (person, filters = {}) =>
  (await person.ok.get(`C/posts?${new URLSearchParams(filters)}`)).items.map((post) => post.title);

export const answer = (person, post) =>
  person.ok.put(`C/posts/${post.id}/response`, { optionIds: post.options.slice(0, 1).map(({ id }) => id) });

/** A community with groups A and B, a member in each, and an administrator in neither. */
export async function addSchool(server) {
  const community = await server.addCommunity({ groups: ['A', 'B'] });
  return {
    ...community,
    ...community.groups,
    inA: await community.addMember({ name: '青木', groups: ['A'] }),
    inB: await community.addMember({ name: '馬場', groups: ['B'] }),
    publish: (fields) => community.admin.ok.post('C/posts', postOf(fields)),
  };
}

/** The names of the post events that have reached a socket by now. */
export async function postEventsOf(socket) {
  await socket.settle();
  return socket.heard.map(({ name }) => name).filter((name) => name.startsWith('post:'));
}

export const choice = (label, ...labels) => ({ label, kind: 'single', options: labelled(...labels) });

/** The answer to a post's first question with the options of these labels. */
export function choosing(post, ...labels) {
  const [{ id: questionId, options }] = post.questions;
  const optionIds = labels.map((label) => options.find((option) => option.label === label).id);
  return { answers: [{ questionId, optionIds }] };
}

/** Answers for a respondent, and gives the whole reply. */
export const answerFor = (person, post, respondentId, body) =>
  person.put(`C/posts/${post.id}/responses/${respondentId}`, body);

export const actionsOf = (server, actor) =>
  server.db.column('SELECT action FROM action_log WHERE actor_id = $1 ORDER BY id', [actor.id]);
