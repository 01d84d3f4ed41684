import { addMilliseconds } from '@muselet/domain';
import type { ServerContext } from '../context';

/** An expired code is kept this long, so that it is reported as expired rather than wrong. */
const RETENTION_MS = 24 * 60 * 60_000;

export async function deleteExpiredAuthRows({ db, clock }: ServerContext): Promise<void> {
  const cutoff = addMilliseconds(clock.now().toISOString(), -RETENTION_MS);
  for (const table of [
    'signInCodes',
    'rateLimits',
    'accessTokens',
    'sessions',
    'passkeyChallenges',
  ] as const) {
    await db.deleteFrom(table).where('expiresAt', '<', cutoff).execute();
  }
}
