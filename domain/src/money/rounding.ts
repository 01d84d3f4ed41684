const BASIS_POINTS_PER_WHOLE = 10_000;

/**
 * Returns `value × numerator / denominator`, rounded half away from zero. Every rounding goes through here.
 * The arguments must be integers, or `BigInt` throws a RangeError.
 */
export function scaleRounded(value: number, numerator: number, denominator: number): number {
  if (denominator <= 0) throw new RangeError(`denominator must be positive, received ${denominator}`);
  const product = BigInt(value) * BigInt(numerator);
  const divisor = BigInt(denominator);
  const signedDivisor = product < 0n ? -divisor : divisor;
  return Number((2n * product + signedDivisor) / (2n * divisor));
}

/** Converts a percentage with at most two decimals to an integer. */
export function toBasisPoints(percent: number): number {
  return Math.round(percent * 100);
}

export function hasTwoDecimalsAtMost(value: number): boolean {
  return toBasisPoints(value) / 100 === value;
}

/** Returns `cents` changed by `percent`: -10 takes a tenth off. */
export function applyPercent(cents: number, percent: number): number {
  return scaleRounded(cents, BASIS_POINTS_PER_WHOLE + toBasisPoints(percent), BASIS_POINTS_PER_WHOLE);
}

/** Returns the amount that `applyPercent` would have raised to `cents`. */
export function removePercent(cents: number, percent: number): number {
  return scaleRounded(cents, BASIS_POINTS_PER_WHOLE, BASIS_POINTS_PER_WHOLE + toBasisPoints(percent));
}

/** Negates without producing -0. */
export function negate(value: number): number {
  return 0 - value;
}
