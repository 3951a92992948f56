import { z } from 'zod';
import { calendarDate, clockTime, id, problem, text } from './fields.js';
import { LIMITS } from './limits.js';

export const REASONS = ['absent', 'late', 'early_leave', 'other'];

export const needsTargetName = (reason) => reason !== 'other';

export const noticeInput = z
  .object({
    reason: z.enum(REASONS),
    targetName: text(LIMITS.displayName).default(''),
    date: calendarDate,
    time: z.preprocess((time) => (time === '' ? null : time), clockTime.nullable()).optional(),
    note: text(LIMITS.note).default(''),
    clientId: id.optional(),
  })
  .refine(
    ({ reason, targetName }) => !needsTargetName(reason) || targetName.trim() !== '',
    problem('validation.required', {}, ['targetName']),
  );
