import { voidRequests } from './joining/deciding.js';
import { announceWaitingRequests, sendApproval, sendDecline, sendWaitingCount } from './joining/messages.js';
import { joiningRoutes } from './joining/routes.js';
import { dropInvites, mergeInvites } from './listed.js';
import { eraseInvites, voidAdminInvitesTo, voidInvites } from './manage.js';
import { forgetStaleInvites } from './retention.js';
import { inviteRoutes } from './routes.js';
import { queuePutOffInvites, renewUnsentInvites, sendInvite } from './sending.js';
import { noteWaitingPost, sendWaitingNote, waitingNoteHooks } from './waitingNote.js';

export default {
  routes: [...inviteRoutes, ...joiningRoutes],
  messageKinds: { sendInvite, sendApproval, sendDecline, sendWaitingCount, sendWaitingNote },
  jobHandlers: { noteWaitingPost, queuePutOffInvites },
  periodicTasks: [
    { everyMs: 60 * 60_000, run: renewUnsentInvites },
    { everyMs: 5 * 60_000, run: announceWaitingRequests },
    { everyMs: 6 * 60 * 60_000, run: forgetStaleInvites },
  ],
  hooks: {
    ...waitingNoteHooks,
    adminsDemoted: voidAdminInvitesTo,
    entriesWillMerge: mergeInvites,
    peopleWillBeErased: dropInvites,
    accountWillBeDeleted: eraseInvites,
    async membershipsChanged(services, tx, change) {
      await voidInvites(services, tx, change);
      await voidRequests(services, tx, change);
    },
  },
};
