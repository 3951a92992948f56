import { z } from 'zod';
import { idList, text } from './fields.js';
import { LIMITS } from './limits.js';

/** How many options a post takes, and which, is checked as the answer is saved. */
export const responseInput = z.object({
  optionIds: idList(LIMITS.maxOptions).default([]),
  comment: text(LIMITS.comment).nullish(),
});
