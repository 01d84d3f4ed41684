import type { CashMove } from '../cash/cashDrawer';
import { toCanonicalJson } from '../ledger/hashing';
import { computeAverageCost } from '../stock/stockLevel';
import type { StockMove } from '../stock/stockMove';
import { allocateRevision, saveItem, type IngestOutcome, type PushContext } from './pushState';

/**
 * Adds `delta` to an item's stock, and averages in `receivedCostCents` unless it is null. The item may be unknown:
 * its own record can wait on a device for an owner while a cashier sells it.
 */
export function applyStockDelta(
  context: PushContext,
  { itemId, delta }: Pick<StockMove, 'itemId' | 'delta'>,
  receivedCostCents: number | null,
): void {
  const { items, earlyStockQty } = context.state;
  const stored = items.get(itemId);
  if (stored === undefined) {
    earlyStockQty.set(itemId, (earlyStockQty.get(itemId) ?? 0) + delta);
    return;
  }
  const item = stored.entity;
  const costCents =
    receivedCostCents === null ? item.costCents : computeAverageCost(item, delta, receivedCostCents);
  saveItem(context, { ...stored, entity: { ...item, costCents, stockQty: item.stockQty + delta } });
}

export function ingestStockMove(context: PushContext, move: StockMove): IngestOutcome {
  const { state, changes } = context;
  const stored = state.stockMoves.get(move.id);
  if (stored !== undefined) {
    const { revision, ...storedMove } = stored;
    return toCanonicalJson(storedMove) === toCanonicalJson(move) ? { revision } : { code: 'id_conflict' };
  }
  if (!state.members.has(move.memberId) || state.foreignIds.has(move.itemId))
    return { code: 'unknown_reference' };

  const newMove = { ...move, revision: allocateRevision(context) };
  state.stockMoves.set(move.id, newMove);
  changes.stockMoves.push(newMove);
  applyStockDelta(context, move, move.reason === 'receipt' ? move.costCents : null);
  return { revision: newMove.revision };
}

export function ingestCashMove(context: PushContext, move: CashMove): IngestOutcome {
  const { state, changes } = context;
  const { revision } = state.counters;
  const stored = state.cashMoves.get(move.id);
  if (stored !== undefined) {
    return toCanonicalJson(stored) === toCanonicalJson(move) ? { revision } : { code: 'id_conflict' };
  }
  if (!state.members.has(move.memberId)) return { code: 'unknown_reference' };

  state.cashMoves.set(move.id, move);
  changes.cashMoves.push(move);
  return { revision: allocateRevision(context) };
}
