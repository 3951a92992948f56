import RateLimiterPostgres from 'rate-limiter-flexible/lib/RateLimiterPostgres.js';
import { Refusal } from './refusal.js';
import { digest } from './secrets.js';

export const [MINUTE, HOUR, DAY] = [60, 3600, 86_400];

/**
 * A rule is `{code, points, seconds, fixed}`: `code` names its refusal, and a `fixed` rule ignores
 * RATE_LIMIT_SCALE. Counts live in the database, so they hold across processes and restarts.
 */
export function createRateLimits({ RATE_LIMIT_SCALE }) {
  const limiterFor = ({ connection }, { code, points, seconds, fixed }) =>
    new RateLimiterPostgres({
      storeClient: connection,
      storeType: 'client',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: code,
      points: fixed ? points : Math.ceil(points * RATE_LIMIT_SCALE),
      duration: seconds,
    });

  return {
    /** Refuses with 429 past the limit. Given a transaction, the points come back if it rolls back. */
    async spend(db, rule, key, points = 1) {
      const limiter = limiterFor(db, rule);
      await limiter.consume(digest(key), points).catch((outcome) => {
        if (outcome instanceof Error) throw outcome;
        throw new Refusal(429, rule.code, {
          max: limiter.points,
          minutes: Math.ceil(outcome.msBeforeNext / 60_000),
        });
      });
    },
    refund: (db, rule, key, points = 1) => limiterFor(db, rule).reward(digest(key), points),
  };
}

export const forgetOldRateLimits = ({ db }) =>
  db.run('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
