import {
  EXPORTED_STOCK_LABELS,
  IMPORT_FIELD_LABELS,
  indexById,
  ITEM_TYPE_LABELS,
  WINE_COLOR_LABELS,
  type Customer,
  type Item,
  type Language,
  type PriceList,
} from '@muselet/domain';
import type { ExportTable } from './workbook';

const YES_NO = { en: ['No', 'Yes'], fr: ['Non', 'Oui'] };

function getTrackedStock(item: Item): number | null {
  return item.hasOpenPrice ? null : item.stockQty;
}

export function buildItemTable(items: readonly Item[], language: Language): ExportTable<Item> {
  const labels = IMPORT_FIELD_LABELS[language];
  return {
    pages: [items],
    columns: [
      { header: labels.name, kind: 'longText', getValue: (item) => item.name },
      { header: labels.producer, kind: 'longText', getValue: (item) => item.producer },
      { header: labels.vintage, kind: 'integer', getValue: (item) => item.vintage },
      { header: `${labels.volume} (ml)`, kind: 'integer', getValue: (item) => item.volumeMl },
      { header: labels.type, kind: 'text', getValue: (item) => ITEM_TYPE_LABELS[language][item.type] },
      {
        header: labels.wineColor,
        kind: 'text',
        getValue: (item) => item.wineColor && WINE_COLOR_LABELS[language][item.wineColor],
      },
      { header: labels.category, kind: 'text', getValue: (item) => item.category },
      { header: labels.barcode, kind: 'text', getValue: (item) => item.barcode },
      {
        header: labels.price,
        kind: 'cents',
        getValue: (item) => (item.hasOpenPrice ? 'variable' : item.basePriceCents),
      },
      { header: labels.cost, kind: 'cents', getValue: (item) => item.costCents },
      { header: labels.vatRate, kind: 'percent', getValue: (item) => item.vatRate },
      { header: labels.stockQty, kind: 'integer', getValue: getTrackedStock },
      { header: labels.reorderLevel, kind: 'integer', getValue: (item) => item.reorderLevel },
      { header: labels.archived, kind: 'text', getValue: (item) => YES_NO[language][Number(item.archived)] },
      { header: labels.id, kind: 'longText', getValue: (item) => item.id },
      { header: EXPORTED_STOCK_LABELS[language], kind: 'integer', getValue: getTrackedStock },
    ],
  };
}

export function buildCustomerTable(
  customers: readonly Customer[],
  priceLists: readonly PriceList[],
  language: Language,
): ExportTable<Customer> {
  const labels = IMPORT_FIELD_LABELS[language];
  const priceListsById = indexById(priceLists);
  return {
    pages: [customers],
    columns: [
      { header: labels.name, kind: 'longText', getValue: (customer) => customer.name },
      { header: labels.email, kind: 'longText', getValue: (customer) => customer.email },
      { header: labels.phone, kind: 'text', getValue: (customer) => customer.phone },
      {
        header: labels.marketingConsent,
        kind: 'text',
        getValue: (customer) => YES_NO[language][Number(customer.marketingConsent)],
      },
      { header: labels.points, kind: 'integer', getValue: (customer) => customer.points },
      {
        header: labels.priceList,
        kind: 'text',
        getValue: (customer) => priceListsById.get(customer.priceListId ?? '')?.name,
      },
      { header: labels.company, kind: 'longText', getValue: (customer) => customer.company },
      { header: labels.billingAddress, kind: 'longText', getValue: (customer) => customer.billingAddress },
      { header: labels.legalId, kind: 'text', getValue: (customer) => customer.legalId },
      { header: labels.vatNumber, kind: 'text', getValue: (customer) => customer.vatNumber },
      { header: labels.notes, kind: 'longText', getValue: (customer) => customer.notes },
      { header: labels.id, kind: 'longText', getValue: (customer) => customer.id },
    ],
  };
}
