import { getTableName } from 'drizzle-orm';
import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './api_error.ts';
import { rateLimitCounters } from './rate_limit_tables.ts';

export type SharedRateLimitName = 'signIn' | 'upload' | 'ocr' | 'codeGuess';
type RateLimitName = SharedRateLimitName | 'user' | 'anonymous';

export interface RateLimiter {
  /** Counts one request for `key`, a user id or an IP address, and refuses it past the limit. */
  consumePoint(limitName: RateLimitName, key: string): Promise<void>;
}

const WINDOW_SECONDS = 60;

/** Ordinary requests are counted in memory; expensive or guessable ones in PostgreSQL, across instances. */
export function createRateLimiter(pool: pg.Pool): RateLimiter {
  const sharedOptions = {
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
    duration: WINDOW_SECONDS,
  };
  const limiters = {
    user: new RateLimiterMemory({ points: 6_000, duration: WINDOW_SECONDS }),
    anonymous: new RateLimiterMemory({ points: 60_000, duration: WINDOW_SECONDS }),
    signIn: new RateLimiterPostgres({ ...sharedOptions, keyPrefix: 'signIn', points: 1_200 }),
    upload: new RateLimiterPostgres({ ...sharedOptions, keyPrefix: 'upload', points: 120 }),
    ocr: new RateLimiterPostgres({ ...sharedOptions, keyPrefix: 'ocr', points: 30 }),
    codeGuess: new RateLimiterPostgres({ ...sharedOptions, keyPrefix: 'codeGuess', points: 30 }),
  };

  return {
    async consumePoint(limitName, key) {
      const limiter = limiters[limitName];
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError(
          'rate_limited',
          `The ${limitName} limit of ${limiter.points} requests a minute is exceeded`,
          {
            parameters: { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
          },
        );
      }
    },
  };
}
