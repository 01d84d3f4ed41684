import { ApiError, ROUTES, type Api, type Credentials, type RouteName } from '@muselet/domain';
import { z } from 'zod';
import { createFakeMailer } from './fakeMailer';
import { accountHandlers, authorizeRequest } from './fakeRoutes/accounts';
import { campaignHandlers } from './fakeRoutes/campaigns';
import { catalogueHandlers } from './fakeRoutes/catalogue';
import { customerHandlers } from './fakeRoutes/customers';
import type { FakeHandlers, PublicContext } from './fakeRoutes/handlerTypes';
import { invoiceHandlers } from './fakeRoutes/invoices';
import { registerHandlers } from './fakeRoutes/registers';
import { saleHandlers } from './fakeRoutes/sales';
import { shopHandlers } from './fakeRoutes/shops';
import { createFakeDatabase } from './fakeRoutes/state';
import { statisticsHandlers } from './fakeRoutes/statistics';
import { syncHandlers } from './fakeRoutes/sync';
import { isUnsupportedRoute, UNSUPPORTED_ROUTES } from './fakeRoutes/unsupportedRoutes';
import { zReportHandlers } from './fakeRoutes/zReports';
import type { Backend } from './localBackend';
import { ManualClock } from './manualClock';

export const SLOW_RESPONSE_DELAY_MS = 3000;

export interface FakeBackend extends Backend {
  /** `slow` delays every request, `down` fails it as `unreachable`, and `conflict` answers `closeDay` with 409. */
  failureMode: 'slow' | 'down' | 'conflict' | null;
}

type UntypedHandler = (context: PublicContext, input: object) => unknown;

const HANDLERS: FakeHandlers = {
  ...accountHandlers,
  ...shopHandlers,
  ...syncHandlers,
  ...registerHandlers,
  ...zReportHandlers,
  ...saleHandlers,
  ...catalogueHandlers,
  ...customerHandlers,
  ...invoiceHandlers,
  ...campaignHandlers,
  ...statisticsHandlers,
};

/** As over HTTP, undefined fields are dropped and the two sides share no object. */
function cloneAsJson(value: unknown): unknown {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

function handleRequest(
  context: PublicContext,
  name: RouteName,
  input: unknown,
  credentials: Credentials,
): unknown {
  if (isUnsupportedRoute(name))
    throw new Error(`The fake API does not implement ${name}, which needs ${UNSUPPORTED_ROUTES[name]}`);
  const handlerContext = authorizeRequest(context, ROUTES[name].access, credentials);
  const parsed = ROUTES[name].input.safeParse(input);
  if (!parsed.success) throw new ApiError('invalid_request', z.prettifyError(parsed.error));
  return (HANDLERS[name] as UntypedHandler)(handlerContext, parsed.data);
}

/** An in-memory backend for tests. The suite in `contract/` checks that it answers as the real one does. */
export function createFakeBackend(): FakeBackend {
  const db = createFakeDatabase();
  const mailer = createFakeMailer();
  const clock = new ManualClock();

  async function sendRequest(
    name: RouteName,
    input: object,
    credentials: Credentials = {},
  ): Promise<unknown> {
    const { failureMode } = backend;
    if (failureMode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
    if (failureMode === 'down') throw new ApiError('unreachable', `${name} failed: failureMode is down`);
    if (failureMode === 'conflict' && name === 'closeDay')
      throw new ApiError('close_blocked', 'closeDay failed: failureMode is conflict', [
        { code: 'totals_changed' },
      ]);

    const context = { db, mailer, now: clock.now().toISOString() };
    return cloneAsJson(await handleRequest(context, name, cloneAsJson(input), credentials));
  }

  const backend: FakeBackend = {
    api: { request: sendRequest as Api['request'] },
    mailer,
    clock,
    failureMode: null,
  };
  return backend;
}
