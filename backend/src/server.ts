import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import { generateRandomCode } from './auth/signInCodes';
import { DEFAULT_SIGN_IN_LIMITS } from './auth/signInLimits';
import { loadProductBase } from './catalogue/productBase';
import type { ServerContext } from './context';
import { handlers } from './handlers';
import { registerErrorHandlers, sendError } from './http/errorHandlers';
import { enableGracefulShutdown } from './http/gracefulShutdown';
import { LOG_SERIALIZERS } from './http/logging';
import { registerRoutes } from './http/registerRoutes';
import { registerJobRunner } from './jobs/jobRunner';

/** The time to receive a request. It allows the largest import on a slow connection. */
const REQUEST_TIMEOUT_MS = 5 * 60_000;
const FORM_CONTENT_TYPES = ['application/x-www-form-urlencoded', 'multipart/form-data'];

type RequiredOptions = Pick<
  ServerContext,
  'db' | 'mailer' | 'publicUrl' | 'authSecret' | 'signupAllowlist' | 'passkeyClients'
>;
type OverridableOptions = Partial<Pick<ServerContext, 'clock' | 'signInLimits' | 'generateSignInCode'>>;

export interface ServerOptions extends RequiredOptions, OverridableOptions {
  pool: Pool;
  trustedProxies?: string[];
  logger: { level: string; stream?: { write(line: string): void } };
}

export async function buildServer({
  pool,
  trustedProxies = [],
  logger,
  ...options
}: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    logger: { ...logger, serializers: LOG_SERIALIZERS },
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  const context: ServerContext = {
    clock: { now: () => new Date() },
    signInLimits: DEFAULT_SIGN_IN_LIMITS,
    generateSignInCode: generateRandomCode,
    ...options,
    productBase: await loadProductBase(),
    log: server.log,
    ...enableGracefulShutdown(server),
  };

  await server.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  await server.register(rateLimit, { global: false });
  // Only the unsubscribe page and mail clients' one-click button post forms, and their content is not needed.
  server.addContentTypeParser(FORM_CONTENT_TYPES, { parseAs: 'buffer' }, (_request, _body, done) =>
    done(null),
  );
  server.setValidatorCompiler(validatorCompiler);
  registerErrorHandlers(server);
  registerRoutes(server, context, handlers);
  registerJobRunner(server, context, pool);
  return server;
}
