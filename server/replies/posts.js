import { z } from 'zod';
import { POST_TYPES } from '../../domain/posts.js';
import { ANSWER_PER, QUESTION_KINDS } from '../../domain/questions.js';
import {
  count,
  date,
  each,
  fileFacts,
  flag,
  id,
  ids,
  instant,
  listOf,
  named,
  object,
  pageOf,
  reach,
  storedFile,
  text,
} from './parts.js';

export const answerPer = z.enum(ANSWER_PER);
export const option = object({ id, label: text, capacity: count.nullable(), needsHelp: flag });
export const question = object({ id, label: text, kind: z.enum(QUESTION_KINDS) });
export const quorum = object({ numerator: count, denominator: count, moreThan: flag });
export const placesTaken = z.record(text, count).nullable();

export const answer = object({
  optionIds: ids,
  answers: listOf({
    questionId: id,
    optionIds: ids.optional(),
    number: count.optional(),
    text: text.optional(),
  }),
  comment: text.nullable(),
  via: z.enum(['app', 'link', 'entered']),
  savedBy: named.nullable(),
  revision: count,
  updatedAt: instant,
}).meta({ id: 'Answer' });

const respondent = object({
  id,
  name: text,
  own: flag,
  answered: flag,
  response: answer.nullable(),
  hiddenRevision: count.optional(),
}).meta({
  id: 'Respondent',
});

const viewer = object({
  unread: flag,
  unanswered: flag,
  myResponse: object({ optionIds: ids, comment: text.nullable() }).nullable(),
  respondents: z.array(respondent),
});

const post = object({
  ...each(id, 'id', 'communityId', 'authorId'),
  revision: count,
  type: z.enum(POST_TYPES),
  ...each(text, 'title', 'body', 'authorName'),
  language: text.nullable(),
  ...each(flag, 'audienceAll', 'toChosenPeople', 'targeted', 'multiSelect', 'anonymous', 'urgent', 'pinned'),
  ...each(flag, 'byLeader', 'leadersHelp', 'countsShown', 'remindBeforeDeadline'),
  ...each(ids, 'audienceGroupIds', 'audienceMemberIds'),
  questions: z.array(question.extend({ required: flag, options: z.array(option) })),
  options: listOf({ id, label: text }),
  answerPer,
  quorum: quorum.nullable(),
  ...each(count.nullable(), 'capacity', 'responders'),
  taken: placesTaken,
  status: z.enum(['open', 'closed']),
  event: object({ date, time: text.nullable(), endTime: text.nullable(), place: text }).nullable(),
  createdAt: instant,
  ...each(instant.nullable(), 'deadline', 'publishedAt', 'scheduledFor', 'editedAt'),
  heldBecause: text.nullable(),
  attachments: listOf({ id, ...fileFacts }),
  ...viewer.shape,
  can: object(each(flag, 'manage', 'followUp', 'enterAnswers', 'releasePlaces', 'showCounts')),
  readMarkedBy: named.optional(),
  reachesNobody: flag.optional(),
}).meta({ id: 'Post' });

const response = answer.extend({
  id,
  postId: id,
  respondentId: id,
  membershipId: id.nullable(),
  createdAt: instant,
});
const savedResponse = response.extend({ viewer }).meta({ id: 'Response' });

export default {
  'GET C/posts': pageOf(post),
  'POST C/posts': post,
  'GET C/posts/:postId': post,
  'PATCH C/posts/:postId': post,
  'POST C/posts/:postId/close': post,
  'GET C/scheduled-posts': pageOf(post),
  'POST C/audience/preview': pageOf(object({ id, displayName: text, reach, groupIds: ids }), {
    ...each(count, 'members', 'recipients', 'invited', 'paper', 'households', 'children', 'invitees'),
    leftOutIfAnonymous: object(each(count, ...ANSWER_PER)),
    answerPer: z.array(answerPer),
  }),
  'POST C/attachments': storedFile,
  'GET C/posts/:postId/respondents': pageOf(respondent),
  'PUT C/posts/:postId/response': savedResponse,
  'DELETE C/posts/:postId/response': savedResponse,
  'PUT C/posts/:postId/responses': object({ items: z.array(response), viewer }),
  'PUT C/posts/:postId/responses/:respondentId': savedResponse,
  'DELETE C/posts/:postId/responses/:respondentId': savedResponse,
};
