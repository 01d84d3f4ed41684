import { z } from 'zod';
import type { Cart } from '../cart/cart';
import {
  countSchema,
  createDecimalSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
  withError,
} from '../common/fields';
import type { CustomerBalance } from '../customer/customer';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_SERIAL_NUMBER } from '../limits';
import { toBasisPoints } from '../money/rounding';
import type { Sale } from '../sale/sale';

export const MAX_POINTS_ADJUSTMENT = 1_000_000;

export const loyaltyRuleSchema = z.object({
  /** Zero turns earning off. */
  pointsPerEuro: createDecimalSchema(0, 100, 'invalid_points_rate'),
  centsPerPoint: z.int(withError('invalid_point_value')).min(1).max(10_000),
  minRedeem: countSchema.max(MAX_POINTS_ADJUSTMENT),
  excludedCategories: z.array(createTextSchema(MAX_LABEL_LENGTH)).max(1000),
});
export type LoyaltyRule = z.infer<typeof loyaltyRuleSchema>;

/** A new shop gives no points until its owner chooses a rate. */
export const DEFAULT_LOYALTY_RULE: LoyaltyRule = {
  pointsPerEuro: 0,
  centsPerPoint: 5,
  minRedeem: 100,
  excludedCategories: [],
};

export const pointsAdjustmentSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  delta: z.int().min(-MAX_POINTS_ADJUSTMENT).max(MAX_POINTS_ADJUSTMENT),
  /** Empty for an imported opening balance, and once the customer is deleted. */
  reason: createTextSchema(MAX_NAME_LENGTH),
  at: timestampSchema,
  memberId: idSchema,
});
export type PointsAdjustment = z.infer<typeof pointsAdjustmentSchema>;

export function computePointsEarned(eligibleNetCents: number, { pointsPerEuro }: LoyaltyRule): number {
  const hundredthsOfPointPerEuro = BigInt(toBasisPoints(pointsPerEuro));
  return Math.min(MAX_SERIAL_NUMBER, Number((BigInt(eligibleNetCents) * hundredthsOfPointPerEuro) / 10_000n));
}

export type RedemptionBlocker =
  'no_customer' | 'already_used' | 'no_points' | 'below_minimum' | 'amount_too_small';

/** Returns why points cannot pay for `dueCents` of `cart`, or null if they can. `balance` is null with no customer. */
export function findRedemptionBlocker(
  cart: Pick<Cart, 'pointsRedeemed'>,
  dueCents: number,
  balance: number | null,
  rule: LoyaltyRule,
): RedemptionBlocker | null {
  if (balance === null) return 'no_customer';
  if (cart.pointsRedeemed > 0) return 'already_used';
  if (balance < rule.minRedeem) return 'below_minimum';
  if (balance <= 0) return 'no_points';
  return dueCents < rule.centsPerPoint ? 'amount_too_small' : null;
}

/** Returns the most whole points of `balance` whose value does not exceed `maxCents`. */
export function computeRedeemablePoints(
  maxCents: number,
  balance: number,
  { centsPerPoint }: LoyaltyRule,
): number {
  return Math.max(0, Math.min(balance, Math.floor(maxCents / centsPerPoint)));
}

export function addSaleToBalance(
  balance: CustomerBalance,
  sale: Pick<Sale, 'pointsEarned' | 'pointsRedeemed' | 'grossCents'>,
): CustomerBalance {
  return {
    points: balance.points + sale.pointsEarned - sale.pointsRedeemed,
    totalSpentCents: balance.totalSpentCents + sale.grossCents,
  };
}

/** With `isMerge`, `newName` already has items, and keeps its own setting. */
export function renameExcludedCategory(
  rule: LoyaltyRule,
  { name, newName, isMerge }: { name: string; newName: string; isMerge: boolean },
): LoyaltyRule {
  if (name === newName) return rule;
  const replacement = isMerge ? [] : [newName];
  const categories = rule.excludedCategories.flatMap((category) =>
    category === name ? replacement : category,
  );
  return { ...rule, excludedCategories: [...new Set(categories)] };
}
