import { createItem, type Item, type ItemFields } from '../catalogue/item';
import { omitUndefined, pickChangedFields } from '../common/collections';
import { foldText } from '../common/text';
import { MAX_UNIT_PRICE_CENTS } from '../limits';
import type { SyncRecord } from '../sync/records';
import { parseIntegerCell } from './cellNumbers';
import { forEachInTurns } from './forEachInTurns';
import { findExportedStockColumn } from './headers';
import type { ImportContext, ImportField, RowPlan } from './importTypes';
import { createItemMatcher } from './itemMatcher';
import { inferItemKind, readItemRow, resolveRowPrices } from './itemRows';
import type { RowReader } from './rowReader';

interface ItemFile {
  headers: readonly string[];
  mapping: readonly (ImportField | null)[];
  wasImportedBefore: boolean;
}

/** Returns the function that gives a category its known spelling, so that "ROSE" does not become a second "Rosé". */
function createCategoryResolver(items: readonly Item[]): (category: string) => string {
  const existingCategories = new Set(items.map((item) => item.category));
  const spellings = new Map([...existingCategories].map((category) => [foldText(category), category]));
  return (category) => {
    if (existingCategories.has(category)) return category;
    const spelling = spellings.get(foldText(category)) ?? category;
    spellings.set(foldText(category), spelling);
    return spelling;
  };
}

/** Returns the function that plans each row of one file, in order. */
export async function createItemRowPlanner(
  context: ImportContext,
  { headers, mapping, wasImportedBefore }: ItemFile,
): Promise<(reader: RowReader) => RowPlan> {
  const { shop, now, memberId, createId } = context;
  const matcher = createItemMatcher(mapping);
  await forEachInTurns(context, context.items, (item) => matcher.saveItem(item));
  const resolveCategory = createCategoryResolver(context.items);
  const plannedIds = new Set<string>();
  const exportedStockColumn = findExportedStockColumn(headers);

  /** A quantity that was imported before, or exported and not edited, would undo the stock moves made since. */
  function isNewCount({ row }: RowReader, stockQty: number | undefined): boolean {
    const exported = parseIntegerCell(row.cells[exportedStockColumn] ?? '');
    return !wasImportedBefore && !('value' in exported && exported.value === stockQty);
  }

  function planStockCount(item: Item, stockQty: number | undefined): SyncRecord[] {
    if (stockQty === undefined || stockQty === item.stockQty || item.hasOpenPrice) return [];
    const move = { id: createId(), itemId: item.id, delta: stockQty - item.stockQty, at: now, memberId };
    return [
      { type: 'stockMove', data: { ...move, reason: 'count', adjustmentReason: null, costCents: null } },
    ];
  }

  function planUpdate(item: Item, fields: Partial<ItemFields>, stockQty: number | undefined): RowPlan {
    plannedIds.add(item.id);
    // A colour column also describes beers and rums, but only a wine stores it.
    const wineColor = (fields.type ?? item.type) === 'wine' ? fields.wineColor : undefined;
    const changes = pickChangedFields<Partial<ItemFields>>(omitUndefined({ ...fields, wineColor }), item);
    matcher.saveItem({ ...item, ...changes });
    const edits: SyncRecord[] =
      Object.keys(changes).length === 0
        ? []
        : [{ type: 'item', data: { ...changes, id: item.id, updatedAt: now } }];
    return { isNew: false, records: [...edits, ...planStockCount({ ...item, ...changes }, stockQty)] };
  }

  function planCreation(
    reader: RowReader,
    fields: Partial<ItemFields>,
    stockQty: number | undefined,
  ): RowPlan {
    const kind = inferItemKind(reader, fields, fields.vatRate ?? shop.defaultVatRate);
    const edit = {
      ...(fields.hasOpenPrice && { basePriceCents: 0 }),
      ...fields,
      ...kind,
      id: createId(),
      updatedAt: now,
    };
    const item = createItem(edit, shop);
    if (item === null) {
      const priceField =
        reader.hasColumn('priceExcludingVat') && !reader.hasColumn('price') ? 'priceExcludingVat' : 'price';
      return reader.refuseField(fields.name === undefined ? 'name' : priceField, 'required');
    }
    plannedIds.add(item.id);
    matcher.saveItem(item);
    return { isNew: true, records: [{ type: 'item', data: edit }, ...planStockCount(item, stockQty)] };
  }

  /** Makes a row that repeats only a refused row a duplicate too. Otherwise the next import would swap the two. */
  function indexDuplicateRow(item: Item): void {
    const id = createId();
    plannedIds.add(id);
    matcher.saveItem({ ...item, id });
  }

  return (reader) => {
    const row = readItemRow(reader);
    if (reader.refusal !== null) return reader.refusal;

    const matches = matcher.findMatches(reader, row.fields);
    const [item] = matches;
    const keyField = row.fields.barcode ? 'barcode' : 'name';
    const plannedItem = matches.find(({ id }) => plannedIds.has(id));
    if (plannedItem !== undefined) {
      indexDuplicateRow({ ...plannedItem, ...row.fields });
      return reader.refuseField(keyField, 'duplicate_row');
    }
    if (matches.length > 1) return reader.refuseField(keyField, 'several_matches');

    const fields = {
      ...row.fields,
      ...(row.fields.category !== undefined && { category: resolveCategory(row.fields.category) }),
      ...resolveRowPrices(row, row.fields.vatRate ?? item?.vatRate ?? shop.defaultVatRate),
    };
    if ((fields.basePriceCents ?? 0) > MAX_UNIT_PRICE_CENTS)
      return reader.refuseField('priceExcludingVat', 'invalid_price');
    return item === undefined
      ? planCreation(reader, fields, row.stockQty)
      : planUpdate(item, fields, isNewCount(reader, row.stockQty) ? row.stockQty : undefined);
  };
}
