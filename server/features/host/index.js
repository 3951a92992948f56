import { forgetOldRateLimits } from '../../platform/rateLimits.js';
import { joinCommunity } from '../../platform/realtime/events.js';

const maintainDatabase = ({ db }) => db.engine.maintain?.(db);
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
      handle: ({ config, messenger: { printsMail, offersPhone } }) => ({
        printsMail,
        offersPhone,
        sentryDsn: config.SENTRY_DSN ?? null,
      }),
    },
  ],
  socketEvents: [joinCommunity],
  periodicTasks: [
    { everyMs: 5000, run: refreshStatistics },
    { everyMs: 10 * 60_000, run: maintainDatabase },
    { everyMs: 60 * 60_000, run: forgetOldRateLimits },
  ],
};
