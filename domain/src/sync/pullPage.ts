import type { Item } from '../catalogue/item';
import type { Customer } from '../customer/customer';
import type { PriceList } from '../pricing/priceList';

export const PULL_PAGE_SIZE = 500;

interface ChangedRows {
  items: Item[];
  customers: Customer[];
  priceLists: PriceList[];
}

export interface PullPage extends ChangedRows {
  revision: number;
  hasMore: boolean;
}

/**
 * Keeps the `PULL_PAGE_SIZE` oldest changes. No two rows of a shop share a revision, so a page can end at any row.
 * Each list must hold its oldest changes: all of them, or more than `PULL_PAGE_SIZE`.
 */
export function buildPullPage({ items, customers, priceLists }: ChangedRows, shopRevision: number): PullPage {
  const revisions = [...items, ...customers, ...priceLists]
    .map((row) => row.revision)
    .sort((left, right) => left - right);
  const nextPageRevision = revisions[PULL_PAGE_SIZE] ?? shopRevision + 1;
  const isInPage = (row: { revision: number }): boolean => row.revision < nextPageRevision;
  return {
    revision: nextPageRevision - 1,
    hasMore: revisions.length > PULL_PAGE_SIZE,
    items: items.filter(isInPage),
    customers: customers.filter(isInPage),
    priceLists: priceLists.filter(isInPage),
  };
}
