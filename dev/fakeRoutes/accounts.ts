import { buildSignInMessage } from '@muselet/backend/auth/signInMessage';
import {
  addMilliseconds,
  ApiError,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  type Credentials,
  type Membership,
  type RouteAccess,
} from '@muselet/domain';
import { randomInt, randomUUID } from 'node:crypto';
import type { ContextByAccess, FakeHandlers, PublicContext } from './handlerTypes';
import { listCurrentMembers, type FakeDatabase, type User } from './state';

export function upsertUser({ usersByEmail }: FakeDatabase, email: string): User {
  const user = usersByEmail.get(email) ?? { id: randomUUID(), email };
  usersByEmail.set(email, user);
  return user;
}

export function listMemberships({ shops }: FakeDatabase, user: User): Membership[] {
  return [...shops.values()]
    .flatMap((state) => listCurrentMembers(state).map((member) => ({ shop: state.shop, member })))
    .filter(({ member }) => member.userId === user.id)
    .sort((left, right) => left.shop.name.localeCompare(right.shop.name));
}

export function authorizeRequest(
  context: PublicContext,
  access: RouteAccess,
  { accessToken, shopId, deviceId }: Credentials,
): ContextByAccess[RouteAccess] {
  if (access === 'public') return context;
  const session = context.db.sessions.find((candidate) => candidate.accessToken === accessToken);
  if (session === undefined) throw new ApiError('unauthorized', 'accessToken is unknown or revoked');
  if (access === 'user') return { ...context, session };

  if (shopId === undefined || deviceId === undefined)
    throw new ApiError('invalid_request', 'shopId and deviceId are required');
  const state = context.db.shops.get(shopId);
  const member = state && listCurrentMembers(state).find(({ userId }) => userId === session.user.id);
  if (state === undefined || member === undefined)
    throw new ApiError('not_a_member', `The user is not a member of shop ${shopId}`);
  if (access === 'owner' && member.role !== 'owner')
    throw new ApiError('forbidden', `This route requires role owner, received ${member.role}`);
  return { ...context, session, state, member, deviceId };
}

/** Tokens do not expire, and nothing is rate-limited. */
export const accountHandlers = {
  getHealth: () => ({ status: 'ok' }),

  requestCode({ db, mailer, now }, { email, language }) {
    const code = Array.from({ length: SIGN_IN_CODE_LENGTH }, () => randomInt(10)).join('');
    db.codesByEmail.set(email, { code, expiresAt: addMilliseconds(now, SIGN_IN_CODE_LIFETIME_MS) });
    return mailer.send(buildSignInMessage(email, code, language));
  },

  verifyCode({ db, now }, { email, code }) {
    const stored = db.codesByEmail.get(email);
    if (stored !== undefined && stored.expiresAt <= now)
      throw new ApiError('code_expired', 'code has expired');
    if (stored?.code !== code) throw new ApiError('code_invalid', 'code is wrong');
    db.codesByEmail.delete(email);

    const user = upsertUser(db, email);
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    db.sessions.push({ user, ...tokens });
    return { ...tokens, shops: listMemberships(db, user) };
  },

  refreshSession({ db }, { refreshToken }) {
    const session = db.sessions.find((candidate) => candidate.refreshToken === refreshToken);
    if (session === undefined) throw new ApiError('unauthorized', 'refreshToken is unknown or revoked');
    return { accessToken: session.accessToken };
  },

  signOut({ db }, { refreshToken }) {
    db.sessions = db.sessions.filter((session) => session.refreshToken !== refreshToken);
  },

  signOutOtherDevices({ db, session }) {
    const previousCount = db.sessions.length;
    db.sessions = db.sessions.filter((other) => other === session || other.user !== session.user);
    return { sessionCount: previousCount - db.sessions.length };
  },

  listMyShops: ({ db, session }) => ({ shops: listMemberships(db, session.user) }),
} satisfies Partial<FakeHandlers>;
