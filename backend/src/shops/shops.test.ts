import { createUniqueEmail, ShopClient, signInByCode } from '@muselet/dev/shopClient';
import { TEST_SHOP_FIELDS } from '@muselet/domain/testing';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { getOutcome } from '../../test/rawRequests';
import { setUpTestBackend } from '../../test/testBackend';
import { runWithShopLock } from './shopQueries';

const backend = setUpTestBackend();

it('creates a shop without its optional fields, owned by the caller', async () => {
  const omittedFields = { address: undefined, vatNumber: undefined, replyEmail: undefined };

  const { shop, member } = await ShopClient.createShop(backend, omittedFields);

  expect(shop).toEqual({ ...TEST_SHOP_FIELDS, id: member.shopId, zCounter: 0 });
  expect(member).toMatchObject({ role: 'owner', name: 'Owner' });
});

it('creates one shop for a repeated requestId', async () => {
  const session = await signInByCode(backend, createUniqueEmail());
  const input = { ...TEST_SHOP_FIELDS, requestId: randomUUID() };

  const [first, second] = await Promise.all(
    [1, 2].map(() => backend.api.request('createShop', input, session)),
  );

  expect(second).toEqual(first);
  expect(await backend.api.request('listMyShops', {}, session)).toEqual({ shops: [first] });
});

it.each([{ name: '  ' }, { currency: 'USD' }, { defaultVatRate: 19.6 }, { timeZone: 'Paris' }])(
  'refuses %j',
  async (fields) => {
    expect(await getOutcome(ShopClient.createShop(backend, fields))).toBe('invalid_request');
  },
);

it('sends edited settings with the next pull', async () => {
  const owner = await ShopClient.createShop(backend);
  const { revision } = await owner.request('pullChanges', {});

  await owner.request('updateShop', { ...TEST_SHOP_FIELDS, footer: 'Merci', zCounter: 9 });

  const { profile } = await owner.request('pullChanges', { since: revision });
  expect(profile.shop).toEqual({ ...owner.shop, footer: 'Merci' });
});

it("gives the holder of a shop's lock an idle timeout, for its transaction only", async () => {
  const { shop } = await ShopClient.createShop(backend);
  const readTimeout = async (db) =>
    (await sql`select current_setting('idle_in_transaction_session_timeout') as value`.execute(db)).rows[0]
      .value;
  const defaultTimeout = await readTimeout(backend.db);

  expect(await runWithShopLock({ db: backend.db, shopId: shop.id }, readTimeout)).toBe('1min');
  expect(await readTimeout(backend.db)).toBe(defaultTimeout);
});
