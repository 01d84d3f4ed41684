import type { CustomerBalance } from '../customer/customer';
import { addSaleToBalance, pointsAdjustmentSchema, type PointsAdjustment } from '../loyalty/loyalty';
import type { LedgerSale } from '../sale/sale';
import {
  allocateRevision,
  saveCustomer,
  type IngestOutcome,
  type PushContext,
  type PushState,
} from './pushState';

const EMPTY_BALANCE: CustomerBalance = { points: 0, totalSpentCents: 0 };

export function getCustomerBalance(state: PushState, customerId: string | null): CustomerBalance {
  if (customerId === null) return EMPTY_BALANCE;
  return state.customers.get(customerId)?.entity ?? state.earlyBalances.get(customerId) ?? EMPTY_BALANCE;
}

export function applySaleToCustomer(context: PushContext, sale: LedgerSale): void {
  if (sale.customerId === null) return;
  const balance = addSaleToBalance(getCustomerBalance(context.state, sale.customerId), sale);
  const stored = context.state.customers.get(sale.customerId);
  if (stored === undefined) context.state.earlyBalances.set(sale.customerId, balance);
  else saveCustomer(context, { ...stored, entity: { ...stored.entity, ...balance } });
}

export function ingestPointsAdjustment(context: PushContext, adjustment: PointsAdjustment): IngestOutcome {
  const { state, changes } = context;
  const stored = state.customers.get(adjustment.customerId);
  const replayed = state.pointsAdjustments.get(adjustment.id);
  if (replayed !== undefined) {
    // Deleting the customer erases the stored `reason`.
    const isSame = pointsAdjustmentSchema
      .keyof()
      .options.every(
        (field) => replayed[field] === adjustment[field] || (field === 'reason' && stored?.entity.deleted),
      );
    return isSame ? { revision: replayed.revision } : { code: 'id_conflict' };
  }
  if (stored === undefined || !state.members.has(adjustment.memberId)) return { code: 'unknown_reference' };
  if (stored.entity.deleted) return { revision: stored.entity.revision };

  const newAdjustment = { ...adjustment, revision: allocateRevision(context) };
  state.pointsAdjustments.set(adjustment.id, newAdjustment);
  changes.pointsAdjustments.push(newAdjustment);
  saveCustomer(context, {
    ...stored,
    entity: { ...stored.entity, points: stored.entity.points + adjustment.delta },
  });
  return { revision: newAdjustment.revision };
}
