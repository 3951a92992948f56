import { exportRoutes } from './exports/routes.js';
import { hooks } from './hooks.js';
import { tallyTask } from './liveTally.js';
import { resultRoutes } from './routes.js';

export default {
  routes: [...resultRoutes, ...exportRoutes],
  hooks,
  periodicTasks: [tallyTask],
};
