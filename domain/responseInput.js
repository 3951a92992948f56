import { z } from 'zod';
import { flag, id, idList, pageQuery, problem, text } from './fields.js';
import { LIMITS } from './limits.js';

// What each question takes is checked by `readAnswers`, which can name the question at fault.
const answer = z.object({
  questionId: id,
  optionIds: idList(LIMITS.slots).nullish(),
  number: z.union([z.number(), text(LIMITS.body)]).nullish(),
  text: text(LIMITS.body).nullish(),
});

/** The revision of the response that the caller saw: 0 or null if they saw none. */
const seenRevision = z.coerce.number().int().min(0).optional();

/** `optionIds` alone will do where every question is a choice. A comment that is left out stays as it was. */
export const responseInput = z.object({
  answers: z.array(answer).max(LIMITS.questions).optional(),
  optionIds: idList(LIMITS.questions * LIMITS.maxOptions).default([]),
  comment: text(LIMITS.comment).nullish(),
  revision: seenRevision,
});

export const responsesInput = z.object({
  responses: z
    .array(responseInput.extend({ respondentId: id }))
    .min(1)
    .max(Math.max(LIMITS.childrenPerHousehold, LIMITS.adultsPerHousehold))
    .refine(
      (responses) => new Set(responses.map(({ respondentId }) => respondentId)).size === responses.length,
      problem('validation.invalid'),
    ),
});

export const withdrawalQuery = z.object({ revision: seenRevision });

/** `household` leaves out those for whom the caller may answer only as a leader or administrator. */
export const respondentsQuery = pageQuery.extend({ household: flag.optional() });
