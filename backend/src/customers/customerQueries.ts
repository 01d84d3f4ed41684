import { customerSchema, type Customer } from '@muselet/domain';
import type { Database } from '../db/database';
import { fetchInPages } from '../db/fetchInPages';

export function listCustomers(transaction: Database, shopId: string): Promise<Customer[]> {
  const query = transaction
    .selectFrom('customers')
    .select(customerSchema.keyof().options)
    .where('shopId', '=', shopId)
    .where('deleted', '=', false)
    .orderBy('name');
  return fetchInPages(transaction, query);
}
