import { recipientsQuery, reminderInput } from '../../../domain/deliveryInputs.js';
import { deliverPost } from './deliver.js';
import { fanOutHooks, fanOutPost } from './fanOut.js';
import { listRecipients, readReach } from './reach.js';
import { remind } from './remind.js';
import { settingsRoutes } from './settings.js';

export default {
  routes: [
    {
      method: 'get',
      path: '/posts/:postId/reach',
      access: 'admin',
      summary: "Count a post's readers and deliveries, in total and by group",
      handle: readReach,
    },
    {
      method: 'get',
      path: '/posts/:postId/recipients',
      access: 'admin',
      summary: 'List who has and has not read a post, with their delivery state and address',
      query: recipientsQuery,
      handle: listRecipients,
    },
    {
      method: 'post',
      path: '/posts/:postId/remind',
      access: 'admin',
      summary: 'Send a post again to those who have not read it, or not answered',
      body: reminderInput,
      handle: remind,
    },
    ...settingsRoutes,
  ],
  jobHandlers: { fanOutPost },
  messageKinds: { deliverPost },
  hooks: fanOutHooks,
};
