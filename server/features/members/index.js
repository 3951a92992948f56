import { groupRoutes } from './groupRoutes.js';
import { memberRoutes } from './memberRoutes.js';
import { profileRoutes } from './profileRoutes.js';

export default { routes: [...profileRoutes, ...groupRoutes, ...memberRoutes] };
