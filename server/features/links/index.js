import { invitationPages } from './invitationRoutes.js';
import { postPages } from './postRoutes.js';
import { signInRoutes } from './signIn.js';
import { forgetExpiredLinks, linkHooks } from './tokens.js';

export default {
  routes: [...postPages, ...invitationPages, ...signInRoutes],
  periodicTasks: [{ everyMs: 6 * 60 * 60_000, run: forgetExpiredLinks }],
  hooks: linkHooks,
};
