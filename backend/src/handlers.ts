import { authHandlers } from './auth/handlers';
import { campaignHandlers } from './campaigns/handlers';
import { unsubscribeHandlers } from './campaigns/unsubscribeHandlers';
import { catalogueHandlers } from './catalogue/handlers';
import { customerHandlers } from './customers/handlers';
import { exportHandlers } from './exports/handlers';
import { healthHandlers } from './health/handlers';
import type { Handlers } from './http/handlerTypes';
import { importHandlers } from './imports/handlers';
import { invoiceHandlers } from './invoices/handlers';
import { ledgerHandlers } from './ledger/handlers';
import { associationHandlers } from './passkeys/associationHandlers';
import { passkeyHandlers } from './passkeys/handlers';
import { priceListHandlers } from './priceLists/handlers';
import { registerHandlers } from './registers/handlers';
import { shopHandlers } from './shops/handlers';
import { staffHandlers } from './staff/handlers';
import { statisticsHandlers } from './statistics/handlers';
import { syncHandlers } from './sync/handlers';
import { zReportHandlers } from './zReports/handlers';

/** One handler for each entry of `ROUTES`. The type checker reports a missing one. */
export const handlers: Handlers = {
  ...healthHandlers,
  ...authHandlers,
  ...shopHandlers,
  ...staffHandlers,
  ...syncHandlers,
  ...registerHandlers,
  ...ledgerHandlers,
  ...zReportHandlers,
  ...catalogueHandlers,
  ...importHandlers,
  ...customerHandlers,
  ...priceListHandlers,
  ...campaignHandlers,
  ...unsubscribeHandlers,
  ...invoiceHandlers,
  ...statisticsHandlers,
  ...exportHandlers,
  ...passkeyHandlers,
  ...associationHandlers,
};
