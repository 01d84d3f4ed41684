import { sql } from 'kysely';
import type { Database } from '../db/database';
import { matchAny } from '../db/expressions';

/**
 * Erases what other tables hold about `customerIds`: the reasons typed for points adjustments, and the address of
 * any receipt that is still waiting to be sent. Must run before the customers' own rows are anonymized.
 */
export async function eraseCustomerTraces(
  db: Database,
  shopId: string,
  customerIds: readonly string[],
): Promise<void> {
  if (customerIds.length === 0) return;
  await db
    .updateTable('pointsAdjustments')
    .set({ reason: '' })
    .where('customerId', '=', matchAny(customerIds))
    .execute();
  await sql`
    update receipt_emails set email = null
    where shop_id = ${shopId} and email is not null and (
      email in (select email from customers where id = any(${customerIds}))
      or sale_id in (select id from sales where customer_id = any(${customerIds}))
    )
  `.execute(db);
}
