import { customerSchema, type Customer } from '@muselet/domain';
import type { Database } from '../db/database';

export function listCustomers(db: Database, shopId: string): Promise<Customer[]> {
  return db
    .selectFrom('customers')
    .select(customerSchema.keyof().options)
    .where('shopId', '=', shopId)
    .where('deleted', '=', false)
    .orderBy('name')
    .execute();
}
