import { readAllowance, releaseDueMessages } from '../../platform/messages/allowance.js';
import { readFaults } from '../../platform/messages/pause.js';
import { forgetOldRateLimits } from '../../platform/rateLimits.js';
import { joinCommunity } from '../../platform/realtime/events.js';
import { guidePage } from './guide.js';

const vacuum = ({ db, signal }) => db.engine.vacuum?.(db, { signal });
const checkpoint = ({ db }) => db.engine.checkpoint?.(db);
const refreshStatistics = ({ db }) => db.engine.refreshStatistics?.(db);

export default {
  routes: [
    {
      method: 'get',
      path: '/health',
      access: 'public',
      summary: 'Check that the server and its database answer',
      handle: ({ db }) => db.one('SELECT true AS ready'),
    },
    {
      method: 'get',
      path: '/host',
      access: 'public',
      summary: 'Read what this host has set up',
      handle: ({ config, messenger: { printsMail, printsSms, offersPhone } }) => ({
        printsMail,
        printsSms,
        offersPhone,
        sentryDsn: config.SENTRY_DSN ?? null,
      }),
    },
    {
      method: 'get',
      path: '/sending',
      access: 'leader',
      summary:
        "Read what holds up the community's mail and SMS: the host's gateways, or its sending allowance",
      handle: async (context) => ({
        faults: await readFaults(context.db),
        allowance: await readAllowance(context, context.member.communityId),
      }),
    },
    guidePage,
  ],
  socketEvents: [joinCommunity],
  periodicTasks: [
    { everyMs: 60_000, run: releaseDueMessages },
    { everyMs: 5000, run: refreshStatistics },
    { everyMs: 5000, run: checkpoint },
    { everyMs: 10 * 60_000, run: vacuum },
    { everyMs: 60 * 60_000, run: forgetOldRateLimits },
  ],
};
