import type { CashMove, Sale } from '@muselet/domain';
import type { OutboxEntry } from './outbox';

export function listSales(entries: readonly OutboxEntry[]): Sale[] {
  return entries.flatMap(({ record }) => (record.type === 'sale' ? record.data : []));
}

export function listCashMoves(entries: readonly OutboxEntry[]): CashMove[] {
  return entries.flatMap(({ record }) => (record.type === 'cashMove' ? record.data : []));
}

/** Sales and cash moves: the records that a Z must include. */
export function isLedgerEntry({ record }: OutboxEntry): boolean {
  return record.type === 'sale' || record.type === 'cashMove';
}

export function countPendingLedgerEntries(entries: readonly OutboxEntry[]): number {
  return entries.filter((entry) => entry.syncState === 'local' && isLedgerEntry(entry)).length;
}

export function findLatestSale(entries: readonly OutboxEntry[]): Sale | null {
  for (let index = entries.length - 1; index >= 0; index -= 1) {
    const record = entries[index]?.record;
    if (record?.type === 'sale') return record.data;
  }
  return null;
}
