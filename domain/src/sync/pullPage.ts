import type { Item } from '../catalogue/item';
import type { Customer } from '../customer/customer';

export const PULL_PAGE_SIZE = 1000;

export interface PullPage {
  revision: number;
  hasMore: boolean;
  items: Item[];
  customers: Customer[];
}

/**
 * Keeps the `PULL_PAGE_SIZE` oldest changes. No two rows of a shop share a revision, so a page can end at any row.
 * Each list must hold its oldest changes: all of them, or more than `PULL_PAGE_SIZE`.
 */
export function buildPullPage(items: Item[], customers: Customer[], shopRevision: number): PullPage {
  const revisions = [...items, ...customers].map((row) => row.revision).sort((left, right) => left - right);
  const nextPageRevision = revisions[PULL_PAGE_SIZE];
  if (nextPageRevision === undefined) return { revision: shopRevision, hasMore: false, items, customers };
  return {
    revision: nextPageRevision - 1,
    hasMore: true,
    items: items.filter((item) => item.revision < nextPageRevision),
    customers: customers.filter((customer) => customer.revision < nextPageRevision),
  };
}
