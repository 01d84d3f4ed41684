import { createItem, type ItemEdit } from '../catalogue/item';
import {
  createBlankCustomer,
  finishCustomerEdit,
  type Customer,
  type CustomerEdit,
} from '../customer/customer';
import { MAX_CUSTOMERS, MAX_ITEMS } from '../limits';
import { applyStockMove } from '../stock/stockLevel';
import { createVersioned, isReplayedEdit, mergeEdit, type Versioned } from './lastWriteWins';
import { saveCustomer, saveItem, type IngestOutcome, type PushContext } from './pushState';

export function ingestItemEdit(context: PushContext, edit: ItemEdit): IngestOutcome {
  const { state } = context;
  const stored = state.items.get(edit.id);
  if (stored !== undefined) {
    if (isReplayedEdit(stored, edit, context.sha256)) return { revision: stored.entity.revision };
    return saveItem(context, mergeEdit(stored, edit, context));
  }

  const item = createItem(edit, state.shop);
  if (item === null) return { code: 'unknown_reference' };
  if (state.counters.itemCount >= MAX_ITEMS) return { code: 'limit_exceeded' };
  state.counters.itemCount += 1;

  const { entity, history } = mergeEdit(createVersioned(item), edit, context);
  const earlyMoves = state.earlyStock.get(edit.id) ?? [];
  const stock = earlyMoves.reduce(applyStockMove, entity);
  const hasSales = earlyMoves.some((move) => move.reason === 'sale');
  return saveItem(context, { entity: { ...entity, ...stock, hasSales }, history });
}

/** A deletion and a withdrawal of consent apply whatever their `updatedAt`. A price list that is gone is none. */
function applyCustomerEdit(
  context: PushContext,
  stored: Versioned<Customer>,
  edit: CustomerEdit,
): IngestOutcome {
  const { entity, history } = mergeEdit(stored, edit, context);
  const customer = finishCustomerEdit(stored.entity, {
    ...entity,
    deleted: edit.deleted === true,
    marketingConsent: edit.marketingConsent !== false && entity.marketingConsent,
    priceListId:
      entity.priceListId !== null && context.state.priceListIds.has(entity.priceListId)
        ? entity.priceListId
        : null,
  });
  if (!customer.deleted) return saveCustomer(context, { entity: customer, history });
  context.state.counters.customerCount -= 1;
  return saveCustomer(context, createVersioned(customer));
}

export function ingestCustomerEdit(context: PushContext, edit: CustomerEdit): IngestOutcome {
  const { state } = context;
  const stored = state.customers.get(edit.id);
  if (stored !== undefined) {
    if (stored.entity.deleted || isReplayedEdit(stored, edit, context.sha256))
      return { revision: stored.entity.revision };
    if (context.pusher.role !== 'owner') return { code: 'forbidden' };
    return applyCustomerEdit(context, stored, edit);
  }

  const customer = createBlankCustomer(edit, state.shop.id);
  if (customer === null) return { code: 'unknown_reference' };
  if (state.counters.customerCount >= MAX_CUSTOMERS) return { code: 'limit_exceeded' };
  state.counters.customerCount += 1;
  const created = createVersioned({ ...customer, ...state.earlyBalances.get(edit.id) });
  return applyCustomerEdit(context, created, edit);
}
