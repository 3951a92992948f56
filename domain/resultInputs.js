import { z } from 'zod';
import { flag, id, pageQuery } from './fields.js';
import { groupOrNone } from './groups.js';
import { searchText } from './members.js';

/** Any list of a post's respondents can be narrowed to a group, and to those with or without an account. */
export const respondentFilters = {
  groupId: groupOrNone.optional(),
  hasAccount: flag.optional(),
  /** A name or reading, of the respondent or of an adult who is told for them. */
  search: searchText,
  /** Those whom no e-mail or SMS about this post reaches. */
  unreachable: flag.optional(),
};

export const answerFilters = {
  optionId: id.optional(),
  /** Those who wrote a number or a text for this question. */
  questionId: id.optional(),
  commented: flag.optional(),
  needsHelp: flag.optional(),
};

export const nonRespondersQuery = pageQuery.extend(respondentFilters);
export const responsesQuery = nonRespondersQuery.extend(answerFilters);

export const listedMembersQuery = z.object({
  list: z.enum(['responses', 'non-responders', 'read', 'unread']),
  ...respondentFilters,
  ...answerFilters,
});
