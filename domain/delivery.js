import { z } from 'zod';
import { id, pageQuery } from './fields.js';

export const pushTokenInput = z.object({
  token: z
    .string()
    .max(1024)
    .regex(/^[ -~]+$/),
  platform: z.enum(['ios', 'android', 'web']),
});

/** `messages` covers e-mail, and SMS for members with only a number. */
export const notificationSettingsInput = z.object({ push: z.boolean(), messages: z.boolean() }).partial();

export const reminderInput = z.object({ who: z.enum(['unread', 'unanswered']) });

export const RECIPIENT_FILTERS = ['unread', 'read', 'undelivered', 'all'];

/** Stands for the people in no group, wherever a group's id is expected. */
export const NO_GROUP = 'none';

export const recipientsQuery = pageQuery.extend({
  show: z.enum(RECIPIENT_FILTERS).default('all'),
  groupId: id.or(z.literal(NO_GROUP)).optional(),
});

export const DELIVERY_STATES = ['queued', 'sent', 'failed', 'opted_out', 'not_sent'];

/** These posts go out first, and also to members who have turned notifications off. */
export const isPressing = (post) => post.urgent || post.type === 'safety';

export const showsReaders = (post) => Boolean(post.publishedAt) && !post.anonymous;

const awaitsAnswers = (post) =>
  Boolean(post.publishedAt) && post.type !== 'announcement' && post.status === 'open';

export const canRemind = (post, who) => (who === 'unread' ? showsReaders(post) : awaitsAnswers(post));

export const postPath = ({ communityId, postId }) => `/c/${communityId}/posts/${postId}`;
