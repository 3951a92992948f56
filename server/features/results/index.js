import { hooks } from './hooks.js';
import { tallyTask } from './liveTally.js';
import { resultRoutes } from './routes.js';

export default {
  routes: resultRoutes,
  hooks,
  periodicTasks: [tallyTask],
};
