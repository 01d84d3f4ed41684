import { authHandlers } from './auth/handlers';
import { healthHandlers } from './health/handlers';
import type { Handlers } from './http/handlerTypes';
import { ledgerHandlers } from './ledger/handlers';
import { registerHandlers } from './registers/handlers';
import { shopHandlers } from './shops/handlers';
import { staffHandlers } from './staff/handlers';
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
};
