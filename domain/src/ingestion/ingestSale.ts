import { computeSaleHash, getSaleContent, LEDGER_FORMAT_VERSION, toCanonicalJson } from '../ledger/hashing';
import { exceedsCashierDiscount } from '../pricing/linePricing';
import { isOverRefund } from '../refund/refundable';
import { isInRanges } from '../register/numberRanges';
import type { Register } from '../register/register';
import {
  buildReceiptContext,
  isRefund,
  type AnomalyCode,
  type LedgerSale,
  type PushedSale,
} from '../sale/sale';
import { validateSale } from '../sale/validateSale';
import type { Member } from '../shop/member';
import { clampTimestamp, getBusinessDay } from '../time/businessDay';
import { applySaleToCustomer, getCustomerBalance } from './ingestBalances';
import { moveStock } from './ingestMoves';
import {
  allocateRevision,
  saveItem,
  saveRegister,
  type IngestOutcome,
  type PushContext,
  type PushState,
} from './pushState';

function isReplay(stored: LedgerSale, sale: PushedSale): boolean {
  const isSameDevice = sale.deviceId === undefined || sale.deviceId === stored.deviceId;
  return isSameDevice && toCanonicalJson(getSaleContent(stored)) === toCanonicalJson(getSaleContent(sale));
}

function hasForeignReference({ foreignIds }: PushState, sale: PushedSale): boolean {
  const ids = [sale.customerId, sale.originalSaleId, ...sale.lines.map((line) => line.itemId)];
  return ids.some((id) => id !== null && foreignIds.has(id));
}

/** A refund whose original the server does not have, because it was rejected, is an over-refund too. */
function exceedsOriginal({ sales }: PushState, sale: PushedSale): boolean {
  if (sale.originalSaleId === null) return false;
  const original = sales.get(sale.originalSaleId);
  if (original === undefined) return true;
  const refunds = [...sales.values()].filter(({ originalSaleId }) => originalSaleId === original.id);
  return isOverRefund(sale, { original, refunds });
}

function findAnomalies(
  { state, pusher }: PushContext,
  sale: PushedSale,
  seller: Member,
  register: Register,
): AnomalyCode[] {
  const anomalies: AnomalyCode[] = [];
  const isOwnerSale = seller.role === 'owner' && pusher.role === 'owner';
  if (!isOwnerSale && !isRefund(sale) && sale.lines.some(exceedsCashierDiscount))
    anomalies.push('excess_discount');
  if (exceedsOriginal(state, sale)) anomalies.push('over_refund');
  if (sale.pointsRedeemed > Math.max(0, getCustomerBalance(state, sale.customerId).points))
    anomalies.push('points_overdrawn');
  if (sale.number <= register.voidedThroughNumber) anomalies.push('voided_number');
  return anomalies;
}

function buildLedgerSale(
  context: PushContext,
  sale: PushedSale,
  seller: Member,
  register: Register,
): LedgerSale {
  const { shop, counters } = context.state;
  const soldAt = clampTimestamp(sale.createdAt, register.lastEmptyOutboxAt, context.now);
  // V8 is slow to add fields to an object literal that starts with a spread.
  const unhashedSale = {
    shopId: shop.id,
    ...sale,
    deviceId: register.deviceId,
    receiptContext: sale.receiptContext ?? buildReceiptContext(shop, register.name, seller.name),
    ledgerSequence: counters.lastLedgerSequence + 1,
    businessDay: getBusinessDay(soldAt, shop.timeZone),
    receivedAt: context.now,
    pushedByMemberId: context.pusher.id,
    anomalies: findAnomalies(context, sale, seller, register),
    formatVersion: LEDGER_FORMAT_VERSION,
    revision: allocateRevision(context),
  };
  return { hash: computeSaleHash(counters.lastSaleHash, unhashedSale, context.sha256), ...unhashedSale };
}

/** An item that was deleted while an offline register sold it comes back, archived. */
function markItemSold(context: PushContext, itemId: string): void {
  const stored = context.state.items.get(itemId);
  if (stored === undefined || stored.entity.hasSales) return;
  const { archived, deleted } = stored.entity;
  if (deleted) context.state.counters.itemCount += 1;
  saveItem(context, {
    ...stored,
    entity: { ...stored.entity, hasSales: true, archived: archived || deleted, deleted: false },
  });
}

export function markNumberUsed(context: PushContext, register: Register, number: number): void {
  saveRegister(context, { ...register, highestUsedNumber: Math.max(register.highestUsedNumber, number) });
}

function appendToLedger(context: PushContext, sale: LedgerSale): void {
  const { state, changes } = context;
  state.counters.lastLedgerSequence = sale.ledgerSequence;
  state.counters.lastSaleHash = sale.hash;
  state.sales.set(sale.id, sale);
  state.takenNumbers.add(sale.number);
  changes.sales.push(sale);
  for (const move of sale.stockMoves) moveStock(context, move);
  for (const line of sale.lines) markItemSold(context, line.itemId);
  applySaleToCustomer(context, sale);
}

export function ingestSale(context: PushContext, sale: PushedSale): IngestOutcome {
  const { state } = context;
  const stored = state.sales.get(sale.id);
  if (stored !== undefined)
    return isReplay(stored, sale) ? { revision: stored.revision } : { code: 'id_conflict' };

  const errorCode = validateSale(sale);
  if (errorCode !== null) return { code: errorCode };
  const seller = state.members.get(sale.memberId);
  if (seller === undefined || hasForeignReference(state, sale)) return { code: 'unknown_reference' };
  const register = state.registers.get(sale.deviceId ?? context.deviceId);
  if (register === undefined || !isInRanges(register.numberRanges, sale.number))
    return { code: 'number_not_reserved' };
  if (state.takenNumbers.has(sale.number)) return { code: 'number_taken' };

  const ledgerSale = buildLedgerSale(context, sale, seller, register);
  appendToLedger(context, ledgerSale);
  markNumberUsed(context, register, sale.number);
  return { revision: ledgerSale.revision };
}
