import {
  buildSearchKey,
  createItem,
  filterByBarcode,
  getStockDeltas,
  sumBy,
  type Item,
  type Searchable,
  type Shop,
} from '@muselet/domain';
import type { JsonStorage } from '../services/storage/jsonStorage';
import type { Outbox, OutboxRecord } from '../services/sync/outbox';
import { createEntityCollection, type EntityCollection } from './entityCollection';

const LISTED_FIELDS = [
  'id',
  'name',
  'producer',
  'vintage',
  'barcode',
  'category',
  'type',
  'wineColor',
  'archived',
  'hasOpenPrice',
] as const;

/** The search key is cached with the item, so that start-up does not compute it for the whole catalogue. */
export type CatalogueItem = Item & Searchable;
export type ItemListing = Pick<CatalogueItem, (typeof LISTED_FIELDS)[number] | 'searchKey'>;
export type Catalogue = EntityCollection<CatalogueItem, ItemListing>;

function addSearchKey(item: Item): CatalogueItem {
  return { ...item, searchKey: buildSearchKey(item) };
}

function applyRecord(
  item: CatalogueItem | undefined,
  record: OutboxRecord,
  shop: Shop,
): CatalogueItem | undefined {
  if (record.type === 'item') {
    const editedItem = item === undefined ? createItem(record.data, shop) : { ...item, ...record.data };
    return editedItem === null ? undefined : addSearchKey(editedItem);
  }
  if (item === undefined) return undefined;
  const delta = sumBy(getStockDeltas(record), (move) => (move.itemId === item.id ? move.delta : 0));
  return { ...item, stockQty: item.stockQty + delta };
}

export function createCatalogue(storage: JsonStorage, outbox: Outbox, shop: Shop): Catalogue {
  return createEntityCollection<CatalogueItem, (typeof LISTED_FIELDS)[number]>(storage, outbox, {
    listedFields: LISTED_FIELDS,
    getSortKey: (item) => item.searchKey.words,
    readPull: (response) => response.items.map(addSearchKey),
    getAffectedIds: (record) =>
      record.type === 'item'
        ? [record.data.id]
        : [...new Set(getStockDeltas(record).map(({ itemId }) => itemId))],
    applyRecord: (item, record) => applyRecord(item, record, shop),
  });
}

/** Returns the items on sale that have `barcode`. Several vintages can share one. */
export function findItemsByBarcode(catalogue: Catalogue, barcode: string): CatalogueItem[] {
  const { listings, byId } = catalogue.store.getState();
  return filterByBarcode(listings, barcode).flatMap(({ id, archived }) =>
    archived ? [] : (byId.get(id) ?? []),
  );
}
