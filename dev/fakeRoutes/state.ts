import {
  ApiError,
  DEFAULT_LOYALTY_RULE,
  INITIAL_HASH,
  type Campaign,
  type CashMove,
  type ClosedDay,
  type Invoice,
  type LoyaltyRule,
  type Member,
  type NumberRange,
  type Photo,
  type PriceList,
  type PushState,
  type RejectedSale,
  type Shop,
  type VoidedRange,
} from '@muselet/domain';

/** What belongs to the open day, apart from its sales. */
export interface DayRecords {
  cashMoves: CashMove[];
  voidedRanges: VoidedRange[];
  rejectedSales: RejectedSale[];
}

/** All of one shop's data. `ingestPush` updates its `PushState` part in place. */
export interface ShopState extends PushState {
  loyaltyRule: LoyaltyRule;
  profileRevision: number;
  earliestOpenDay: string | null;
  removedMemberIds: Set<string>;
  priceLists: Map<string, PriceList>;
  photos: Map<string, Photo>;
  campaigns: Map<string, Campaign>;
  /** Invoice number N is at index N - 1. */
  invoices: Invoice[];
  numberBlocks: { requestId: string; deviceId: string; block: NumberRange }[];
  rejectionDigests: Set<string>;
  dayRecords: DayRecords;
  /** Z number N is at index N - 1. */
  closedDays: (ClosedDay & { requestId: string })[];
}

export interface User {
  id: string;
  email: string;
}

export interface Session {
  user: User;
  accessToken: string;
  refreshToken: string;
}

export interface FakeDatabase {
  usersByEmail: Map<string, User>;
  codesByEmail: Map<string, { code: string; expiresAt: string }>;
  sessions: Session[];
  shops: Map<string, ShopState>;
  shopIdsByRequestId: Map<string, string>;
}

export function createFakeDatabase(): FakeDatabase {
  return {
    usersByEmail: new Map(),
    codesByEmail: new Map(),
    sessions: [],
    shops: new Map(),
    shopIdsByRequestId: new Map(),
  };
}

export function createDayRecords(): DayRecords {
  return { cashMoves: [], voidedRanges: [], rejectedSales: [] };
}

function hasRecord(state: ShopState, id: string): boolean {
  const { items, customers, sales, stockMoves, cashMoves, pointsAdjustments, receiptEmailIds } = state;
  const tables = [items, customers, sales, stockMoves, cashMoves, pointsAdjustments, receiptEmailIds];
  return tables.some((table) => table.has(id));
}

export function createShopState(db: FakeDatabase, shop: Shop): ShopState {
  return {
    shop,
    counters: {
      revision: 1,
      lastLedgerSequence: 0,
      lastSaleHash: INITIAL_HASH,
      itemCount: 0,
      customerCount: 0,
    },
    members: new Map(),
    registers: new Map(),
    items: new Map(),
    customers: new Map(),
    sales: new Map(),
    stockMoves: new Map(),
    cashMoves: new Map(),
    pointsAdjustments: new Map(),
    priceListIds: new Set(),
    receiptEmailIds: new Set(),
    takenNumbers: new Set(),
    foreignIds: {
      has: (id) => [...db.shops.values()].some((other) => other.shop.id !== shop.id && hasRecord(other, id)),
    },
    earlyStock: new Map(),
    earlyBalances: new Map(),
    loyaltyRule: DEFAULT_LOYALTY_RULE,
    profileRevision: 1,
    earliestOpenDay: null,
    removedMemberIds: new Set(),
    priceLists: new Map(),
    photos: new Map(),
    campaigns: new Map(),
    invoices: [],
    numberBlocks: [],
    rejectionDigests: new Set(),
    dayRecords: createDayRecords(),
    closedDays: [],
  };
}

export function incrementRevision({ counters }: ShopState): number {
  counters.revision += 1;
  return counters.revision;
}

/** Makes every device download the `ShopProfile` at its next pull. */
export function markProfileChanged(state: ShopState): void {
  state.profileRevision = incrementRevision(state);
}

export function listCurrentMembers({ members, removedMemberIds }: ShopState): Member[] {
  return [...members.values()].filter(({ id }) => !removedMemberIds.has(id));
}

export function listEntities<Entity>(table: Map<string, { entity: Entity }>): Entity[] {
  return [...table.values()].map(({ entity }) => entity);
}

/** Throws `not_found` if `row` is undefined. */
export function requireRow<Row>(row: Row | undefined, description: string): Row {
  if (row === undefined) throw new ApiError('not_found', `The shop has no ${description}`);
  return row;
}
