import { createCart, createCartLine, type Cart, type CartLine } from '../cart/cart';
import { computeCartTotals } from '../cart/cartTotals';
import type { Item } from '../catalogue/item';
import { DEFAULT_LOYALTY_RULE } from '../loyalty/loyalty';
import { buildPayment } from '../payment/payment';
import type { PriceList } from '../pricing/priceList';
import { buildSale, type SaleDraft } from '../sale/buildSale';
import { buildReceiptContext, type Sale } from '../sale/sale';
import type { Shop, ShopFields } from '../shop/shop';

export const TEST_TIMESTAMP = '2027-01-08T17:42:00.000Z';

// Tests run in Node. The domain's own type check has no Node or DOM types.
declare const crypto: { randomUUID(): string };

export function createTestId(): string {
  return crypto.randomUUID();
}

export const TEST_SHOP_FIELDS: ShopFields = {
  name: 'La Cave',
  legalId: '123 456 789 00012',
  address: null,
  vatNumber: null,
  currency: 'EUR',
  timeZone: 'Europe/Paris',
  defaultVatRate: 20,
  footer: '',
  replyEmail: null,
  businessType: 'wine_shop',
};

export const TEST_SHOP: Shop = { ...TEST_SHOP_FIELDS, id: createTestId(), zCounter: 0 };
const TEST_DEVICE_ID = createTestId();
const TEST_MEMBER_ID = createTestId();

export function buildItem(overrides: Partial<Item> = {}): Item {
  return {
    id: createTestId(),
    shopId: TEST_SHOP.id,
    name: 'Morgon',
    type: 'wine',
    wineColor: 'red',
    producer: null,
    vintage: 2022,
    volumeMl: 750,
    barcode: null,
    category: 'Red',
    costCents: 600,
    vatRate: 20,
    basePriceCents: 1200,
    hasOpenPrice: false,
    reorderLevel: 0,
    imageUrl: null,
    sourceRef: null,
    archived: false,
    stockQty: 0,
    hasSales: false,
    deleted: false,
    updatedAt: TEST_TIMESTAMP,
    revision: 0,
    ...overrides,
  };
}

export function buildPriceList(overrides: Partial<PriceList> = {}): PriceList {
  return {
    id: createTestId(),
    shopId: TEST_SHOP.id,
    name: 'Trade',
    defaultPercent: -10,
    overrides: {},
    deleted: false,
    revision: 0,
    ...overrides,
  };
}

export function buildCartLine(item: Item = buildItem(), overrides: Partial<CartLine> = {}): CartLine {
  return { ...createCartLine(createTestId(), item, item.basePriceCents), ...overrides };
}

export function buildCart(overrides: Partial<Cart> = {}): Cart {
  return { ...createCart(createTestId()), lines: [buildCartLine()], ...overrides };
}

/** Builds the sale of a cart. Whatever `overrides.payments` leave due is paid in exact cash. */
export function buildSaleDraft(overrides: Partial<Cart> = {}, loyaltyRule = DEFAULT_LOYALTY_RULE): SaleDraft {
  const cart = buildCart(overrides);
  const { dueCents } = computeCartTotals(cart);
  const payments =
    dueCents > 0 ? [...cart.payments, buildPayment('cash', dueCents, dueCents)] : cart.payments;
  return buildSale({ ...cart, payments }, loyaltyRule, createTestId);
}

export function buildNumberedSale(draft: SaleDraft = buildSaleDraft(), overrides: Partial<Sale> = {}): Sale {
  return {
    ...draft,
    number: 1,
    createdAt: TEST_TIMESTAMP,
    deviceId: TEST_DEVICE_ID,
    memberId: TEST_MEMBER_ID,
    receiptContext: buildReceiptContext(TEST_SHOP, 'Counter', 'Owner'),
    ...overrides,
  };
}
