import { z } from 'zod';
import { ApiError } from '../api/errors';
import { cashAmountSchema } from '../cash/cashDrawer';
import { countSchema, hashSchema, idSchema } from '../common/fields';
import { countUnsyncedRecords, type RegisterStatus } from '../register/register';
import type { CloseBlocker } from './closeBlocker';
import { buildDayReport, type DayReport, type OpenDay } from './dayReport';

const MAX_ACKNOWLEDGEMENTS = 50_000;

export const closeRequestSchema = z.object({
  requestId: idSchema,
  // These three repeat the Day report that the owner reviewed.
  lastLedgerSequence: countSchema,
  lastZNumber: countSchema,
  expectedCashCents: z.int().optional(),
  /** Null if the count was skipped. */
  countedCashCents: cashAmountSchema.nullable().default(null),
  acknowledgedDeviceIds: z.array(idSchema).max(MAX_ACKNOWLEDGEMENTS).default([]),
  acknowledgedRejectionDigests: z.array(hashSchema).max(MAX_ACKNOWLEDGEMENTS).default([]),
});
export type CloseRequest = z.infer<typeof closeRequestSchema>;

type CloseReview = Omit<CloseRequest, 'requestId' | 'countedCashCents'>;

function findRegisterBlockers(status: RegisterStatus, review: CloseReview): CloseBlocker[] {
  if (status.retiredAt !== null) return [];
  const { deviceId, name: registerName, isSilent, lastSeenAt, parkedOrderCount } = status;
  const register = { deviceId, registerName, isSilent, lastSeenAt };
  const unsyncedCount = countUnsyncedRecords(status);
  const blockers: CloseBlocker[] = [];
  if (parkedOrderCount > 0) blockers.push({ code: 'parked_orders', ...register, count: parkedOrderCount });
  if (unsyncedCount > 0) blockers.push({ code: 'unsynced_sales', ...register, count: unsyncedCount });
  if (isSilent && !review.acknowledgedDeviceIds.includes(deviceId))
    blockers.push({ code: 'device_unreachable', ...register });
  return blockers;
}

function hasChangedSinceReview(report: DayReport, review: CloseReview): boolean {
  return (
    review.lastLedgerSequence !== report.lastLedgerSequence ||
    review.lastZNumber !== report.lastZNumber ||
    (review.expectedCashCents !== undefined && review.expectedCashCents !== report.expectedCashCents)
  );
}

/** Returns every reason why the day in `report` cannot be closed as reviewed. */
export function findCloseBlockers(report: DayReport, review: CloseReview): CloseBlocker[] {
  const blockers = report.registers.flatMap((status) => findRegisterBlockers(status, review));
  const sales = report.rejectedSales.filter(
    ({ digest }) => !review.acknowledgedRejectionDigests.includes(digest),
  );
  if (sales.length > 0) blockers.push({ code: 'rejected_sales', sales });
  if (hasChangedSinceReview(report, review)) blockers.push({ code: 'totals_changed' });
  return blockers;
}

/** Throws `close_blocked` with every blocker, if there is any. */
export function assertDayClosable(day: OpenDay, request: CloseRequest, now: string): void {
  const blockers = findCloseBlockers(buildDayReport(day, now), request);
  if (blockers.length === 0) return;
  const codes = blockers.map(({ code }) => code).join(', ');
  throw new ApiError('close_blocked', `The day cannot be closed: ${codes}`, blockers);
}
