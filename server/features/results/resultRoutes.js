import { flag, id, pageQuery } from '../../../domain/fields.js';
import { breakDown, splitGroupsOf } from './breakdown.js';
import { findCountedPost, requireNamed } from './countedPost.js';
import { listNonResponders, listResponses } from './people.js';
import { countAnswers } from './tally.js';
import { readAnswers } from './wholeRoll.js';

const resultRoute = ({ path, read, ...route }) => ({
  method: 'get',
  path: `/posts/:postId${path}`,
  access: 'admin',
  ...route,
  handle: ({ db, member, params, query }) =>
    db.snapshot(async (tx) => read(tx, await findCountedPost(tx, member, params.postId), query)),
});

export const resultRoutes = [
  {
    path: '/tally',
    summary: "Count a post's answers",
    read: async (tx, post) => (await countAnswers(tx, post.id)).tally,
  },
  {
    path: '/breakdown',
    summary: "Count a post's answers by group",
    read: async (tx, post) =>
      breakDown(post.options, splitGroupsOf(requireNamed(post)), await readAnswers(tx, post)),
  },
  {
    path: '/responses',
    summary: 'List the answers in the order that they first came',
    query: pageQuery.extend({ optionId: id.optional(), commented: flag.optional() }),
    read: (tx, post, query) => listResponses(tx, requireNamed(post), query),
  },
  {
    path: '/non-responders',
    summary: 'List the people who have not answered',
    query: pageQuery,
    read: (tx, post, query) => listNonResponders(tx, requireNamed(post), query),
  },
].map(resultRoute);
