import { z } from 'zod';
import { MAX_SERIAL_NUMBER } from '../limits';

/** `user` needs an access token. `member` and `owner` also need `X-Shop-Id` and `X-Device-Id`. */
export type RouteAccess = 'public' | 'user' | 'member' | 'owner';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** A `:name` segment takes the input field of that name. The other fields are the query of a GET, or the body. */
  path: string;
  access: RouteAccess;
  input: z.ZodObject;
  /** `z.void()` is a 204 response. */
  output: z.ZodType;
  /** Replaces the client's default timeout for a long-running route. */
  timeoutMs?: number;
  isRateLimitedByIp?: boolean;
}

export type RouteTable = Record<string, RouteDefinition>;

export const emptyInputSchema = z.object({});
/** A serial number in a path or query, where it arrives as text. */
export const serialParameterSchema = z.coerce.number<number>().int().min(1).max(MAX_SERIAL_NUMBER);

export function getPathParameterNames(path: string): string[] {
  return path.split('/').flatMap((segment) => (segment.startsWith(':') ? segment.slice(1) : []));
}
