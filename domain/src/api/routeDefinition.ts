import { z } from 'zod';
import { createTextSchema, idSchema } from '../common/fields';
import { MAX_NAME_LENGTH, MAX_SERIAL_NUMBER } from '../limits';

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
  /** Replaces the default limit: 64 kB for a public route, and that of a push for any other. */
  maxBodyBytes?: number;
}

export type RouteTable = Record<string, RouteDefinition>;

export const emptyInputSchema = z.object({});
/** A serial number in a path or query, where it arrives as text. */
export const serialParameterSchema = z.coerce.number<number>().int().min(1).max(MAX_SERIAL_NUMBER);

export const revisionParameterSchema = z.coerce.number<number>().int().min(0);
export const idInputSchema = z.object({ id: idSchema });
export const searchQuerySchema = createTextSchema(MAX_NAME_LENGTH).default('');

/** For a route that waits for the mail server. */
export const MAIL_ROUTE_TIMEOUT_MS = 60_000;

/** The output of a route that answers with a file or a page instead of JSON. `body` is text, bytes or a stream. */
export const documentSchema = z.object({
  contentType: z.string(),
  fileName: z.string().optional(),
  body: z.unknown(),
});
export type DocumentResponse = z.infer<typeof documentSchema>;

export const CONTENT_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export function getPathParameterNames(path: string): string[] {
  return path.split('/').flatMap((segment) => (segment.startsWith(':') ? segment.slice(1) : []));
}
