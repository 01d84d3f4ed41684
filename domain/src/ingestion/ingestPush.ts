import { isInRanges } from '../register/numberRanges';
import type { DeviceStatus } from '../register/register';
import {
  canPushRecord,
  syncRecordSchema,
  type PushResult,
  type RejectionCode,
  type SyncRecord,
} from '../sync/records';
import { readPartialRecord } from '../sync/rejectedRecord';
import { ingestPointsAdjustment } from './ingestBalances';
import { ingestCustomerEdit, ingestItemEdit } from './ingestEdits';
import { ingestCashMove, ingestStockMove } from './ingestMoves';
import { ingestReceiptEmail } from './ingestReceiptEmail';
import { ingestSale, markNumberUsed } from './ingestSale';
import { saveRegister, type IngestOutcome, type PushChanges, type PushContext } from './pushState';

/** The record types that hold no personal data. Only these are kept whole when they are rejected. */
const RETAINED_RECORD_TYPES = ['sale', 'item', 'stockMove', 'cashMove'];

export interface ParsedRecord {
  raw: unknown;
  /** Null if `raw` is malformed. */
  record: SyncRecord | null;
}

/** `schema` lets the backend pass a compiled copy of `syncRecordSchema`. */
export function parseRecords(rawRecords: readonly unknown[], schema = syncRecordSchema): ParsedRecord[] {
  // `validate` stops at the first problem. `safeParse` lists them all, which takes seconds for a malformed push.
  return rawRecords.map((raw) => ({
    raw,
    record: schema.validate(raw) ? schema.parse(raw) : null,
  }));
}

/** Any member may replay these: a cashier's device must learn that stock or points already include them. */
function isStoredAdjustment({ state }: PushContext, { type, data }: SyncRecord): boolean {
  if (type === 'stockMove') return state.stockMoves.has(data.id);
  return type === 'pointsAdjustment' && state.pointsAdjustments.has(data.id);
}

function ingestRecord(context: PushContext, record: SyncRecord): IngestOutcome {
  if (!canPushRecord(context.pusher.role, record) && !isStoredAdjustment(context, record))
    return { code: 'forbidden' };
  if (context.state.foreignIds.has(record.data.id)) return { code: 'id_conflict' };
  switch (record.type) {
    case 'sale':
      return ingestSale(context, record.data);
    case 'item':
      return ingestItemEdit(context, record.data);
    case 'customer':
      return ingestCustomerEdit(context, record.data);
    case 'stockMove':
      return ingestStockMove(context, record.data);
    case 'cashMove':
      return ingestCashMove(context, record.data);
    case 'pointsAdjustment':
      return ingestPointsAdjustment(context, record.data);
    case 'photo':
      context.changes.photos.push(record.data);
      return { revision: context.state.counters.revision };
    case 'receiptEmail':
      return ingestReceiptEmail(context, record.data);
  }
}

function serializeRejectedRecord(rawRecord: unknown, type: string, id: string | null): string {
  const summary = { type, data: { id } };
  try {
    return JSON.stringify(RETAINED_RECORD_TYPES.includes(type) ? rawRecord : summary);
  } catch {
    // `JSON.parse` accepts any depth of nesting, but `JSON.stringify` overflows the call stack.
    return JSON.stringify(summary);
  }
}

function rejectRecord(context: PushContext, rawRecord: unknown, code: RejectionCode): PushResult {
  const { type, data } = readPartialRecord(rawRecord);
  const { id, number, grossCents, payments } = data;
  const payload = serializeRejectedRecord(rawRecord, type, id);
  const digest = context.sha256(payload);
  const deviceId = data.deviceId ?? context.deviceId;
  const sale =
    type === 'sale'
      ? { digest, saleId: id, number, grossCents, payments, deviceId, code, rejectedAt: context.now }
      : null;
  context.changes.rejectedRecords.push({ digest, code, payload, sale });

  const register = context.state.registers.get(deviceId);
  if (
    sale !== null &&
    number !== null &&
    register !== undefined &&
    isInRanges(register.numberRanges, number)
  ) {
    markNumberUsed(context, register, number);
  }
  return { id, status: 'rejected', code };
}

function recordDeviceStatus(context: PushContext, status: DeviceStatus | undefined): void {
  const register = context.state.registers.get(context.deviceId);
  if (register === undefined || register.retiredAt !== null) return;
  const lastEmptyOutboxAt = status?.pendingRecordCount === 0 ? context.now : register.lastEmptyOutboxAt;
  saveRegister(context, { ...register, ...status, lastSeenAt: context.now, lastEmptyOutboxAt });
}

/** Applies `records` in order to `request.state`. Returns one result per record and the rows to store. */
export function ingestPush(
  request: Omit<PushContext, 'changes'>,
  records: readonly ParsedRecord[],
  deviceStatus: DeviceStatus | undefined,
): { results: PushResult[]; changes: PushChanges } {
  const changes: PushChanges = {
    sales: [],
    stockMoves: [],
    cashMoves: [],
    pointsAdjustments: [],
    photos: [],
    receiptEmails: [],
    rejectedRecords: [],
    items: new Map(),
    customers: new Map(),
    registers: new Map(),
  };
  const context = { ...request, changes };
  const results = records.map(({ raw, record }): PushResult => {
    if (record === null) return rejectRecord(context, raw, 'malformed');
    const outcome = ingestRecord(context, record);
    if ('code' in outcome) return rejectRecord(context, raw, outcome.code);
    return { id: record.data.id, status: 'accepted', revision: outcome.revision };
  });
  // The status is recorded last: a sale's time is clamped by the empty-outbox report of an earlier request.
  recordDeviceStatus(context, deviceStatus);
  return { results, changes };
}
