import type { IncomingHttpHeaders } from 'node:http';
import { ApiError, idSchema, type RouteAccess } from '@muselet/domain';
import type { ServerContext } from '../context';
import type { ShopContext, UserContext } from '../http/handlerTypes';
import { computeSha256 } from '../sha256';

/** Checks the token, membership and role that `access` requires. Nothing is cached, so a revocation applies at once. */
export async function authorizeRequest(
  context: ServerContext,
  access: RouteAccess,
  headers: IncomingHttpHeaders,
): Promise<ServerContext | UserContext | ShopContext> {
  if (access === 'public') return context;

  const accessToken = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (accessToken === undefined)
    throw new ApiError('unauthorized', 'Authorization must be "Bearer <accessToken>"');
  const shopId = idSchema.safeParse(headers['x-shop-id']).data ?? null;
  const row = await context.db
    .selectFrom('accessTokens')
    .innerJoin('sessions', 'sessions.id', 'accessTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('members', (join) =>
      join
        .onRef('members.userId', '=', 'users.id')
        .on('members.shopId', '=', shopId)
        .on('members.removedAt', 'is', null),
    )
    .select(['sessionId', 'sessions.userId', 'users.email', 'members.id', 'members.name', 'members.role'])
    .where('tokenHash', '=', computeSha256(accessToken))
    .where('accessTokens.expiresAt', '>', context.clock.now().toISOString())
    .executeTakeFirst();
  if (row === undefined)
    throw new ApiError('unauthorized', 'The access token is unknown, expired or revoked');

  const { sessionId, userId, email, id, name, role } = row;
  const userContext: UserContext = { ...context, sessionId, user: { id: userId, email } };
  if (access === 'user') return userContext;

  const deviceId = idSchema.safeParse(headers['x-device-id']).data;
  if (shopId === null || deviceId === undefined)
    throw new ApiError('invalid_request', 'X-Shop-Id and X-Device-Id must be UUIDs');
  if (id === null || name === null || role === null)
    throw new ApiError('not_a_member', 'The user is not a member of the shop in X-Shop-Id');
  if (access === 'owner' && role !== 'owner')
    throw new ApiError('forbidden', `This route requires role owner, received ${role}`);
  return { ...userContext, shopId, deviceId, member: { id, shopId, userId, email, name, role } };
}
