import {hash} from 'node:crypto';
import {getTableName} from 'drizzle-orm';
import {RateLimiterPostgres} from 'rate-limiter-flexible';
import {loginFailures} from '../../db/schema/index.js';
import {ApiError} from '../../errors.js';
import {
  LOGIN_FAILURE_WINDOW_SECONDS,
  MAX_LOGIN_FAILURES,
} from '../../limits.js';

// People sometimes type their password as the user name, so it is not stored.
function getKey(username) {
  return hash('sha256', username);
}

function createRateLimitError({msBeforeNext}) {
  const retryAfterSeconds = Math.ceil(msBeforeNext / 1000);
  return new ApiError(
    'rate_limited',
    `username has had ${MAX_LOGIN_FAILURES} failed sign-ins; retry in ${retryAfterSeconds} s`,
    {retryAfterSeconds},
  );
}

/** Counts failed sign-ins by user name, because a whole depot shares one address. */
export function createLoginLimiter(db) {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    tableName: getTableName(loginFailures),
    tableCreated: true,
    points: MAX_LOGIN_FAILURES,
    duration: LOGIN_FAILURE_WINDOW_SECONDS,
  });

  return {
    async assertNotBlocked(username) {
      const state = await limiter.get(getKey(username));
      if (state?.remainingPoints === 0) {
        throw createRateLimitError(state);
      }
    },
    async recordFailure(username) {
      const state = await limiter.penalty(getKey(username));
      if (state.consumedPoints > MAX_LOGIN_FAILURES) {
        throw createRateLimitError(state);
      }
    },
    async clearFailures(username) {
      await limiter.delete(getKey(username));
    },
  };
}
