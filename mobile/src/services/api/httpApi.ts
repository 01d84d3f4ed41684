import {
  ApiError,
  errorBodySchema,
  getPathParameterNames,
  ROUTES,
  type Api,
  type ApiErrorCode,
  type Credentials,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from '@muselet/domain';
import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 15_000;

export function buildHeaders({ accessToken, shopId, deviceId }: Credentials): Record<string, string> {
  return {
    ...(accessToken !== undefined && { Authorization: `Bearer ${accessToken}` }),
    ...(shopId !== undefined && { 'X-Shop-Id': shopId }),
    ...(deviceId !== undefined && { 'X-Device-Id': deviceId }),
  };
}

function buildRequest(route: RouteDefinition, input: Record<string, unknown>): AxiosRequestConfig {
  const parameterNames = getPathParameterNames(route.path);
  const fields = Object.fromEntries(Object.entries(input).filter(([name]) => !parameterNames.includes(name)));
  return {
    method: route.method,
    url: route.path.replace(/:(\w+)/g, (_segment, name: string) => encodeURIComponent(String(input[name]))),
    timeout: route.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    ...(route.method === 'GET' ? { params: fields } : { data: fields }),
  };
}

/** Returns the path and query of a GET route, for a download. */
export function buildRequestPath<Name extends RouteName>(name: Name, input: RouteInput<Name>): string {
  return axios.getUri(buildRequest(ROUTES[name], input));
}

/** A failed download has a status and no readable body. `status` is 0 if there was no response. */
export function createDownloadError(status: number): ApiError {
  const codesByStatus: Partial<Record<number, ApiErrorCode>> = {
    0: 'unreachable',
    401: 'unauthorized',
    403: 'forbidden',
    404: 'not_found',
  };
  return new ApiError(codesByStatus[status] ?? 'internal_error', `The download failed with status ${status}`);
}

/** Checks the top-level fields only: validating every row of a pull would slow down the first download. */
function isRouteOutput({ output }: RouteDefinition, data: unknown): boolean {
  if (typeof data !== 'object' || data === null) return false;
  const fields: Record<string, z.ZodType> = output instanceof z.ZodObject ? output.shape : {};
  return Object.entries(fields).every(([name, field]) => name in data || field.safeParse(undefined).success);
}

export function createHttpApi(baseUrl: string): Api {
  const client = axios.create({ baseURL: baseUrl, validateStatus: null });
  return {
    async request<Name extends RouteName>(
      name: Name,
      input: RouteInput<Name>,
      credentials: Credentials = {},
    ) {
      const route: RouteDefinition = ROUTES[name];
      const { status, data } = await client
        .request<unknown>({ ...buildRequest(route, input), headers: buildHeaders(credentials) })
        .catch((error: Error) => {
          throw new ApiError('unreachable', `${name} got no response: ${error.message}`);
        });
      if (status === 204 && route.output instanceof z.ZodVoid) return undefined as RouteOutput<Name>;
      if (status === 200 && isRouteOutput(route, data)) return data as RouteOutput<Name>;

      const body = errorBodySchema.safeParse(data).data;
      // A captive portal or a proxy answered in place of the API.
      if (body === undefined)
        throw new ApiError('unreachable', `${name} got status ${status} without an API body`);
      throw new ApiError(body.code, body.message, body.blockers);
    },
  };
}
