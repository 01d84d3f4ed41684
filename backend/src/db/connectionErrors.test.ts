import { ShopClient } from '@muselet/dev/shopClient';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { startDatabaseProxy } from '../../test/databaseProxy';
import { getOutcome, injectRequest, ROUTE_NAMES } from '../../test/rawRequests';
import { createSampleShop } from '../../test/routeSamples';
import { lockTable } from '../../test/tableLock';
import { setUpTestBackend, startTestInstance } from '../../test/testBackend';

const SERVER_OPTIONS = { logger: { level: 'silent' } };
const backend = setUpTestBackend(() => SERVER_OPTIONS);

it('answers 503 on every route that needs PostgreSQL while it is unreachable', async () => {
  const { owner, inputs } = await createSampleShop(backend);
  const proxy = await startDatabaseProxy(backend.databaseUrl);
  const { server } = await startTestInstance(proxy.url, SERVER_OPTIONS);

  proxy.setAvailable(false);
  const responses = await Promise.all(
    ROUTE_NAMES.map((name) => injectRequest(server, name, inputs[name], owner.getCredentials())),
  );
  proxy.setAvailable(true);

  expect(ROUTE_NAMES.filter((_name, index) => responses[index].statusCode !== 503)).toEqual([
    'getAppleAssociation',
    'getAndroidAssociation',
  ]);
});

it('answers database_unavailable when PostgreSQL ends the session of a running statement', async () => {
  const owner = await ShopClient.createShop(backend);
  const lock = await lockTable(backend.db, 'sessions');
  const outcome = getOutcome(owner.request('signOutOtherDevices', {}));
  await lock.waitForBlockedQueries(1);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `.execute(backend.db);

  expect(await outcome).toBe('database_unavailable');
});
