import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { addMilliseconds, ApiError, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from '@muselet/domain';
import type { ServerContext } from '../context';
import { upsertRows } from '../db/bulkWrite';
import { consumeRateLimit, resetRateLimit } from './rateLimits';

const MAX_FAILED_TRIES_PER_CODE = 5;

export function generateRandomCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function computeKeyedHash({ authSecret }: ServerContext, ...parts: string[]): string {
  return createHmac('sha256', authSecret).update(JSON.stringify(parts)).digest('hex');
}

/** Creates a code for `email`, replacing any earlier one. */
export async function issueSignInCode(context: ServerContext, email: string): Promise<string> {
  const emailHash = computeKeyedHash(context, email);
  await consumeRateLimit(context, `code-requests:${emailHash}`, context.signInLimits.codeRequestsPerEmail);
  const code = context.generateSignInCode(email);
  const expiresAt = addMilliseconds(context.clock.now().toISOString(), SIGN_IN_CODE_LIFETIME_MS);
  const codeHash = computeKeyedHash(context, email, code);
  await upsertRows(
    context.db,
    'signInCodes',
    ['emailHash'],
    [{ emailHash, codeHash, failedTryCount: 0, expiresAt }],
  );
  return code;
}

/** Deletes the stored code if it matches, or counts a failed try. The row lock serializes concurrent tries. */
function tryCode(
  { db, clock }: ServerContext,
  emailHash: string,
  codeHash: string,
): Promise<'valid' | 'code_invalid' | 'code_expired'> {
  return db.transaction().execute(async (transaction) => {
    const stored = await transaction
      .selectFrom('signInCodes')
      .selectAll()
      .where('emailHash', '=', emailHash)
      .forUpdate()
      .executeTakeFirst();
    if (stored === undefined) return 'code_invalid';
    if (!timingSafeEqual(Buffer.from(stored.codeHash), Buffer.from(codeHash))) {
      await transaction
        .updateTable('signInCodes')
        .set({ failedTryCount: stored.failedTryCount + 1 })
        .where('emailHash', '=', emailHash)
        .execute();
      return 'code_invalid';
    }
    // Only the right code is reported as expired, so a wrong try does not reveal that the address requested one.
    if (stored.expiresAt <= clock.now().toISOString() || stored.failedTryCount >= MAX_FAILED_TRIES_PER_CODE)
      return 'code_expired';
    await transaction.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
    return 'valid';
  });
}

/** Uses up `code`. Throws if it is wrong, expired or void. */
export async function consumeSignInCode(context: ServerContext, email: string, code: string): Promise<void> {
  const emailHash = computeKeyedHash(context, email);
  // Every try is counted first and forgiven on success, so concurrent guesses cannot pass the limit together.
  await consumeRateLimit(context, `code-tries:${emailHash}`, context.signInLimits.failedTriesPerEmail);
  const outcome = await tryCode(context, emailHash, computeKeyedHash(context, email, code));
  if (outcome !== 'valid') throw new ApiError(outcome, 'code is wrong or has expired');
  await resetRateLimit(context, `code-tries:${emailHash}`);
  await resetRateLimit(context, `code-requests:${emailHash}`);
}
