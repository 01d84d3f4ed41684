import { normalizeBarcode } from '../catalogue/barcode';
import type { Item, ItemFields } from '../catalogue/item';
import { toSearchWords } from '../catalogue/search';
import { addToGroup, indexById } from '../common/collections';
import { joinParts } from '../common/text';
import type { ImportField } from './importTypes';
import { RowReader } from './rowReader';

const IDENTITY_COLUMNS = { producer: 'producer', vintage: 'vintage', volumeMl: 'volume' } as const;

export interface ItemMatcher {
  /** Returns the items that a row may stand for: by id, else by barcode and vintage, else by name and description. */
  findMatches(reader: RowReader, fields: Partial<ItemFields>): Item[];
  addItem(item: Item): void;
}

function toKey(value: string | number | null | undefined): string {
  return toSearchWords(String(value ?? '')).join(' ');
}

function hasDifferentYears(...names: [string, string]): boolean {
  const [firstYear, secondYear] = names.map((name) => /\b(19|20)\d\d\b/.exec(name)?.[0]);
  return firstYear !== undefined && secondYear !== undefined && firstYear !== secondYear;
}

export function createItemMatcher(
  items: readonly Item[],
  mappedFields: readonly (ImportField | null)[],
): ItemMatcher {
  // Only the columns that the file has take part, so a list of names and prices still finds its items.
  const identityFields = (['producer', 'vintage', 'volumeMl'] as const).filter((field) =>
    mappedFields.includes(IDENTITY_COLUMNS[field]),
  );
  const getIdentityKey = (fields: Partial<ItemFields>): string =>
    [fields.name, ...identityFields.map((field) => fields[field])].map(toKey).join('|');
  const getBarcodeKey = (barcode: string, vintage: number | null | undefined): string =>
    joinParts([normalizeBarcode(barcode), identityFields.includes('vintage') && vintage]);

  const itemsById = indexById(items);
  const itemsByIdentity = new Map<string, Item[]>();
  const itemsByBarcode = new Map<string, Item[]>();
  const itemsWithoutBarcode = new Map<string, Item[]>();

  function addItem(item: Item): void {
    const identityKey = getIdentityKey(item);
    addToGroup(itemsByIdentity, identityKey, item);
    if (item.barcode === null) addToGroup(itemsWithoutBarcode, identityKey, item);
    else addToGroup(itemsByBarcode, getBarcodeKey(item.barcode, item.vintage), item);
  }
  items.forEach(addItem);

  return {
    addItem,
    findMatches(reader, fields) {
      const itemWithId = itemsById.get(reader.getText('id'));
      if (itemWithId !== undefined) return [itemWithId];
      const identityKey = getIdentityKey(fields);
      if (!fields.barcode) return itemsByIdentity.get(identityKey) ?? [];

      const sameBarcode = itemsByBarcode.get(getBarcodeKey(fields.barcode, fields.vintage));
      if (sameBarcode === undefined) return itemsWithoutBarcode.get(identityKey) ?? [];
      const sameIdentity = sameBarcode.filter((item) => getIdentityKey(item) === identityKey);
      if (sameIdentity.length > 0) return sameIdentity;
      // Vintages can share a barcode and differ only by the year in their names.
      return sameBarcode.filter((item) => !hasDifferentYears(item.name, fields.name ?? ''));
    },
  };
}
