export const QUICK_DISCOUNTS_PCT = [0, 5, 10, 20];
