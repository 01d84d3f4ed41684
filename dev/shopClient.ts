import {
  buildReceiptContext,
  getRangesAbove,
  MAX_PUSH_RECORDS,
  stockMoveSchema,
  type Campaign,
  type CashMoveFields,
  type Credentials,
  type Customer,
  type CustomerFields,
  type DeviceStatus,
  type Item,
  type Member,
  type Membership,
  type NumberRange,
  type PushResult,
  type Role,
  type RouteInput,
  type RouteName,
  type RouteOutput,
  type Sale,
  type SaleDraft,
  type Shop,
  type ShopFields,
  type SyncRecord,
  type ZReport,
} from '@muselet/domain';
import { buildItem, buildSaleDraft, TEST_SHOP_FIELDS } from '@muselet/domain/testing';
import { createAuthorize } from '@muselet/mobile/src/services/api/authorize';
import { ignoreError } from '@muselet/mobile/src/services/appError';
import type { PullResponse } from '@muselet/mobile/src/services/sync/puller';
import type { StockMoveFields } from '@muselet/mobile/src/stores/moves';
import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Backend } from './localBackend';

export async function signInByCode(
  { api, mailer }: Backend,
  email: string,
): Promise<RouteOutput<'verifyCode'>> {
  await api.request('requestCode', { email });
  return api.request('verifyCode', { email, code: mailer.getSignInCode(email) });
}

export function createUniqueEmail(name = 'owner'): string {
  return `${name}.${randomBytes(6).toString('hex')}@example.com`;
}

/** One member on one device, acting on a shop through the API. The seed, the tests and the benchmarks use it. */
export class ShopClient {
  readonly deviceId = randomUUID();
  readonly shop: Shop;
  readonly member: Member;
  accessToken: string;
  private registerName = 'Counter';
  private availableRanges: NumberRange[] = [];

  constructor(
    readonly backend: Backend,
    private readonly grant: RouteOutput<'verifyCode'>,
    { shop, member }: Membership,
  ) {
    this.shop = shop;
    this.member = member;
    this.accessToken = grant.accessToken;
  }

  /** Signs `email` in and creates a shop that it owns. */
  static async createShop(
    backend: Backend,
    fields: Partial<ShopFields> = {},
    email = createUniqueEmail(),
  ): Promise<ShopClient> {
    const grant = await signInByCode(backend, email);
    return new ShopClient(
      backend,
      grant,
      await backend.api.request('createShop', { ...TEST_SHOP_FIELDS, ...fields }, grant),
    );
  }

  getCredentials(): Required<Credentials> {
    return { accessToken: this.accessToken, shopId: this.shop.id, deviceId: this.deviceId };
  }

  /** Refreshes the access token when the clock has moved past its expiry. */
  request<Name extends RouteName>(name: Name, input: RouteInput<Name>): Promise<RouteOutput<Name>> {
    const authorize = createAuthorize(
      this.backend.api,
      { ...this.grant, accessToken: this.accessToken },
      ignoreError,
    );
    return authorize((accessToken) => {
      this.accessToken = accessToken;
      return this.backend.api.request(name, input, this.getCredentials());
    });
  }

  /** Returns the same member on another device. */
  addDevice(): ShopClient {
    return new ShopClient(this.backend, this.grant, this);
  }

  /** Invites `email` and signs it in on a device of its own. */
  async addMember(role: Role, email = createUniqueEmail(role)): Promise<ShopClient> {
    const member = await this.request('inviteMember', { email, role, language: 'en' });
    return new ShopClient(this.backend, await signInByCode(this.backend, email), { shop: this.shop, member });
  }

  getTimestamp(): string {
    return this.backend.clock.now().toISOString();
  }

  async push(records: readonly unknown[], deviceStatus?: DeviceStatus): Promise<PushResult[]> {
    return (await this.request('pushRecords', { records: [...records], deviceStatus })).results;
  }

  /** Pushes any number of `records`. Throws if one is rejected. */
  async pushAll(records: readonly SyncRecord[]): Promise<void> {
    for (let index = 0; index < records.length; index += MAX_PUSH_RECORDS) {
      const rejection = (await this.push(records.slice(index, index + MAX_PUSH_RECORDS))).find(
        ({ status }) => status === 'rejected',
      );
      if (rejection !== undefined) throw new Error(`A record was rejected: ${JSON.stringify(rejection)}`);
    }
  }

  async reserveNumbers(deviceName = this.registerName): Promise<NumberRange> {
    const { firstNumber, lastNumber, register } = await this.request('reserveNumbers', {
      requestId: randomUUID(),
      deviceName,
    });
    this.registerName = register.name;
    this.availableRanges.push({ firstNumber, lastNumber });
    return { firstNumber, lastNumber };
  }

  /** Gives `draft` this device's next number, reserving a block if needed. It is not pushed. */
  async numberSale(draft: SaleDraft = buildSaleDraft(), overrides: Partial<Sale> = {}): Promise<Sale> {
    const { firstNumber: number } = this.availableRanges[0] ?? (await this.reserveNumbers());
    this.availableRanges = getRangesAbove(this.availableRanges, number);
    const receiptContext = buildReceiptContext(this.shop, this.registerName, this.member.name);
    return {
      ...draft,
      number,
      createdAt: this.getTimestamp(),
      deviceId: this.deviceId,
      memberId: this.member.id,
      receiptContext,
      ...overrides,
    };
  }

  async recordSale(draft?: SaleDraft, overrides?: Partial<Sale>): Promise<Sale> {
    const sale = await this.numberSale(draft, overrides);
    await this.pushAll([{ type: 'sale', data: sale }]);
    return sale;
  }

  buildStockMoveRecord(fields: StockMoveFields): SyncRecord {
    return {
      type: 'stockMove',
      data: stockMoveSchema.parse({
        id: randomUUID(),
        at: this.getTimestamp(),
        memberId: this.member.id,
        ...fields,
      }),
    };
  }

  recordCashMove(fields: CashMoveFields): Promise<void> {
    return this.pushAll([
      {
        type: 'cashMove',
        data: { id: randomUUID(), at: this.getTimestamp(), memberId: this.member.id, ...fields },
      },
    ]);
  }

  /** Creates `items`, each with its `stockQty` as opening stock. */
  addItems(items: readonly Item[]): Promise<void> {
    const itemRecords = items.map((item): SyncRecord => ({
      type: 'item',
      data: { ...item, updatedAt: this.getTimestamp() },
    }));
    const stockRecords = items
      .filter(({ stockQty }) => stockQty !== 0)
      .map(({ id, stockQty }) => this.buildStockMoveRecord({ itemId: id, delta: stockQty, reason: 'count' }));
    return this.pushAll([...itemRecords, ...stockRecords]);
  }

  async addItem(overrides: Partial<Item> = {}): Promise<Item> {
    const item = buildItem({ ...overrides, shopId: this.shop.id });
    await this.addItems([item]);
    return item;
  }

  /** Downloads every page of the shop. */
  async pullAll(): Promise<Pick<PullResponse, 'items' | 'customers'>> {
    const pages = [await this.request('pullChanges', { since: 0 })];
    for (let page = pages[0]; page?.hasMore; page = pages.at(-1))
      pages.push(await this.request('pullChanges', { since: page.revision }));
    return { items: pages.flatMap((page) => page.items), customers: pages.flatMap((page) => page.customers) };
  }

  async findItem(id: string): Promise<Item | undefined> {
    return (await this.pullAll()).items.find((item) => item.id === id);
  }

  async addCustomer(fields: Partial<CustomerFields> = {}): Promise<string> {
    const id = randomUUID();
    await this.pushAll([
      { type: 'customer', data: { name: 'Bistrot du Quai', ...fields, id, updatedAt: this.getTimestamp() } },
    ]);
    return id;
  }

  async findCustomer(id: string): Promise<Customer | undefined> {
    return (await this.pullAll()).customers.find((customer) => customer.id === id);
  }

  /** Resolves once the campaign is no longer being sent. */
  async waitForCampaign(id: string): Promise<Campaign> {
    const campaign = await this.request('getCampaign', { id });
    return campaign.status === 'sending' ? sleep(50).then(() => this.waitForCampaign(id)) : campaign;
  }

  /** Returns a close request for the current Day report, which acknowledges nothing. */
  async reviewDay(): Promise<RouteInput<'closeDay'>> {
    const { lastLedgerSequence, lastZNumber } = await this.request('getDayReport', {});
    return { requestId: randomUUID(), lastLedgerSequence, lastZNumber };
  }

  /** Reports this device as present, then closes the day. */
  async closeDay(overrides: Partial<RouteInput<'closeDay'>> = {}): Promise<ZReport> {
    await this.push([]);
    return this.request('closeDay', { ...(await this.reviewDay()), ...overrides });
  }
}
