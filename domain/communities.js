import { z } from 'zod';
import { problem, requiredText, revision } from './fields.js';
import { groupInput } from './groups.js';
import { LIMITS } from './limits.js';

export const COMMUNITY_TYPES = [
  'pta',
  'parent_group',
  'neighbourhood',
  'childcare',
  'cram_school',
  'sports_club',
  'other',
];

/** These exist for their members' children. A sports club may be one of adults. */
export const isForChildren = ({ type }) => ['pta', 'parent_group', 'childcare', 'cram_school'].includes(type);

export const RESTORE_DAYS = 30;

// Offsets and abbreviations are left out: JavaScript and PostgreSQL read them differently.
function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return /^(UTC$|[a-z]+\/)/i.test(timeZone);
  } catch {
    return false;
  }
}

const name = requiredText(LIMITS.communityName);
const type = z.enum(COMMUNITY_TYPES);

export const registration = z.object({
  name,
  type,
  groups: z
    .array(groupInput.omit({ clientId: true }))
    .max(LIMITS.groupsPerCommunity)
    .default([]),
  clientId: requiredText(100)
    .optional()
    .describe('A random string; sending it again gives the same community'),
});

export const communitySettings = z
  .object({
    name,
    type,
    timeZone: z
      .string()
      .max(100)
      .overwrite((zone) => zone.normalize('NFKC').trim())
      .refine(isTimeZone, problem('errors.unknown_time_zone')),
    fiscalStartMonth: z.number().int().min(1).max(12),
    leadersSeeContacts: z.boolean(),
  })
  .partial()
  .extend({ revision });

export const communityDeletion = z.object({ name: requiredText(2 * LIMITS.communityName) });
