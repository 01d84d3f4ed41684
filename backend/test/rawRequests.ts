import { getPathParameterNames, ROUTES, type Credentials, type RouteName } from '@muselet/domain';
import { buildHeaders } from '@muselet/mobile/src/services/api/httpApi';
import type { FastifyInstance, InjectOptions } from 'fastify';

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];

function encodeValue(value: unknown): string {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.toWellFormed());
}

/** Sends `input` to a route as it is, valid or not. An array in a query becomes a repeated parameter. */
export function injectRequest(
  server: FastifyInstance,
  name: RouteName,
  input: object,
  credentials: Credentials = {},
  { headers, ...overrides }: InjectOptions = {},
) {
  const { method, path } = ROUTES[name];
  const parameterNames = getPathParameterNames(path);
  const fields = Object.entries(input).filter(
    ([field, value]) => value !== undefined && !parameterNames.includes(field),
  );
  const url = path.replace(/:(\w+)/g, (_segment, field) => encodeValue(input[field]));
  const buildQuery = () =>
    fields.flatMap(([field, value]) => [value].flat().map((entry) => `${field}=${encodeValue(entry)}`));
  return server.inject({
    method,
    headers: { 'content-type': 'application/json', ...buildHeaders(credentials), ...headers },
    ...(method === 'GET'
      ? { url: `${url}?${buildQuery().join('&')}` }
      : { url, payload: JSON.stringify(Object.fromEntries(fields)) }),
    ...overrides,
  });
}

/** Resolves with the error code of `request`, or with `ok`. */
export function getOutcome(request: Promise<unknown>): Promise<string> {
  return request.then(
    () => 'ok',
    (error) => error.code,
  );
}
