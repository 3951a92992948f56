import { z } from 'zod';
import { calendarDate, clockTime, id, optionalText, problem, revision } from './fields.js';
import { LIMITS } from './limits.js';
import { isBlank } from './text.js';
import { DAY_MS } from './time.js';

export const REASONS = ['absent', 'late', 'early_leave', 'other'];

const YEARS = { back: 10, ahead: 2 };

export const needsTargetName = (reason) => reason !== 'other';

function isNearby(date) {
  const yearsAhead = (Date.parse(date) - Date.now()) / (365.25 * DAY_MS);
  return !(yearsAhead > YEARS.ahead || yearsAhead < -YEARS.back);
}

export const noticeInput = z
  .object({
    reason: z.enum(REASONS),
    childId: id.nullish().describe("A child of the sender's household, in place of targetName"),
    targetName: optionalText(LIMITS.displayName),
    date: calendarDate.refine(isNearby, problem('notices.dateRule', YEARS)),
    time: z.preprocess((time) => (time === '' ? null : time), clockTime.nullable()).optional(),
    note: optionalText(LIMITS.note),
    clientId: id.optional(),
  })
  .refine(
    ({ reason, childId, targetName }) => !needsTargetName(reason) || childId || !isBlank(targetName),
    problem('validation.required', {}, ['targetName']),
  )
  .refine(
    ({ reason, childId, targetName, note }) =>
      needsTargetName(reason) || childId || !isBlank(targetName + note),
    problem('notices.emptyRule', {}, ['note']),
  );

export const noticeCheck = z.object({ checked: z.boolean(), revision });

export const noticeSettings = z.object({ mail: z.boolean() });
