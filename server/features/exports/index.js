import { exportRoutes } from './routes.js';

export default { routes: exportRoutes };
