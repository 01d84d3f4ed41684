import { createItem, type ItemEdit } from '../catalogue/item';
import { anonymizeCustomer, createCustomer, type Customer, type CustomerEdit } from '../customer/customer';
import { MAX_CUSTOMERS, MAX_ITEMS } from '../limits';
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
  const stockQty = state.earlyStockQty.get(edit.id) ?? 0;
  return saveItem(context, mergeEdit(createVersioned({ ...item, stockQty }), edit, context));
}

/** A deletion and a withdrawal of consent apply whatever their `updatedAt`. */
function mergeCustomerEdit(
  stored: Versioned<Customer>,
  edit: CustomerEdit,
  context: PushContext,
): Versioned<Customer> {
  const { entity, history } = mergeEdit(stored, edit, context);
  if (edit.deleted === true) return createVersioned(anonymizeCustomer(entity));
  return {
    entity: edit.marketingConsent === false ? { ...entity, marketingConsent: false } : entity,
    history,
  };
}

export function ingestCustomerEdit(context: PushContext, edit: CustomerEdit): IngestOutcome {
  const { state } = context;
  const stored = state.customers.get(edit.id);
  if (stored !== undefined) {
    if (stored.entity.deleted || isReplayedEdit(stored, edit, context.sha256))
      return { revision: stored.entity.revision };
    if (context.pusher.role !== 'owner') return { code: 'forbidden' };
    return saveCustomer(context, mergeCustomerEdit(stored, edit, context));
  }

  const customer = createCustomer(edit, state.shop.id);
  if (customer === null) return { code: 'unknown_reference' };
  if (state.counters.customerCount >= MAX_CUSTOMERS) return { code: 'limit_exceeded' };
  state.counters.customerCount += 1;
  const created = createVersioned({ ...customer, ...state.earlyBalances.get(edit.id) });
  return saveCustomer(context, mergeCustomerEdit(created, edit, context));
}
