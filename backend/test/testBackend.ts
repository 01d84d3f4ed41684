import { createTemporaryDatabase } from '@muselet/dev/databases';
import { startLocalBackend, type LocalBackend } from '@muselet/dev/localBackend';
import { afterEach, beforeAll, onTestFinished } from 'vitest';
import { connectDatabase, type Database } from '../src/db/database';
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

/** Runs one more instance of the backend on `databaseUrl`, until the test ends. */
export async function startTestInstance(
  databaseUrl: string,
  overrides: Partial<ServerOptions>,
): Promise<LocalBackend> {
  const connection = await connectDatabase(databaseUrl);
  const instance = await startLocalBackend(connection, overrides);
  onTestFinished(async () => {
    await instance.server.close();
    await connection.db.destroy();
  });
  return instance;
}
