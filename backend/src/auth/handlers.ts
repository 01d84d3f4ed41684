import { ApiError } from '@muselet/domain';
import type { Handlers } from '../http/handlerTypes';
import { createSession, refreshSession, revokeSession } from './sessions';
import { consumeSignInCode, issueSignInCode } from './signInCodes';
import { buildSignInMessage } from './signInMessage';
import { canSignIn, upsertUser } from './users';

export const authHandlers = {
  // A code is stored for every address and the response does not wait for SMTP, so neither the
  // responses nor their timing reveal which addresses have an account.
  async requestCode(context, { email, language }) {
    const code = await issueSignInCode(context, email);
    if (await canSignIn(context, email)) {
      context.runInBackground(context.mailer.send(buildSignInMessage(email, code, language)));
    }
  },

  async verifyCode(context, { email, code }) {
    await consumeSignInCode(context, email, code);
    if (!(await canSignIn(context, email)))
      throw new ApiError('code_invalid', 'code is wrong or has expired');
    return createSession(context, await upsertUser(context.db, email));
  },

  async refreshSession(context, { refreshToken }) {
    return { accessToken: await refreshSession(context, refreshToken) };
  },

  signOut: (context, { refreshToken }) => revokeSession(context, refreshToken),

  async signOutOtherDevices({ db, user, sessionId }) {
    const result = await db
      .deleteFrom('sessions')
      .where('userId', '=', user.id)
      .where('id', '<>', sessionId)
      .executeTakeFirst();
    return { sessionCount: Number(result.numDeletedRows) };
  },
} satisfies Partial<Handlers>;
