import { createItem, type Item, type ItemFields } from '../catalogue/item';
import { pickChangedFields } from '../common/collections';
import { MAX_UNIT_PRICE_CENTS } from '../limits';
import type { SyncRecord } from '../sync/records';
import type { ImportField } from './importTypes';
import { createItemMatcher } from './itemMatcher';
import { inferItemKind, readItemRow, resolveRowPrices } from './itemRows';
import { RowReader, type ImportContext, type RowPlan } from './rowReader';

/** Returns the function that plans each row of one file, in order. */
export function createItemRowPlanner(
  context: ImportContext,
  mapping: readonly (ImportField | null)[],
  wasImportedBefore: boolean,
): (reader: RowReader) => RowPlan {
  const { shop, now, memberId, createId } = context;
  const matcher = createItemMatcher(context.items, mapping);
  const plannedIds = new Set<string>();

  function planStockCount(item: Item, stockQty: number | undefined): SyncRecord[] {
    if (stockQty === undefined || stockQty === item.stockQty || item.hasOpenPrice) return [];
    const move = { id: createId(), itemId: item.id, delta: stockQty - item.stockQty, at: now, memberId };
    return [
      { type: 'stockMove', data: { ...move, reason: 'count', adjustmentReason: null, costCents: null } },
    ];
  }

  function planUpdate(item: Item, fields: Partial<ItemFields>, stockQty: number | undefined): RowPlan {
    plannedIds.add(item.id);
    const changes = pickChangedFields(fields, item);
    const edits: SyncRecord[] =
      Object.keys(changes).length === 0
        ? []
        : [{ type: 'item', data: { ...changes, id: item.id, updatedAt: now } }];
    // A second import of one file must not undo the sales made since the first.
    return {
      isNew: false,
      records: [
        ...edits,
        ...planStockCount({ ...item, ...changes }, wasImportedBefore ? undefined : stockQty),
      ],
    };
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
    matcher.addItem(item);
    return { isNew: true, records: [{ type: 'item', data: edit }, ...planStockCount(item, stockQty)] };
  }

  return (reader) => {
    const row = readItemRow(reader);
    if (reader.refusal !== null) return reader.refusal;

    const matches = matcher.findMatches(reader, row.fields);
    const [item] = matches;
    const keyField = row.fields.barcode ? 'barcode' : 'name';
    if (matches.length > 1) return reader.refuseField(keyField, 'several_matches');
    if (item !== undefined && plannedIds.has(item.id)) return reader.refuseField(keyField, 'duplicate_row');

    const fields = {
      ...row.fields,
      ...resolveRowPrices(row, row.fields.vatRate ?? item?.vatRate ?? shop.defaultVatRate),
    };
    if ((fields.basePriceCents ?? 0) > MAX_UNIT_PRICE_CENTS)
      return reader.refuseField('priceExcludingVat', 'invalid_price');
    return item === undefined
      ? planCreation(reader, fields, row.stockQty)
      : planUpdate(item, fields, row.stockQty);
  };
}
