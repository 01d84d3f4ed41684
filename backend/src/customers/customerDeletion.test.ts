import { ShopClient } from '@muselet/dev/shopClient';
import { buildSaleDraft } from '@muselet/domain/testing';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { CAMPAIGN_FIELDS } from '../../test/campaignShop';
import { drainMailJobs, setUpSmtpBackend, WAIT_OPTIONS } from '../../test/scriptedSmtpServer';

const PERSONAL_FIELDS = {
  name: 'Marker Name',
  email: 'marker@example.com',
  phone: '06 99 88 77 66',
  notes: 'Marker note',
  company: 'Marker SARL',
  billingAddress: '1 rue Marker',
  legalId: 'Marker SIRET',
  vatNumber: 'Marker VAT',
};
const PERSONAL_PATTERN = 'marker|06 99 88 77 66';
const { backend, smtp } = setUpSmtpBackend();
let campaignId;
let owner;
let id;

/** Returns the table of each row that matches `pattern`, in the app's schema and the job queue's. */
async function scanTables(pattern) {
  const { rows: tables } =
    await sql`select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker')`.execute(
      backend.db,
    );
  const queries = tables.map(
    ({ schemaname, tablename }) =>
      sql`select ${sql.lit(tablename)} as name from ${sql.id(schemaname, tablename)} entry where entry::text ~* ${pattern}`,
  );
  const { rows } = await sql.join(queries, sql` union all `).execute(backend.db);
  return rows.map(({ name }) => name).sort();
}

// The customer is deleted while a receipt and a campaign message wait for a retry.
beforeEach(async () => {
  owner = await ShopClient.createShop(backend);
  id = await owner.addCustomer({ ...PERSONAL_FIELDS, marketingConsent: true });
  const sale = await owner.recordSale(buildSaleDraft({ customerId: id }));
  const buildEdit = (fields) => ({
    type: 'customer',
    data: { id, updatedAt: owner.getTimestamp(), ...fields },
  });
  campaignId = randomUUID();
  smtp.getReply = (command, address) => command === 'RCPT' && `450 <${address}> is greylisted`;
  await owner.push([
    {
      type: 'pointsAdjustment',
      data: {
        id: randomUUID(),
        customerId: id,
        delta: 5,
        reason: 'Marker birthday',
        at: owner.getTimestamp(),
        memberId: owner.member.id,
      },
    },
    {
      type: 'receiptEmail',
      data: {
        id: randomUUID(),
        saleId: sale.id,
        email: PERSONAL_FIELDS.email,
        language: 'fr',
        isDuplicate: false,
      },
    },
    buildEdit({ ...PERSONAL_FIELDS, email: 'marker is malformed' }),
  ]);
  await owner.request('saveCampaign', { ...CAMPAIGN_FIELDS, id: campaignId });
  await owner.request('sendCampaign', { id: campaignId });
  await owner.closeDay();
  await expect.poll(() => scanTables('greylisted'), WAIT_OPTIONS).toHaveLength(2);
  expect(await scanTables(PERSONAL_PATTERN)).toEqual(['customers', 'points_adjustments', 'receipt_emails']);

  await owner.pushAll([
    buildEdit({ deleted: true }),
    buildEdit({ notes: 'Marker edit from another device' }),
  ]);
});

afterEach(() => drainMailJobs(backend));

it('leaves no personal data in any table or job', async () => {
  expect(await scanTables(PERSONAL_PATTERN)).toEqual([]);
  expect(await owner.findCustomer(id)).toMatchObject({ deleted: true, name: '' });
});

it('keeps the ledger valid', async () => {
  expect(await owner.request('verifyLedger', {})).toMatchObject({ verifiedSaleCount: 1, failure: null });
});

it('skips the waiting campaign message', async () => {
  await drainMailJobs(backend);

  expect(await owner.request('getCampaign', { id: campaignId })).toMatchObject({
    status: 'sent',
    skippedCount: 1,
  });
});
