import { groupRoutes } from './groupRoutes.js';
import { logRoutes } from './logRoutes.js';
import { memberRoutes } from './memberRoutes.js';
import { profileRoutes } from './profileRoutes.js';

export default { routes: [profileRoutes, groupRoutes, memberRoutes, logRoutes].flat() };
