import type { ShopClient } from '@muselet/dev/shopClient';
import { DEFAULT_LOYALTY_RULE, type Cart, type Item, type LoyaltyRule } from '@muselet/domain';
import { buildCartLine, buildSaleDraft } from '@muselet/domain/testing';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

/** Polls the server's sales, latest first. */
export function expectSales(client: ShopClient) {
  return expect.poll(async () => (await client.request('listSales', {})).sales);
}

/** Polls the messages sent to `email`, oldest first. */
export function expectMessages({ backend }: ShopClient, email: string) {
  return expect.poll(() => backend.mailer.messages.filter(({ to }) => to === email));
}

export function recordItemSale(client: ShopClient, item: Item, qty = 1, cart: Partial<Cart> = {}) {
  return client.recordSale(buildSaleDraft({ lines: [buildCartLine(item, { qty })], ...cart }));
}

/** Creates the price list "Trade", at -10 %, and returns its id. */
export async function addTradePriceList(owner: ShopClient) {
  const id = randomUUID();
  await owner.request('savePriceList', { id, name: 'Trade', defaultPercent: -10 });
  return id;
}

/** Sets one point per euro. A point is worth 5 cents, from a balance of 100. */
export function enableLoyalty(owner: ShopClient, overrides: Partial<LoyaltyRule> = {}) {
  return owner.request('updateLoyaltyRule', { ...DEFAULT_LOYALTY_RULE, pointsPerEuro: 1, ...overrides });
}
