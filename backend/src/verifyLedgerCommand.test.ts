import { getDatabaseUrl } from '@muselet/dev/databases';
import { ShopClient } from '@muselet/dev/shopClient';
import { execFile } from 'node:child_process';
import { expect, it } from 'vitest';
import { runWithoutTriggers } from '../test/ledgerFixtures';
import { setUpTestBackend } from '../test/testBackend';

const backend = setUpTestBackend();

function runVerifyLedger(databaseUrl: string | undefined) {
  const options = {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, DATABASE_URL: databaseUrl },
  };
  return new Promise((resolve) => {
    execFile('npm', ['run', '--silent', 'verify-ledger'], options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, lines: stdout.trimEnd().split('\n'), stderr }),
    );
  });
}

async function createClosedShop(name: string) {
  const owner = await ShopClient.createShop(backend, { name });
  await owner.recordSale();
  await owner.closeDay();
  return owner.shop.id;
}

it('exits with 0 until a shop is altered, then with 1 after checking every shop', async () => {
  const [firstId, secondId, thirdId] = await Promise.all(['A', 'B', 'C'].map(createClosedShop));
  const updateDiscount = (shopId: string, value: string) =>
    runWithoutTriggers(
      backend.db,
      'sale_lines',
      `update sale_lines set discount_pct = '${value}' where shop_id = '${shopId}'`,
    );
  expect(await runVerifyLedger(backend.databaseUrl)).toMatchObject({
    exitCode: 0,
    lines: expect.arrayContaining(['Shops verified: 3']),
  });

  // NaN has no JSON form, so the sale of the first shop cannot even be hashed.
  await updateDiscount(firstId, 'NaN');
  await updateDiscount(secondId, '50');

  expect(await runVerifyLedger(backend.databaseUrl)).toMatchObject({
    exitCode: 1,
    lines: [
      `${firstId} "A": FAILED at {"code":"sale_altered","ledgerSequence":1,"saleNumber":1}`,
      `${secondId} "B": FAILED at {"code":"sale_altered","ledgerSequence":1,"saleNumber":1}`,
      `${thirdId} "C": OK, 1 sales and 1 Z reports`,
    ],
    stderr: expect.stringContaining('2 of 3 shops failed verification'),
  });
});

it.each([
  ['DATABASE_URL is not set', undefined],
  ['Cannot connect to PostgreSQL', getDatabaseUrl('muselet_test_missing')],
])('exits with 1 and says "%s"', async (message, databaseUrl) => {
  expect(await runVerifyLedger(databaseUrl)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(message),
  });
});
