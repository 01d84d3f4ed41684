import type { ShopClient } from '@muselet/dev/shopClient';
import type { Cart, Item } from '@muselet/domain';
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
