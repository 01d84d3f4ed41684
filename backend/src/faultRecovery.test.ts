import { ShopClient } from '@muselet/dev/shopClient';
import { buildCartLine, buildSaleDraft } from '@muselet/domain/testing';
import { describe, expect, it, vi } from 'vitest';
import { PROCESS_WAIT_OPTIONS, startBackendProcess } from '../test/backendProcess';
import { startDatabaseProxy } from '../test/databaseProxy';
import { getOutcome } from '../test/rawRequests';
import { lockTable } from '../test/tableLock';
import { setUpTestBackend } from '../test/testBackend';

// The in-process backend prepares and inspects the shop. The faults hit production processes on its database.
const backend = setUpTestBackend();

const startTwoInstances = () =>
  Promise.all([1, 2].map(() => startBackendProcess({ DATABASE_URL: backend.databaseUrl })));

/** Creates a shop whose three registers each hold 20 unsent sales of 12.00. */
async function createShopWithOutboxes() {
  const owner = await ShopClient.createShop(backend);
  const item = await owner.addItem({ basePriceCents: 1200, stockQty: 100 });
  const outboxes = [];
  for (const register of [owner, owner.addDevice(), owner.addDevice()]) {
    const sales = [];
    while (sales.length < 20)
      sales.push(await register.numberSale(buildSaleDraft({ lines: [buildCartLine(item)] })));
    outboxes.push({ register, sales });
  }
  return { owner, item, outboxes };
}

/** Pushes each register's sales one at a time, and repeats a push until it gets a result, as the app does. */
function startPushing({ outboxes }, getApi) {
  const statuses = [];
  const errorCodes = new Set();
  async function pushSale(register, data) {
    try {
      const input = { records: [{ type: 'sale', data }] };
      statuses.push(
        (await getApi().request('pushRecords', input, register.getCredentials())).results[0].status,
      );
    } catch (error) {
      errorCodes.add(error.code);
      throw error;
    }
  }
  const completion = Promise.all(
    outboxes.map(async ({ register, sales }) => {
      for (const sale of sales) await vi.waitFor(() => pushSale(register, sale), PROCESS_WAIT_OPTIONS);
    }),
  );
  const waitForResults = (count) =>
    vi.waitUntil(() => statuses.length >= count, { ...PROCESS_WAIT_OPTIONS, interval: 1 });
  return { statuses, errorCodes, completion, waitForResults };
}

/** Holds one push between its sale row and its payment row, and the two others on the shop's lock. */
async function blockPushes() {
  const lock = await lockTable(backend.db, 'payments');
  await lock.waitForBlockedQueries(3);
  return lock;
}

async function expectEverySaleOnce({ owner, item, outboxes }, { completion, statuses }) {
  await completion;
  const zReport = await owner.closeDay({
    acknowledgedDeviceIds: outboxes.map(({ register }) => register.deviceId),
  });

  expect(statuses).toEqual(Array(60).fill('accepted'));
  expect(zReport).toMatchObject({ number: 1, salesCount: 60, grossCents: 72_000, lastLedgerSequence: 60 });
  expect(await owner.findItem(item.id)).toMatchObject({ stockQty: 40 });
  expect(await owner.request('verifyLedger', {})).toMatchObject({ verifiedSaleCount: 60, failure: null });
}

async function createShopWithSale() {
  const owner = await ShopClient.createShop(backend);
  await owner.recordSale();
  return {
    owner,
    reviewDay: async () => ({ ...(await owner.reviewDay()), acknowledgedDeviceIds: [owner.deviceId] }),
    sendClose: ({ api }, request) => api.request('closeDay', request, owner.getCredentials()),
    listZReports: async () => (await owner.request('listZReports', {})).zReports,
  };
}

describe('a backend that is killed', () => {
  it('during pushes loses and repeats no sale', async () => {
    const [first, second] = await startTwoInstances();
    const shop = await createShopWithOutboxes();
    const pushes = startPushing(shop, () => (first.hasExited() ? second.api : first.api));

    await pushes.waitForResults(6);
    const lock = await blockPushes();
    await first.killProcess();
    await lock.releaseLock();

    await expectEverySaleOnce(shop, pushes);
    expect([...pushes.errorCodes]).toEqual(['unreachable']);
  });

  it('during a close stores no Z, and the repeated request stores one', async () => {
    const [first, second] = await startTwoInstances();
    const { owner, reviewDay, sendClose, listZReports } = await createShopWithSale();
    const request = await reviewDay();
    // A close writes the registers after the Z.
    const lock = await lockTable(backend.db, 'registers');
    const outcome = getOutcome(sendClose(first, request));

    await lock.waitForBlockedQueries(1);
    await first.killProcess();
    await lock.releaseLock();

    expect(await outcome).toBe('unreachable');
    expect(await listZReports()).toEqual([]);
    expect(await sendClose(second, request)).toMatchObject({ number: 1, grossCents: 1200 });
    expect(await owner.request('verifyLedger', {})).toMatchObject({ verifiedZCount: 1, failure: null });
  });
});

it.each([
  [
    'different requests',
    async (reviewDay) => [await reviewDay(), await reviewDay()],
    ['close_blocked', 'ok'],
  ],
  ['the same request', async (reviewDay) => Array(2).fill(await reviewDay()), ['ok', 'ok']],
])(
  'stores one Z when two instances close at once with %s',
  async (_title, buildRequests, expectedOutcomes) => {
    const instances = await startTwoInstances();
    const { reviewDay, sendClose, listZReports } = await createShopWithSale();
    const requests = await buildRequests(reviewDay);
    const lock = await lockTable(backend.db, 'z_reports');

    const outcomes = requests.map((request, index) => getOutcome(sendClose(instances[index], request)));
    await lock.waitForBlockedQueries(2);
    await lock.releaseLock();

    expect((await Promise.all(outcomes)).toSorted()).toEqual(expectedOutcomes);
    expect(await listZReports()).toMatchObject([{ number: 1, grossCents: 1200 }]);
  },
);

it('recovers by itself after losing PostgreSQL under load', async () => {
  const proxy = await startDatabaseProxy(backend.databaseUrl);
  const { api } = await startBackendProcess({ DATABASE_URL: proxy.url });
  const shop = await createShopWithOutboxes();
  const pushes = startPushing(shop, () => api);

  await pushes.waitForResults(6);
  const lock = await blockPushes();
  proxy.setAvailable(false);
  await lock.releaseLock();
  await vi.waitUntil(() => pushes.errorCodes.size > 0, PROCESS_WAIT_OPTIONS);
  expect(await getOutcome(api.request('getHealth', {}))).toBe('database_unavailable');
  proxy.setAvailable(true);

  await expectEverySaleOnce(shop, pushes);
  expect([...pushes.errorCodes]).toEqual(['database_unavailable']);
  expect(await api.request('getHealth', {})).toEqual({ status: 'ok' });
});
