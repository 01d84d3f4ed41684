import type { CashMove } from '../cash/cashDrawer';
import { addToGroup } from '../common/collections';
import { toCanonicalJson } from '../ledger/hashing';
import { applyStockMove } from '../stock/stockLevel';
import type { SaleStockMove, StockMove } from '../stock/stockMove';
import { allocateRevision, saveItem, type IngestOutcome, type PushContext } from './pushState';

/** The item may be unknown: its own record can wait on a device for an owner while a cashier sells it. */
export function moveStock(context: PushContext, move: StockMove | SaleStockMove): void {
  const { items, earlyStock } = context.state;
  const stored = items.get(move.itemId);
  if (stored !== undefined) {
    saveItem(context, { ...stored, entity: { ...stored.entity, ...applyStockMove(stored.entity, move) } });
    return;
  }
  addToGroup(earlyStock, move.itemId, move);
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
  moveStock(context, move);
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
