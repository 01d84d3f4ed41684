import { itemFieldsSchema, type ItemFields } from '../catalogue/item';
import { omitUndefined } from '../common/collections';
import { scaleRounded, toBasisPoints } from '../money/rounding';
import type { VatRate } from '../money/vat';
import {
  parseIntegerCell,
  parsePriceCell,
  parseVatCell,
  parseVolumeCell,
  PRICE_UNITS_PER_CENT,
} from './cellNumbers';
import {
  createTextParser,
  parseBarcodeCell,
  parseVintageCell,
  parseYesNoCell,
  type CellParser,
} from './cellValues';
import { findItemType, findWineColor } from './itemKind';
import type { RowReader } from './rowReader';

const OPEN_PRICE = /^(variable|libre|prix libre|open|open price)$/i;
const { shape } = itemFieldsSchema;
const parseGrossPrice: CellParser<number> = (cell) => parsePriceCell(cell, 'TTC');
const parseNetPrice: CellParser<number> = (cell) => parsePriceCell(cell, 'HT');

/** A row's values. A field whose cell is blank is absent, so that an update leaves it as it is. */
export interface ItemRow {
  fields: Partial<ItemFields>;
  stockQty: number | undefined;
  /** In hundredths of a cent. They become cents once the VAT rate is known. */
  prices: Partial<Record<'price' | 'priceExcludingVat' | 'cost' | 'costIncludingVat', number>>;
}

export function readItemRow(reader: RowReader): ItemRow {
  const hasOpenPrice = OPEN_PRICE.test(reader.getText('price'));
  const fields: Partial<ItemFields> = {
    name: reader.readValue('name', createTextParser(shape.name)),
    producer: reader.readValue('producer', createTextParser(shape.producer)),
    vintage: reader.readValue('vintage', parseVintageCell),
    volumeMl: reader.readValue('volume', parseVolumeCell),
    barcode: reader.readValue('barcode', parseBarcodeCell),
    category: reader.readValue('category', createTextParser(shape.category)),
    type: findItemType([reader.getText('type')]),
    wineColor: findWineColor([reader.getText('wineColor')]),
    vatRate: reader.readValue('vatRate', parseVatCell),
    reorderLevel: reader.readValue('reorderLevel', parseIntegerCell),
    archived: reader.readValue('archived', parseYesNoCell),
  };
  if ((fields.reorderLevel ?? 0) < 0) reader.refuseField('reorderLevel', 'invalid_count');

  const price = hasOpenPrice ? undefined : reader.readValue('price', parseGrossPrice);
  const priceExcludingVat =
    hasOpenPrice || price !== undefined ? undefined : reader.readValue('priceExcludingVat', parseNetPrice);
  const cost = reader.readValue('cost', parseNetPrice);
  const costIncludingVat =
    cost === undefined ? reader.readValue('costIncludingVat', parseGrossPrice) : undefined;
  const statesPrice = hasOpenPrice || (price ?? priceExcludingVat) !== undefined;
  return {
    fields: omitUndefined({ ...fields, hasOpenPrice: statesPrice ? hasOpenPrice : undefined }),
    stockQty: reader.readValue('stockQty', parseIntegerCell),
    prices: { price, priceExcludingVat, cost, costIncludingVat },
  };
}

/** Returns the selling price with VAT and the cost without it, in cents. */
export function resolveRowPrices(
  { prices }: ItemRow,
  vatRate: VatRate,
): Partial<Pick<ItemFields, 'basePriceCents' | 'costCents'>> {
  const netShare = toBasisPoints(100);
  const grossShare = toBasisPoints(100 + vatRate);
  const toCents = (units: number | undefined, numerator = 1, denominator = 1): number | undefined =>
    units === undefined ? undefined : scaleRounded(units, numerator, denominator * PRICE_UNITS_PER_CENT);
  return omitUndefined({
    basePriceCents: toCents(prices.price) ?? toCents(prices.priceExcludingVat, grossShare, netShare),
    costCents: toCents(prices.cost) ?? toCents(prices.costIncludingVat, netShare, grossShare),
  });
}

/** Chooses the artwork of a new item from its words. An item taxed like a drink and named like nothing else is a wine. */
export function inferItemKind(
  reader: RowReader,
  fields: Partial<ItemFields>,
  vatRate: VatRate,
): Pick<ItemFields, 'type' | 'wineColor'> {
  const labels = [reader.getText('type'), reader.getText('category')];
  const name = reader.getText('name');
  const labelledColor = fields.wineColor ?? findWineColor(labels);
  const type =
    findItemType(labels) ??
    (labelledColor && 'wine') ??
    findItemType([name]) ??
    (vatRate === 20 ? 'wine' : 'other');
  return { type, wineColor: type === 'wine' ? (labelledColor ?? findWineColor([name]) ?? null) : null };
}
