export interface RateLimit {
  max: number;
  windowMs: number;
}

export interface SignInLimits {
  codeRequestsPerEmail: RateLimit;
  failedTriesPerEmail: RateLimit;
  /** For each sign-in route. Counted in memory by each instance, so that a flood does not reach the database. */
  requestsPerIp: RateLimit;
}

const MINUTE_MS = 60_000;

export const DEFAULT_SIGN_IN_LIMITS: SignInLimits = {
  codeRequestsPerEmail: { max: 5, windowMs: 15 * MINUTE_MS },
  failedTriesPerEmail: { max: 10, windowMs: 60 * MINUTE_MS },
  requestsPerIp: { max: 60, windowMs: MINUTE_MS },
};
