import { assertValidRange, buildFileName, EXPORT_LABELS } from '@muselet/domain';
import { listItems } from '../catalogue/itemQueries';
import { listCustomers } from '../customers/customerQueries';
import { readSnapshot } from '../db/database';
import type { Handlers } from '../http/handlerTypes';
import { listPriceLists } from '../priceLists/priceListQueries';
import { getShopRow } from '../shops/shopQueries';
import { resolveRangeScope } from '../statistics/rangeScope';
import { sumVatRows } from './accountingRows';
import { buildJournalTable, buildPaymentTable, buildVatTable } from './accountingTables';
import { buildCustomerTable, buildItemTable } from './listTables';
import { streamWorkbook } from './workbook';

export const exportHandlers = {
  async exportAccounts({ db, shopId }, { type, language, ...range }) {
    assertValidRange(range);
    const title = EXPORT_LABELS[language][type];
    const names = {
      title,
      fileName: buildFileName([(await getShopRow(db, shopId)).name, title, range.from, range.to], 'xlsx'),
    };
    const source = { db, shopId, scope: await resolveRangeScope(db, shopId, range) };
    switch (type) {
      case 'journal':
        return streamWorkbook(names, buildJournalTable(source, language));
      case 'payments':
        return streamWorkbook(names, buildPaymentTable(source, language));
      case 'vat':
        return streamWorkbook(names, buildVatTable(await sumVatRows(source), language));
    }
  },

  async exportList({ db, shopId }, { kind, language }) {
    const title = EXPORT_LABELS[language][kind];
    const names = { title, fileName: buildFileName([(await getShopRow(db, shopId)).name, title], 'xlsx') };
    if (kind === 'items') {
      const items = await readSnapshot(db, (snapshot) => listItems(snapshot, shopId));
      return streamWorkbook(names, buildItemTable(items, language));
    }
    const customers = await readSnapshot(db, (snapshot) => listCustomers(snapshot, shopId));
    return streamWorkbook(names, buildCustomerTable(customers, await listPriceLists(db, shopId), language));
  },
} satisfies Partial<Handlers>;
