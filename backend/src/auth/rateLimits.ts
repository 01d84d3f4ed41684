import { addMilliseconds, ApiError } from '@muselet/domain';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { RateLimit } from './signInLimits';

/** Counts one hit on `key` in a fixed window shared by all instances. Throws `rate_limited` above `limit.max`. */
export async function consumeRateLimit(
  { db, clock }: ServerContext,
  key: string,
  limit: RateLimit,
): Promise<void> {
  const now = clock.now().toISOString();
  await db.deleteFrom('rateLimits').where('key', '=', key).where('expiresAt', '<=', now).execute();
  const { hitCount, expiresAt } = await db
    .insertInto('rateLimits')
    .values({ key, hitCount: 1, expiresAt: addMilliseconds(now, limit.windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({ hitCount: sql`rate_limits.hit_count + 1` }),
    )
    .returning(['hitCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (hitCount > limit.max)
    throw new ApiError('rate_limited', `More than ${limit.max} attempts; retry after ${expiresAt}`);
}

export async function resetRateLimit({ db }: ServerContext, key: string): Promise<void> {
  await db.deleteFrom('rateLimits').where('key', '=', key).execute();
}
