import { z } from 'zod';
import { DELIVERY_STATES } from '../../domain/delivery.js';
import {
  contacts,
  count,
  each,
  flag,
  id,
  ids,
  instant,
  listOf,
  named,
  object,
  pageOf,
  reach,
  role,
  text,
  texts,
} from './parts.js';
import { answer, answerPer, option, placesTaken, question, quorum } from './posts.js';

const sealable = count.nullable().describe('Null while an anonymous vote is open');
const scope = ids.nullable().describe("A leader's groups, to which the figures are cut");
const withoutAccount = object(each(count, 'invited', 'paper', 'waiting'));
// Those in no group come last, without a name.
const groupOrNone = { id: text.nullable(), name: text.nullable() };

const counts = object({
  ...each(count, 'responders', 'audienceSize'),
  answerPer,
  sealed: flag,
  quorum: quorum.extend({ needed: count, met: flag }).nullable(),
  questions: z.array(
    question.extend({
      options: z.array(option.extend({ count: sealable })),
      ...each(count.optional(), 'answered', 'sum'),
    }),
  ),
  options: listOf({ id, label: text, count: sealable }),
});

const groupCounts = object({
  ...each(count, 'audienceSize', 'responders', 'shared', 'needHelp'),
  withoutAccount,
  counts: z.array(count),
  sums: z.record(text, count),
});

const person = object({
  id,
  respondentId: id,
  ...each(id.nullable(), 'membershipId', 'householdId'),
  ...each(text, 'displayName', 'reading'),
  classNumber: count.nullable(),
  groupIds: ids,
  groupNames: texts,
  reach: reach.nullable(),
  hasLeft: flag,
  readAt: instant.nullable(),
  readEnteredBy: named.nullable(),
  adults: listOf({ id, displayName: text, ...contacts }),
});

const response = answer.extend({ id, turn: count.nullable(), createdAt: instant });
const safetyFigures = each(count, 'audienceSize', 'responders', 'needHelp', 'notHeard');
const membershipFacts = object({
  communityId: id,
  userId: id.nullable(),
  role,
  joinedAt: instant,
  status: text,
});
const delivery = object({ id, displayName: text, groupNames: texts, state: text, ...contacts });

export default {
  'GET C/posts/:postId/tally': counts.extend({
    scope,
    invited: count,
    withoutAccount,
    needHelp: sealable,
    taken: placesTaken,
  }),
  'GET C/posts/:postId/counts': counts,
  'GET C/posts/:postId/breakdown': object({
    total: groupCounts,
    groups: z.array(groupCounts.extend(named.shape)),
    others: groupCounts,
  }),
  'GET C/posts/:postId/responses': pageOf(person.extend(response.shape)),
  'GET C/posts/:postId/non-responders': pageOf(person.extend(membershipFacts.partial().shape)),
  'GET C/posts/:postId/membership-ids': object({ membershipIds: ids }),
  'GET C/posts/:postId/reach': object({
    ...each(count, 'audienceSize', 'read', 'unread', 'invited'),
    deliveries: object(each(count, ...DELIVERY_STATES)),
    withoutAccount,
    scope,
    remindedAt: instant.nullable(),
    groups: listOf({ ...groupOrNone, audienceSize: count, read: count }),
  }),
  'GET C/posts/:postId/recipients': pageOf(
    person.partial().extend({ ...delivery.shape, failure: text.nullish() }),
  ),
  'GET C/posts/:postId/safety': object({
    ...safetyFigures,
    groups: listOf({
      ...groupOrNone,
      ...safetyFigures,
      ...each(z.array(person.extend({ response: response.nullable() })), 'needingHelp', 'unheard'),
    }),
  }),
  'GET C/posts/:postId/circulation': object({
    total: count,
    groups: listOf({
      ...groupOrNone,
      people: listOf({
        ...person.pick(each(true, 'id', 'displayName', 'reading', 'classNumber', 'householdId', 'reach'))
          .shape,
        ...each(text.nullable(), 'householdName', 'householdNumber'),
        ...each(flag, 'read', 'answered'),
      }),
    }),
  }),
  'POST C/posts/:postId/remind': object(each(count.nullable(), 'count', 'unreachable')),
  'GET C/posts/:postId/results/preview': object({
    header: texts,
    rows: z.array(z.array(z.union([text, z.number()]).nullable())),
    rowCount: count,
    groups: z.array(named),
  }),
  'GET C/posts/:postId/results/choices': object({
    groups: z.array(named),
    columns: texts,
    extraColumns: z.array(named),
  }),
  'GET C/results/preview': object({
    posts: listOf({ id, type: text, title: text, publishedAt: instant }),
    postCount: count,
  }),
};
