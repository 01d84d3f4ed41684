import { addMilliseconds, ApiError, type RouteOutput } from '@muselet/domain';
import type { ServerContext } from '../context';
import { getRelyingPartyId, listAllowedOrigins } from './relyingParty';

const CHALLENGE_LIFETIME_MS = 5 * 60_000;

export interface ChallengeExpectations {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
}

export function createPasskeyRefusal(reason: string): ApiError {
  return new ApiError('passkey_refused', `The passkey was refused: ${reason}`);
}

/** `userId` is null for a sign-in. */
export async function storeChallenge(
  { db, clock }: ServerContext,
  userId: string | null,
  options: { challenge: string },
): Promise<RouteOutput<'startPasskeySignIn'>> {
  const expiresAt = addMilliseconds(clock.now().toISOString(), CHALLENGE_LIFETIME_MS);
  const { id } = await db
    .insertInto('passkeyChallenges')
    .values({ userId, challenge: options.challenge, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { challengeId: id, options };
}

/** Deletes the challenge, so that it answers one attempt only, and returns what a credential must match. */
export async function consumeChallenge(
  context: ServerContext,
  userId: string | null,
  challengeId: string,
): Promise<ChallengeExpectations> {
  const row = await context.db
    .deleteFrom('passkeyChallenges')
    .where('id', '=', challengeId)
    .where('userId', 'is not distinct from', userId)
    .where('expiresAt', '>', context.clock.now().toISOString())
    .returning('challenge')
    .executeTakeFirst();
  if (row === undefined) throw createPasskeyRefusal('challengeId is unknown, used or expired');
  return {
    expectedChallenge: row.challenge,
    expectedOrigin: listAllowedOrigins(context),
    expectedRPID: getRelyingPartyId(context),
  };
}
