import cors from '@fastify/cors';
import { generateRandomCode } from '@muselet/backend/auth/signInCodes';
import type { DatabaseConnection } from '@muselet/backend/db/database';
import { buildServer, type ServerOptions } from '@muselet/backend/server';
import type { FastifyInstance } from 'fastify';
import { DEV_API_PORT, TEST_LOGIN_CODE, TEST_LOGINS } from './constants';
import { createFakeMailer } from './fakeMailer';

const RELAXED_LIMIT = { max: 10_000, windowMs: 60_000 };

/** The real backend with the test logins, open sign-up, relaxed sign-in limits, and CORS for the browser preview. */
export async function buildDevServer(
  { db, pool }: DatabaseConnection,
  overrides: Partial<ServerOptions> = {},
): Promise<FastifyInstance> {
  const server = await buildServer({
    db,
    pool,
    mailer: createFakeMailer(),
    publicUrl: `http://localhost:${DEV_API_PORT}`,
    authSecret: 'development-secret-never-used-in-production',
    signupAllowlist: ['*'],
    signInLimits: {
      codeRequestsPerEmail: RELAXED_LIMIT,
      failedTriesPerEmail: RELAXED_LIMIT,
      requestsPerIp: RELAXED_LIMIT,
    },
    generateSignInCode: (email) =>
      Object.values(TEST_LOGINS).includes(email) ? TEST_LOGIN_CODE : generateRandomCode(),
    passkeyClients: {
      iosAppIds: [],
      androidPackage: '',
      androidFingerprints: [],
      webOrigins: ['http://localhost:8081'],
    },
    logger: { level: 'warn' },
    ...overrides,
  });
  await server.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: '*',
    maxAge: 600,
  });
  return server;
}
