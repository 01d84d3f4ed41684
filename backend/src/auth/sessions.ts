import { randomBytes } from 'node:crypto';
import { addMilliseconds, ApiError, type RouteOutput } from '@muselet/domain';
import type { ServerContext } from '../context';
import { computeSha256 } from '../sha256';
import { listMemberships } from '../shops/memberQueries';

const ACCESS_TOKEN_LIFETIME_MS = 60 * 60_000;
const SESSION_IDLE_TIMEOUT_MS = 180 * 24 * 60 * 60_000;

function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

async function issueAccessToken({ db, clock }: ServerContext, sessionId: string): Promise<string> {
  const accessToken = generateToken();
  const expiresAt = addMilliseconds(clock.now().toISOString(), ACCESS_TOKEN_LIFETIME_MS);
  await db
    .insertInto('accessTokens')
    .values({ tokenHash: computeSha256(accessToken), sessionId, expiresAt })
    .execute();
  return accessToken;
}

export async function createSession(
  context: ServerContext,
  userId: string,
): Promise<RouteOutput<'verifyCode'>> {
  const refreshToken = generateToken();
  const expiresAt = addMilliseconds(context.clock.now().toISOString(), SESSION_IDLE_TIMEOUT_MS);
  const session = await context.db
    .insertInto('sessions')
    .values({ userId, refreshTokenHash: computeSha256(refreshToken), expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return {
    accessToken: await issueAccessToken(context, session.id),
    refreshToken,
    shops: await listMemberships(context.db, userId),
  };
}

/** Returns a new access token. The refresh token does not rotate, so a lost response cannot sign a register out. */
export function refreshSession(context: ServerContext, refreshToken: string): Promise<string> {
  const now = context.clock.now().toISOString();
  // The transaction holds the session's row lock, so a concurrent sign-out waits and then revokes the new token too.
  return context.db.transaction().execute(async (transaction) => {
    const session = await transaction
      .updateTable('sessions')
      .set({ expiresAt: addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS) })
      .where('refreshTokenHash', '=', computeSha256(refreshToken))
      .where('expiresAt', '>', now)
      .returning('id')
      .executeTakeFirst();
    if (session === undefined)
      throw new ApiError('unauthorized', 'refreshToken is unknown, expired or revoked');
    return issueAccessToken({ ...context, db: transaction }, session.id);
  });
}

export async function revokeSession({ db }: ServerContext, refreshToken: string): Promise<void> {
  await db.deleteFrom('sessions').where('refreshTokenHash', '=', computeSha256(refreshToken)).execute();
}
