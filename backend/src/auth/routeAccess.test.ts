import { buildDevServer } from '@muselet/dev/devServer';
import { ShopClient } from '@muselet/dev/shopClient';
import { getPathParameterNames, ROUTES } from '@muselet/domain';
import { sql } from 'kysely';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { PROCESS_WAIT_OPTIONS } from '../../test/backendProcess';
import { injectRequest, ROUTE_NAMES } from '../../test/rawRequests';
import { buildSampleRecord, createSampleShop, SAMPLE_TEXT } from '../../test/routeSamples';
import { setUpTestBackend } from '../../test/testBackend';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const listRoutes = (...accessLevels) =>
  ROUTE_NAMES.filter((name) => accessLevels.includes(ROUTES[name].access));

const backend = setUpTestBackend();
let sample;

beforeAll(async () => {
  sample = await createSampleShop(backend);
  const pendingEmails = backend.db.selectFrom('receiptEmails').select('id').where('email', 'is not', null);
  await vi.waitUntil(async () => (await pendingEmails.execute()).length === 0, PROCESS_WAIT_OPTIONS);
});

function sendSample(name, credentials) {
  return injectRequest(backend.server, name, sample.inputs[name], credentials);
}

async function getRefusal(name, credentials) {
  const response = await sendSample(name, credentials);
  return response.statusCode < 400 ? null : `${response.statusCode} ${response.json().code}`;
}

/** Returns the text of every row of the sample shop, and of its owner's passkeys and sessions. */
async function dumpSampleRows() {
  const { shopId, userId } = sample.owner.member;
  const { rows: tables } = await sql`
    select table_name from information_schema.columns where table_schema = 'public' and column_name = 'shop_id'
  `.execute(backend.db);
  const queries = [
    ['shops', 'id', shopId],
    ['passkeys', 'user_id', userId],
    ['sessions', 'user_id', userId],
    ...tables.map(({ tableName }) => [tableName, 'shop_id', shopId]),
  ].map(
    ([table, column, id]) =>
      sql`select stored::text as content from ${sql.table(table)} stored where ${sql.ref(column)} = ${id}`,
  );
  const { rows } = await sql.join(queries, sql` union all `).execute(backend.db);
  return rows.map(({ content }) => content).toSorted();
}

describe('the route table', () => {
  it('declares an access level and has a sample input for every route', () => {
    expect(listRoutes('public', 'user', 'member', 'owner')).toEqual(ROUTE_NAMES);
    expect(Object.keys(sample.inputs).toSorted()).toEqual(ROUTE_NAMES.toSorted());
  });

  it('holds every route that Fastify serves', async () => {
    const servedRoutes = [];
    const recordRoutes = ({ fastify }) =>
      fastify.addHook('onRoute', ({ method, url }) => void servedRoutes.push(`${method} ${url}`));
    subscribe('fastify.initialization', recordRoutes);
    await buildDevServer(backend);
    unsubscribe('fastify.initialization', recordRoutes);

    const declaredRoutes = Object.values(ROUTES).flatMap(({ method, path }) =>
      method === 'GET' ? [`GET ${path}`, `HEAD ${path}`] : `${method} ${path}`,
    );
    const devPreflightRoute = 'OPTIONS *';
    expect(servedRoutes.toSorted()).toEqual([...declaredRoutes, devPreflightRoute].toSorted());
  });

  it('makes only these routes public', () => {
    expect(listRoutes('public')).toEqual([
      'getHealth',
      'requestCode',
      'verifyCode',
      'refreshSession',
      'signOut',
      'getUnsubscribePage',
      'unsubscribe',
      'startPasskeySignIn',
      'finishPasskeySignIn',
      'getAppleAssociation',
      'getAndroidAssociation',
    ]);
  });

  it('lets a cashier write through only these routes', () => {
    expect(listRoutes('member').filter((name) => ROUTES[name].method !== 'GET')).toEqual([
      'pushRecords',
      'reserveNumbers',
      'issueInvoice',
      'emailInvoice',
    ]);
  });
});

describe('without a valid token', () => {
  it.each(listRoutes('user', 'member', 'owner'))('%s answers 401', async (name) => {
    const credentials = sample.owner.getCredentials();

    expect(await getRefusal(name, { ...credentials, accessToken: undefined })).toBe('401 unauthorized');
    expect(await getRefusal(name, { ...credentials, accessToken: 'unknown' })).toBe('401 unauthorized');
  });

  it('HEAD answers 401 as GET does', async () => {
    expect((await backend.server.inject({ method: 'HEAD', url: '/day-report' })).statusCode).toBe(401);
  });
});

describe('as a cashier', () => {
  it.each(listRoutes('owner'))('%s answers 403', async (name) => {
    expect(await getRefusal(name, sample.cashier.getCredentials())).toBe('403 forbidden');
  });

  it.each(listRoutes('member'))('%s is allowed', async (name) => {
    // The sample shop has not reached the end of a month.
    const expectedRefusal = name === 'getPeriodClosing' ? '404 not_found' : null;

    expect(await getRefusal(name, sample.cashier.getCredentials())).toBe(expectedRefusal);
  });

  it.each(['item', 'photo', 'pointsAdjustment'])("an owner's %s record is rejected", async (type) => {
    const record = await buildSampleRecord(sample.owner, type, sample.references);

    expect(await sample.cashier.push([record])).toMatchObject([{ status: 'rejected', code: 'forbidden' }]);
  });
});

describe("as another shop's owner", () => {
  it.each(listRoutes('member', 'owner'))("%s answers 403 to the shop's id", async (name) => {
    const { accessToken } = await ShopClient.createShop(backend);

    expect(await getRefusal(name, { ...sample.owner.getCredentials(), accessToken })).toBe(
      '403 not_a_member',
    );
  });

  it.each(listRoutes('user', 'member', 'owner'))(
    "%s reads and changes none of the shop's rows",
    async (name) => {
      const otherOwner = await ShopClient.createShop(backend);
      const rowsBefore = await dumpSampleRows();
      const sentText = JSON.stringify(sample.inputs[name]);
      const secrets = [SAMPLE_TEXT, ...rowsBefore.join().match(UUID_PATTERN)].filter(
        (secret) => !sentText.includes(secret),
      );

      const { statusCode, body } = await sendSample(name, otherOwner.getCredentials());

      expect(statusCode).toBeLessThan(500);
      expect(secrets.filter((secret) => body.includes(secret))).toEqual([]);
      expect(await dumpSampleRows()).toEqual(rowsBefore);
    },
  );

  const EMPTY_BODIES = {
    listStockMoves: { moves: [], nextCursor: null },
    listFavoriteItems: { items: [] },
    listPointsHistory: { entries: [], nextCursor: null },
    getImportProgress: { fraction: 0 },
    verifyZReport: { verifiedZCount: 0, failure: { code: 'z_missing' } },
  };
  const hasRowKeyInPath = (name) =>
    getPathParameterNames(ROUTES[name].path).some((parameter) => !['kind', 'type'].includes(parameter));

  it.each(listRoutes('member', 'owner').filter(hasRowKeyInPath))(
    "%s does not find the shop's row",
    async (name) => {
      const otherOwner = await ShopClient.createShop(backend);

      const response = await sendSample(name, otherOwner.getCredentials());

      expect(response.json()).toMatchObject(EMPTY_BODIES[name] ?? { code: 'not_found' });
    },
  );

  it("a pushed record with one of the shop's ids overwrites nothing", async () => {
    const other = await createSampleShop(backend);
    const rowsBefore = await dumpSampleRows();

    for (const { type, data } of sample.records) {
      const record = await buildSampleRecord(other.owner, type, other.references);
      const [result] = await other.owner.push([{ type, data: { ...record.data, id: data.id } }]);
      // Photo ids are unique within a shop only.
      expect(result.code, type).toBe(type === 'photo' ? undefined : 'id_conflict');
    }
    expect(await dumpSampleRows()).toEqual(rowsBefore);
  });

  it.each([
    ['sale', 'itemId'],
    ['sale', 'customerId'],
    ['stockMove', 'itemId'],
    ['pointsAdjustment', 'customerId'],
    ['receiptEmail', 'saleId'],
  ])("a pushed %s with the shop's %s is rejected", async (type, field) => {
    const other = await createSampleShop(backend);
    const references = { ...other.references, [field]: sample.references[field] };

    const results = await other.owner.push([await buildSampleRecord(other.owner, type, references)]);

    expect(results).toMatchObject([{ status: 'rejected', code: 'unknown_reference' }]);
  });

  it("a pushed record with the shop's memberId is rejected", async () => {
    const other = await createSampleShop(backend);

    for (const type of ['sale', 'stockMove', 'cashMove', 'pointsAdjustment']) {
      const { data } = await buildSampleRecord(other.owner, type, other.references);
      const [result] = await other.owner.push([
        { type, data: { ...data, memberId: sample.owner.member.id } },
      ]);
      expect(result.code, type).toBe('unknown_reference');
    }
  });
});
