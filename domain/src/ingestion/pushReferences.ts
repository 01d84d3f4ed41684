import type { ParsedRecord } from './ingestPush';

/** The keys of the stored rows that ingestion can read for a push. */
export interface PushReferences {
  /** The pushed sales, and the sales that refunds and receipt emails refer to. */
  saleIds: string[];
  saleNumbers: number[];
  memberIds: string[];
  itemIds: string[];
  customerIds: string[];
  stockMoveIds: string[];
  cashMoveIds: string[];
  pointsAdjustmentIds: string[];
  receiptEmailIds: string[];
}

export function collectPushReferences(records: readonly ParsedRecord[]): PushReferences {
  const references: PushReferences = {
    saleIds: [],
    saleNumbers: [],
    memberIds: [],
    itemIds: [],
    customerIds: [],
    stockMoveIds: [],
    cashMoveIds: [],
    pointsAdjustmentIds: [],
    receiptEmailIds: [],
  };
  for (const { record } of records) {
    if (record === null) continue;
    const { type, data } = record;
    if ('memberId' in data) references.memberIds.push(data.memberId);
    switch (type) {
      case 'sale':
        references.saleIds.push(data.id);
        references.saleNumbers.push(data.number);
        references.itemIds.push(...data.lines.map((line) => line.itemId));
        if (data.originalSaleId !== null) references.saleIds.push(data.originalSaleId);
        if (data.customerId !== null) references.customerIds.push(data.customerId);
        break;
      case 'item':
        references.itemIds.push(data.id);
        break;
      case 'customer':
        references.customerIds.push(data.id);
        break;
      case 'stockMove':
        references.stockMoveIds.push(data.id);
        references.itemIds.push(data.itemId);
        break;
      case 'cashMove':
        references.cashMoveIds.push(data.id);
        break;
      case 'pointsAdjustment':
        references.pointsAdjustmentIds.push(data.id);
        references.customerIds.push(data.customerId);
        break;
      case 'photo':
        break;
      case 'receiptEmail':
        references.receiptEmailIds.push(data.id);
        references.saleIds.push(data.saleId);
        break;
    }
  }
  return { ...references, itemIds: [...new Set(references.itemIds)] };
}
