import { ApiError, type ApiErrorCode, type RouteName } from '@muselet/domain';
import { ignoreError } from '@muselet/mobile/src/services/appError';

export interface InterceptedRequest<Response> {
  name: RouteName;
  input: unknown;
  /** Delivers the request to the backend. It may be called later, or more than once. */
  send: () => Promise<Response>;
}

/** Stands between a device and its HTTP client. */
export type RequestInterceptor = <Response>(request: InterceptedRequest<Response>) => Promise<Response>;

export const sendRequest: RequestInterceptor = ({ send }) => send();

export function failRequests(code: ApiErrorCode): RequestInterceptor {
  return ({ name }) => Promise.reject(new ApiError(code, `${name} failed with the injected error ${code}`));
}

export const dropRequest = failRequests('unreachable');

export const dropResponse: RequestInterceptor = async (request) => {
  await request.send().catch(ignoreError);
  return dropRequest(request);
};

/** Applies `intercept` to the route `name`, and sends every other request. */
export function interceptRoute(name: RouteName, intercept: RequestInterceptor): RequestInterceptor {
  return (request) => (request.name === name ? intercept(request) : request.send());
}
