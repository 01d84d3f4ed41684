import { createTemporaryDatabase } from '@muselet/dev/databases';
import { startLocalBackend, type LocalBackend } from '@muselet/dev/localBackend';
import { afterEach, beforeAll } from 'vitest';
import type { Database } from '../src/db/database';
import type { ServerOptions } from '../src/server';

export interface TestBackend extends LocalBackend {
  db: Database;
  databaseUrl: string;
}

/** Runs the real backend on a database of its own for the tests of one file. The result is filled in `beforeAll`. */
export function setUpTestBackend(getOverrides: () => Partial<ServerOptions> = () => ({})): TestBackend {
  const backend = {} as TestBackend;
  beforeAll(async () => {
    const database = await createTemporaryDatabase();
    Object.assign(backend, await startLocalBackend(database, getOverrides()), {
      db: database.db,
      databaseUrl: database.url,
    });
    return async () => {
      await backend.server.close();
      await database.drop();
    };
  });
  afterEach(() => backend.clock.setTime(null));
  return backend;
}
