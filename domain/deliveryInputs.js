import { z } from 'zod';
import { id, pageQuery } from './fields.js';
import { RECIPIENT_FILTERS } from './delivery.js';
import { respondentFilters } from './resultInputs.js';

export const pushTokenInput = z.object({
  token: z
    .string()
    .max(1024)
    .regex(/^[ -~]+$/),
  platform: z.enum(['ios', 'android', 'web']),
});

/** `messages` covers e-mail, and SMS for members with only a number. */
export const notificationSettingsInput = z.object({ push: z.boolean(), messages: z.boolean() }).partial();

export const reminderInput = z.object({ who: z.enum(['unread', 'unanswered']), clientId: id.optional() });

export const recipientsQuery = pageQuery.extend({
  show: z.enum(RECIPIENT_FILTERS).default('all'),
  ...respondentFilters,
});
