import { parseRecords } from '@muselet/domain';
import type { Handlers } from '../http/handlerTypes';
import { runWithShopLock } from '../shops/shopQueries';
import { applyRecords } from './applyRecords';
import { pullChanges } from './pullChanges';

export const syncHandlers = {
  pushRecords(context, { records: rawRecords, deviceStatus }) {
    const records = parseRecords(rawRecords);
    return runWithShopLock(context, (transaction, shop) =>
      applyRecords(transaction, context, { shop, records, deviceStatus }),
    );
  },

  pullChanges,
} satisfies Partial<Handlers>;
