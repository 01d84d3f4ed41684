/** A move inside a sale takes its time and member from that sale. */
export const SALE_STOCK_MOVE_COLUMNS = ['id', 'itemId', 'delta', 'reason', 'adjustmentReason'] as const;

export const STOCK_MOVE_COLUMNS = [
  ...SALE_STOCK_MOVE_COLUMNS,
  'costCents',
  'at',
  'memberId',
  'revision',
] as const;
