import { groupRoutes } from './groupRoutes.js';
import { logRoutes } from './logRoutes.js';
import { profileRoutes } from './profileRoutes.js';

export default { routes: [profileRoutes, groupRoutes, logRoutes].flat() };
