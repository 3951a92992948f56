import { z } from 'zod';
import { calendarDate, clockTime, id, optionalText, problem } from './fields.js';
import { LIMITS } from './limits.js';

export const REASONS = ['absent', 'late', 'early_leave', 'other'];

export const needsTargetName = (reason) => reason !== 'other';

export const noticeInput = z
  .object({
    reason: z.enum(REASONS),
    targetName: optionalText(LIMITS.displayName),
    date: calendarDate,
    time: z.preprocess((time) => (time === '' ? null : time), clockTime.nullable()).optional(),
    note: optionalText(LIMITS.note),
    clientId: id.optional(),
  })
  .refine(
    ({ reason, targetName }) => !needsTargetName(reason) || targetName.trim() !== '',
    problem('validation.required', {}, ['targetName']),
  );
