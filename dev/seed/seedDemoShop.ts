import type { DatabaseConnection } from '@muselet/backend/db/database';
import {
  addDays,
  addMilliseconds,
  getBusinessDay,
  groupBy,
  setCartCustomer,
  sumBy,
  type Item,
  type Member,
  type PriceList,
  type SaleDraft,
  type ShopFields,
  type SyncRecord,
} from '@muselet/domain';
import { buildPriceList, TEST_SHOP_FIELDS } from '@muselet/domain/testing';
import { TEST_LOGINS } from '../constants';
import { startLocalBackend, type Backend } from '../localBackend';
import { ShopClient } from '../shopClient';
import { addDemoCampaigns } from './demoCampaigns';
import { addDemoCustomers, buildDemoCustomers, DEMO_LOYALTY_RULE, type DemoCustomer } from './demoCustomers';
import { issueDemoInvoices } from './demoInvoices';
import { buildDemoItems, buildOpenPriceItems } from './demoItems';
import { Random } from './random';
import { buildRandomCart, buildRandomRefund, payCartRandomly } from './randomSales';

const HISTORY_DAY_COUNT = 90;
const MINUTE_MS = 60_000;
const OPENING_DURATION_MS = 9 * 60 * MINUTE_MS;
/** Sunday first. */
const SALE_COUNTS_BY_WEEKDAY = [12, 8, 14, 16, 19, 28, 36];

const DEMO_SHOP_FIELDS: Partial<ShopFields> = {
  name: 'La Cave des Pentes',
  legalId: '000 000 000 00000',
  vatNumber: 'FR00 000000000',
  address: '12 montée des Vignes\n69001 Lyon',
  footer: 'Merci de votre visite et à bientôt !',
};

interface DemoData {
  items: Item[];
  customers: DemoCustomer[];
  priceLists: PriceList[];
}

function planSale(random: Random, { items, customers, priceLists }: DemoData): SaleDraft {
  const customer = random.nextBoolean(0.2) ? random.pickValue(customers, 1.5) : undefined;
  const priceList = priceLists.find(({ id }) => id === customer?.priceListId) ?? null;
  return payCartRandomly(
    random,
    setCartCustomer(buildRandomCart(random, items), customer?.id ?? null, priceList),
    DEMO_LOYALTY_RULE,
  );
}

function planDaySales(random: Random, data: DemoData, day: string): SaleDraft[] {
  const seasonFactor = day.slice(5, 7) === '12' ? 1.6 : 1;
  const saleCount =
    Math.round((SALE_COUNTS_BY_WEEKDAY[new Date(day).getUTCDay()] ?? 0) * seasonFactor) +
    random.nextInteger(-3, 3);
  return Array.from({ length: saleCount }, () => planSale(random, data)).flatMap((sale) =>
    random.nextBoolean(0.025) ? [sale, buildRandomRefund(random, sale)] : sale,
  );
}

interface TradingDay {
  drafts: SaleDraft[];
  openedAt: string;
  durationMs: number;
}

async function recordDaySales(
  register: ShopClient,
  sellers: Member[],
  random: Random,
  { drafts, openedAt, durationMs }: TradingDay,
): Promise<void> {
  register.backend.clock.setTime(addMilliseconds(openedAt, durationMs));
  const records: SyncRecord[] = [];
  for (const [index, draft] of drafts.entries()) {
    const seller = random.pickValue(sellers);
    const createdAt = addMilliseconds(
      openedAt,
      (durationMs * (index + random.nextFraction())) / drafts.length,
    );
    const sale = await register.numberSale(draft, { createdAt, memberId: seller.id });
    records.push({
      type: 'sale',
      data: { ...sale, receiptContext: { ...sale.receiptContext, sellerName: seller.name } },
    });
  }
  await register.pushAll(records);
}

/** Gives each item the opening stock that leaves its `stockQty` after `drafts`. */
function addStockedItems(
  owner: ShopClient,
  items: readonly Item[],
  drafts: readonly SaleDraft[],
): Promise<void> {
  const movesByItemId = groupBy(
    drafts.flatMap((draft) => draft.stockMoves),
    (move) => move.itemId,
  );
  return owner.addItems(
    items.map((item) => ({
      ...item,
      stockQty: item.stockQty - sumBy(movesByItemId.get(item.id) ?? [], (move) => move.delta),
    })),
  );
}

/** Today's sales end now and start at most one trading day earlier, within the current business day. */
function getTodayOpening(now: string, timeZone: string): string {
  let openedAt = addMilliseconds(now, -OPENING_DURATION_MS);
  while (getBusinessDay(openedAt, timeZone) < getBusinessDay(now, timeZone))
    openedAt = addMilliseconds(openedAt, MINUTE_MS);
  return openedAt;
}

async function writeDemoShop(backend: Backend, ownerEmail: string, cashierEmail: string): Promise<void> {
  const random = new Random('demo');
  const now = new Date().toISOString();
  const today = getBusinessDay(now, TEST_SHOP_FIELDS.timeZone);
  const items = buildDemoItems(random);
  const tradeList = buildPriceList({ name: 'Professionnels', defaultPercent: -10 });
  const clubList = buildPriceList({ name: 'Club', defaultPercent: -5 });
  const data = {
    items,
    customers: buildDemoCustomers(tradeList, clubList),
    priceLists: [tradeList, clubList],
  };
  const pastDays = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
    addDays(today, index - HISTORY_DAY_COUNT),
  ).map((day): TradingDay => ({
    drafts: planDaySales(random, data, day),
    openedAt: `${day}T09:00:00.000Z`,
    durationMs: OPENING_DURATION_MS,
  }));
  const openedAt = getTodayOpening(now, TEST_SHOP_FIELDS.timeZone);
  const openDay = {
    drafts: planDaySales(random, data, today),
    openedAt,
    durationMs: Date.parse(now) - Date.parse(openedAt),
  };

  backend.clock.setTime(`${addDays(today, -HISTORY_DAY_COUNT)}T07:00:00.000Z`);
  const owner = await ShopClient.createShop(backend, DEMO_SHOP_FIELDS, ownerEmail);
  const sellers = [owner.member, (await owner.addMember('cashier', cashierEmail)).member];
  await owner.reserveNumbers('Tablette');
  await addStockedItems(
    owner,
    [...items, ...buildOpenPriceItems()],
    [...pastDays, openDay].flatMap((day) => day.drafts),
  );
  await addDemoCustomers(owner, data.customers, data.priceLists);
  await owner.recordCashMove({ kind: 'float', amountCents: 15_000, reason: '' });

  for (const day of pastDays) {
    await recordDaySales(owner, sellers, random, day);
    const { expectedCashCents } = await owner.request('getDayReport', {});
    await owner.closeDay({
      countedCashCents: expectedCashCents + random.pickValue([0, 0, 0, 0, 0, -200, -50, 20]),
    });
  }
  await recordDaySales(owner, sellers, random, openDay);
  await owner.recordCashMove({ kind: 'out', amountCents: 1800, reason: 'Glaçons et sacs' });
  // The seed's register will never report again. Retired, it does not block closing the open day.
  await owner.request('retireRegister', { deviceId: owner.deviceId });
  await issueDemoInvoices(owner, data.customers);
  await addDemoCampaigns(owner);
}

/** Writes the demo shop through the HTTP API of a temporary backend whose clock runs through the last 90 days. */
export async function seedDemoShop(connection: DatabaseConnection, logins = TEST_LOGINS): Promise<void> {
  const backend = await startLocalBackend(connection);
  try {
    await writeDemoShop(backend, logins.owner, logins.cashier);
  } finally {
    await backend.server.close();
  }
}
