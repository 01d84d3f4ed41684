import type { DatabaseConnection } from '@muselet/backend/db/database';
import type { ServerOptions } from '@muselet/backend/server';
import type { Api } from '@muselet/domain';
import { createHttpApi } from '@muselet/mobile/src/services/api/httpApi';
import type { FastifyInstance } from 'fastify';
import { buildDevServer } from './devServer';
import { createFakeMailer, type FakeMailer } from './fakeMailer';
import { ManualClock } from './manualClock';

/** What a script or a test needs to use a backend, real or fake. */
export interface Backend {
  api: Api;
  mailer: FakeMailer;
  clock: ManualClock;
}

export interface LocalBackend extends Backend {
  url: string;
  server: FastifyInstance;
}

/** Starts the real backend on a free loopback port, with the app's own HTTP client pointed at it. */
export async function startLocalBackend(
  connection: DatabaseConnection,
  overrides: Partial<ServerOptions> = {},
): Promise<LocalBackend> {
  const mailer = createFakeMailer();
  const clock = new ManualClock();
  const server = await buildDevServer(connection, { mailer, clock, ...overrides });
  const url = await server.listen({ port: 0, host: '127.0.0.1' });
  return { api: createHttpApi(url), mailer, clock, url, server };
}
