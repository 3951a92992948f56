import { recipientsQuery, reminderInput } from '../../../domain/deliveryInputs.js';
import { namedView } from '../results/countedPost.js';
import { readCirculation, readSafety } from './byGroup.js';
import { listRecipients, readReach } from './reach.js';
import { remind, remindBeforeDeadlines } from './reminders.js';

export default {
  routes: [
    namedView({
      path: '/reach',
      summary: "Count a post's readers and deliveries, in total and by group",
      read: readReach,
    }),
    namedView({
      path: '/recipients',
      summary: 'List who has and has not read a post, with their delivery state and address',
      query: recipientsQuery,
      read: listRecipients,
    }),
    namedView({
      path: '/safety',
      summary: 'List who needs help in a safety check and who is not yet heard from, by group',
      read: readSafety,
    }),
    namedView({
      path: '/circulation',
      summary: 'List those whom a post reaches only on paper, by group',
      read: readCirculation,
    }),
    {
      method: 'post',
      path: '/posts/:postId/remind',
      access: 'leader',
      summary: 'Send a post again to those who have not read it, or not answered',
      body: reminderInput,
      handle: remind,
    },
  ],
  periodicTasks: [{ everyMs: 60_000, run: (services) => remindBeforeDeadlines(services, new Date()) }],
};
