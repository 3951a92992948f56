import { rosterRoutes } from './routes.js';

export default { routes: rosterRoutes };
