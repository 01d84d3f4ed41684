import { MAX_CUSTOMERS, type CustomerEdit, type CustomerFields } from '@muselet/domain';
import { AppError } from '../services/appError';
import { attachCustomer } from './cartEditing';
import type { ShopRuntime } from './shopRuntime';

export async function editCustomer(
  { outbox, clock }: ShopRuntime,
  id: string,
  changes: Omit<CustomerEdit, 'id' | 'updatedAt'>,
): Promise<void> {
  if (Object.keys(changes).length > 0)
    await outbox.append({ type: 'customer', data: { ...changes, id, updatedAt: clock.getTimestamp() } });
}

export function addCustomer(runtime: ShopRuntime, id: string, fields: CustomerFields): Promise<void> {
  if (runtime.customers.store.getState().byId.size >= MAX_CUSTOMERS)
    return Promise.reject(new AppError('max_customers'));
  return editCustomer(runtime, id, fields);
}

export async function deleteCustomer(runtime: ShopRuntime, id: string): Promise<void> {
  if (runtime.orders.store.getState().cart.customerId === id) attachCustomer(runtime, null);
  await editCustomer(runtime, id, { deleted: true });
}
