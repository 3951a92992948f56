import { deliverPost } from './deliver.js';
import { fanOutHooks, fanOutPost } from './fanOut.js';
import { settingsRoutes } from './settings.js';

export default {
  routes: settingsRoutes,
  jobHandlers: { fanOutPost },
  messageKinds: { deliverPost },
  hooks: fanOutHooks,
};
