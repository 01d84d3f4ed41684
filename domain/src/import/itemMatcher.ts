import { normalizeBarcode } from '../catalogue/barcode';
import type { Item, ItemFields } from '../catalogue/item';
import { toSearchWords } from '../catalogue/search';
import type { ImportField } from './importTypes';
import { KeyIndex } from './keyIndex';
import type { RowReader } from './rowReader';

const IDENTITY_COLUMNS = { producer: 'producer', vintage: 'vintage', volumeMl: 'volume' } as const;

export interface ItemMatcher {
  /** Returns the items that a row may stand for: by id, else by barcode and vintage, else by name and description. */
  findMatches(reader: RowReader, fields: Partial<ItemFields>): Item[];
  saveItem(item: Item): void;
}

function toKey(value: string | number | null | undefined): string {
  return toSearchWords(String(value ?? '')).join(' ');
}

function hasDifferentYears(...names: [string, string]): boolean {
  const [firstYear, secondYear] = names.map((name) => /\b(19|20)\d\d\b/.exec(name)?.[0]);
  return firstYear !== undefined && secondYear !== undefined && firstYear !== secondYear;
}

export function createItemMatcher(mappedFields: readonly (ImportField | null)[]): ItemMatcher {
  // Only the columns that the file has take part, so a list of names and prices still finds its items.
  const identityFields = (['producer', 'vintage', 'volumeMl'] as const).filter((field) =>
    mappedFields.includes(IDENTITY_COLUMNS[field]),
  );
  const getIdentityKey = (fields: Partial<ItemFields>): string =>
    [fields.name, ...identityFields.map((field) => fields[field])].map(toKey).join('|');
  const getBarcodeKey = ({ barcode, vintage }: Partial<ItemFields>): string =>
    `#${normalizeBarcode(barcode ?? '')}|${identityFields.includes('vintage') ? toKey(vintage) : ''}`;
  const index = new KeyIndex<Item>((item) => {
    const identityKey = getIdentityKey(item);
    if (!mappedFields.includes('barcode')) return [identityKey];
    const barcodeKey = getBarcodeKey(item);
    return [identityKey, barcodeKey, identityKey + barcodeKey];
  });

  return {
    saveItem: (item) => index.saveEntry(item),
    findMatches(reader, fields) {
      const itemWithId = index.findById(reader.getText('id'));
      if (itemWithId !== undefined) return [itemWithId];
      const identityKey = getIdentityKey(fields);
      if (!fields.barcode) return index.findByKey(identityKey);
      const exactMatches = index.findByKey(identityKey + getBarcodeKey(fields));
      if (exactMatches.length > 0) return exactMatches;

      // Vintages can share a barcode and differ only by the year in their names.
      const sameBarcode = index
        .findByKey(getBarcodeKey(fields))
        .filter((item) => !hasDifferentYears(item.name, fields.name ?? ''));
      if (sameBarcode.length > 0) return sameBarcode;
      return index.findByKey(identityKey + getBarcodeKey({ ...fields, barcode: null }));
    },
  };
}
