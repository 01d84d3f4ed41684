import { z } from 'zod';
import { closeBlockerSchema, type CloseBlocker } from '../zReport/closeBlocker';

const STATUS_BY_ERROR_CODE = {
  /** No response from the API. Only clients raise it. */
  unreachable: 0,
  invalid_request: 400,
  invalid_range: 400,
  unreadable_file: 400,
  empty_file: 400,
  unauthorized: 401,
  passkey_refused: 401,
  code_invalid: 401,
  code_expired: 401,
  not_a_member: 403,
  forbidden: 403,
  signup_not_allowed: 403,
  not_found: 404,
  close_blocked: 409,
  register_retired: 409,
  already_a_member: 409,
  last_owner: 409,
  item_has_sales: 409,
  price_list_in_use: 409,
  name_taken: 409,
  limit_exceeded: 409,
  shop_details_missing: 409,
  campaign_not_draft: 409,
  no_recipients: 409,
  payload_too_large: 413,
  file_too_large: 413,
  too_many_rows: 413,
  mail_failed: 424,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
};

export type ApiErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ApiErrorCode[]),
  message: z.string(),
  blockers: z.array(closeBlockerSchema).optional(),
});

/** An error response. `message` is for programmers; the app shows a translation of `code`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number;
  readonly blockers: CloseBlocker[] | undefined;

  constructor(code: ApiErrorCode, message: string, blockers?: CloseBlocker[]) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.blockers = blockers;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
