import type { Segment } from '@muselet/domain';
import { sql, type RawBuilder } from 'kysely';

function buildSegmentCondition(shopId: string, segment: Segment): RawBuilder<boolean> {
  switch (segment.kind) {
    case 'all':
      return sql`true`;
    case 'spent':
      return sql`total_spent_cents > ${segment.thresholdCents}`;
    case 'category':
      // By the item's current category, so that a renamed one keeps its buyers. Refunded units do not count.
      return sql`id in (
        select customer_id from sales join sale_lines using (shop_id, ledger_sequence)
        where shop_id = ${shopId} and customer_id is not null
          and item_id in (select id from items where shop_id = ${shopId} and category = ${segment.category})
        group by customer_id having sum(qty) > 0
      )`;
  }
}

/** Selects the `id` of each consenting customer with an email in `segment`. Customers who share an address count once. */
export function selectRecipients(shopId: string, segment: Segment): RawBuilder<{ id: string }> {
  return sql`
    select distinct on (email) id from customers
    where shop_id = ${shopId} and marketing_consent and email is not null and ${buildSegmentCondition(shopId, segment)}
  `;
}
