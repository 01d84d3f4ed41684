import type { CashMove } from '../cash/cashDrawer';
import type { Item } from '../catalogue/item';
import type { Photo } from '../catalogue/photo';
import type { Customer, CustomerBalance } from '../customer/customer';
import type { Sha256 } from '../ledger/hashing';
import type { PointsAdjustment } from '../loyalty/loyalty';
import type { ReceiptEmail } from '../receipt/receiptEmail';
import type { Register } from '../register/register';
import type { LedgerSale } from '../sale/sale';
import type { Member } from '../shop/member';
import type { Shop } from '../shop/shop';
import type { StockChange } from '../stock/stockLevel';
import type { StockMove } from '../stock/stockMove';
import type { RejectionCode } from '../sync/records';
import type { RejectedRecord } from '../sync/rejectedRecord';
import type { Versioned } from './lastWriteWins';

/** The per-shop counters. They change only under the shop's row lock. */
export interface ShopCounters {
  revision: number;
  lastLedgerSequence: number;
  lastSaleHash: string;
  itemCount: number;
  customerCount: number;
}

export type StoredStockMove = StockMove & { revision: number };
export type StoredPointsAdjustment = PointsAdjustment & { revision: number };

/**
 * The stored data that a push reads. Ingestion updates it in place, so each record sees the earlier ones.
 * The maps need only hold the entries that `collectPushReferences` names.
 */
export interface PushState {
  shop: Shop;
  counters: ShopCounters;
  /** Current and removed members. */
  members: Map<string, Member>;
  registers: Map<string, Register>;
  items: Map<string, Versioned<Item>>;
  customers: Map<string, Versioned<Customer>>;
  sales: Map<string, LedgerSale>;
  stockMoves: Map<string, StoredStockMove>;
  cashMoves: Map<string, CashMove>;
  pointsAdjustments: Map<string, StoredPointsAdjustment>;
  /** The lists that are not deleted. */
  priceListIds: Set<string>;
  receiptEmailIds: Set<string>;
  takenNumbers: Set<number>;
  /** The ids that belong to another shop. */
  foreignIds: Pick<ReadonlySet<string>, 'has'>;
  /** By item id, the moves that arrived before the item itself, in arrival order. */
  earlyStock: Map<string, StockChange[]>;
  /** By customer id, the balance of the sales that arrived before the customer. */
  earlyBalances: Map<string, CustomerBalance>;
}

/** What a push must store: new rows, and the latest version of each changed one. */
export interface PushChanges {
  sales: LedgerSale[];
  stockMoves: StoredStockMove[];
  cashMoves: CashMove[];
  pointsAdjustments: StoredPointsAdjustment[];
  /** A photo whose id is already stored is ignored. */
  photos: Photo[];
  receiptEmails: ReceiptEmail[];
  rejectedRecords: RejectedRecord[];
  items: Map<string, Versioned<Item>>;
  customers: Map<string, Versioned<Customer>>;
  registers: Map<string, Register>;
}

export interface PushContext {
  state: PushState;
  changes: PushChanges;
  /** The member whose token authorizes the push. */
  pusher: Pick<Member, 'id' | 'role'>;
  deviceId: string;
  now: string;
  sha256: Sha256;
}

/** The revision at which an accepted record took effect, or the reason for its rejection. */
export type IngestOutcome = { revision: number } | { code: RejectionCode };

export function allocateRevision({ state }: PushContext): number {
  state.counters.revision += 1;
  return state.counters.revision;
}

export function saveItem(context: PushContext, { entity, history }: Versioned<Item>): IngestOutcome {
  const revision = allocateRevision(context);
  const item = { entity: { ...entity, revision }, history };
  context.state.items.set(entity.id, item);
  context.changes.items.set(entity.id, item);
  return { revision };
}

export function saveCustomer(context: PushContext, { entity, history }: Versioned<Customer>): IngestOutcome {
  const revision = allocateRevision(context);
  const customer = { entity: { ...entity, revision }, history };
  context.state.customers.set(entity.id, customer);
  context.changes.customers.set(entity.id, customer);
  return { revision };
}

export function saveRegister(context: PushContext, register: Register): void {
  context.state.registers.set(register.deviceId, register);
  context.changes.registers.set(register.deviceId, register);
}
