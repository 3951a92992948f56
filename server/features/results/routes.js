import { listedMembersQuery, nonRespondersQuery, responsesQuery } from '../../../domain/resultInputs.js';
import { namedView, readResults } from './countedPost.js';
import { listMembershipIds, listNonResponders, listResponses } from './lists.js';
import { findShownPost, readBreakdown, readShownCounts, readTally } from './tally.js';

export const resultRoutes = [
  {
    method: 'get',
    path: '/posts/:postId/tally',
    access: 'leader',
    summary: "Count a post's answers; an anonymous vote's counts are null until it closes",
    handle: (context) => readResults(context, context.params.postId, readTally),
  },
  {
    method: 'get',
    path: '/posts/:postId/counts',
    access: 'member',
    summary: "Read a closed post's counts, once an administrator has shown them to its audience",
    handle: (context) =>
      readResults(context, context.params.postId, readShownCounts, { find: findShownPost }),
  },
  namedView({
    path: '/breakdown',
    summary: "Count a post's answers by group",
    read: (tx, post) => readBreakdown(tx, post),
  }),
  namedView({
    path: '/responses',
    summary: 'List the answers in the order that they first came',
    query: responsesQuery,
    read: listResponses,
  }),
  namedView({
    path: '/non-responders',
    summary: 'List the members, households or children who have not answered',
    query: nonRespondersQuery,
    read: listNonResponders,
  }),
  namedView({
    path: '/membership-ids',
    access: 'admin',
    summary: "Give the members behind one of a post's lists, to address another post to them",
    query: listedMembersQuery,
    read: listMembershipIds,
  }),
];
