import {
  applyStockMove,
  buildSearchKey,
  createItem,
  filterByBarcode,
  listRecordStockMoves,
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
  'imageUrl',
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
  return listRecordStockMoves(record)
    .filter(({ itemId }) => itemId === item.id)
    .reduce((current, move) => ({ ...current, ...applyStockMove(current, move) }), {
      ...item,
      hasSales: item.hasSales || record.type === 'sale',
    });
}

function getAffectedIds(record: OutboxRecord): string[] {
  if (record.type === 'sale') return [...new Set(record.data.lines.map(({ itemId }) => itemId))];
  if (record.type === 'stockMove') return [record.data.itemId];
  return record.type === 'item' ? [record.data.id] : [];
}

export function createCatalogue(storage: JsonStorage, outbox: Outbox, shop: Shop): Catalogue {
  return createEntityCollection<CatalogueItem, (typeof LISTED_FIELDS)[number]>(storage, outbox, {
    listedFields: LISTED_FIELDS,
    getSortKey: (item) => item.searchKey.words,
    readPull: (response) => response.items.map(addSearchKey),
    getAffectedIds,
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

/** Returns null if no item has `barcode`, or if several do. */
export function findOnlyItemByBarcode(catalogue: Catalogue, barcode: string): CatalogueItem | null {
  const [item = null, ...otherItems] = findItemsByBarcode(catalogue, barcode);
  return otherItems.length === 0 ? item : null;
}
