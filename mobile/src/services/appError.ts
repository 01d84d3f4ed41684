import type { CartLimitCode } from '@muselet/domain';

export type AppErrorCode =
  | CartLimitCode
  | 'storage_failed'
  | 'not_a_register'
  | 'no_numbers'
  | 'max_payments'
  | 'max_items'
  | 'payment_in_progress'
  | 'sale_changed'
  | 'max_customers'
  | 'discount_limit'
  | 'points_unavailable'
  | 'camera_denied'
  | 'passkey_cancelled'
  | 'passkey_unsupported'
  | 'passkey_missing'
  | 'passkey_exists'
  | 'print_failed';

/** An expected failure on the device. The screen shows the translation of `code`. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, options?: ErrorOptions) {
    super(code, options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Handles the rejection of a best-effort operation whose failure loses nothing. */
export function ignoreError(): void {
  // The caller retries later or does not need the result.
}
