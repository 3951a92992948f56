import {
  respondentsQuery,
  responseInput,
  responsesInput,
  withdrawalQuery,
} from '../../../domain/responseInput.js';
import { hooks } from './hooks.js';
import { listRespondents } from './respondents.js';
import { saveResponses } from './save.js';

const save = (context, request) =>
  saveResponses(context, context.member, context.params.postId, { ...request, t: context.t });

async function saveOne(context, given, isWithdrawal) {
  const entries = [{ ...given, respondentId: context.params.respondentId }];
  const { items, viewer } = await save(context, { entries, isWithdrawal });
  return items[0] && { ...items[0], viewer };
}

const answering = {
  method: 'put',
  access: 'member',
  body: responseInput,
  handle: (context) => saveOne(context, context.body),
};

const withdrawing = {
  method: 'delete',
  access: 'member',
  query: withdrawalQuery,
  handle: (context) => saveOne(context, context.query, true),
};

export default {
  routes: [
    {
      ...answering,
      path: '/posts/:postId/response',
      summary: "Give or change the caller's or their household's answer",
    },
    {
      ...withdrawing,
      path: '/posts/:postId/response',
      summary: "Withdraw the caller's or their household's answer, and give it back; 204 if there was none",
    },
    {
      method: 'get',
      path: '/posts/:postId/respondents',
      access: 'member',
      summary: 'List those for whom the caller may answer',
      query: respondentsQuery,
      handle: listRespondents,
    },
    {
      method: 'put',
      path: '/posts/:postId/responses',
      access: 'member',
      summary: 'Give or change the answers of several respondents, all together or not at all',
      body: responsesInput,
      handle: (context) => save(context, { entries: context.body.responses, isSeveral: true }),
    },
    {
      ...answering,
      path: '/posts/:postId/responses/:respondentId',
      summary: "Give, change or enter a respondent's answer",
    },
    {
      ...withdrawing,
      path: '/posts/:postId/responses/:respondentId',
      summary:
        "Withdraw a respondent's answer or release their place, and give it back; 204 if there was none",
    },
  ],
  hooks,
};
