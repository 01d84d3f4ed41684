import { z } from 'zod';
import {
  countSchema,
  createRequiredTextSchema,
  idSchema,
  serialNumberSchema,
  timestampSchema,
} from '../common/fields';
import { MAX_LABEL_LENGTH } from '../limits';
import {
  countRangeNumbers,
  getRangesAbove,
  isInRanges,
  numberRangeSchema,
  subtractRanges,
  type NumberRange,
} from './numberRanges';

const REGISTER_SILENCE_TIMEOUT_MS = 30_000;

export const registerNameSchema = createRequiredTextSchema(MAX_LABEL_LENGTH);

export const deviceStatusSchema = z.object({
  parkedOrderCount: countSchema,
  /** Unsent sales and cash moves, excluding those in the same request. */
  pendingRecordCount: countSchema,
  lastSaleNumber: serialNumberSchema.nullable(),
});
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;

/** The server's record of a device that holds receipt numbers. */
export interface Register extends DeviceStatus {
  deviceId: string;
  name: string;
  /** Every number ever reserved by the device, merged. */
  numberRanges: NumberRange[];
  lastSeenAt: string;
  lastEmptyOutboxAt: string | null;
  /** The highest number of an accepted or rejected sale, or 0. */
  highestUsedNumber: number;
  /** Up to this number, a close or a retirement found every number of the device used or voided. */
  settledThroughNumber: number;
  /** Up to this number, every number that was unused at the last retirement is voided. */
  voidedThroughNumber: number;
  retiredAt: string | null;
}

/** What a device needs to know about itself to number its sales. */
export const registerAssignmentSchema = z.object({
  name: z.string(),
  isRetired: z.boolean(),
  /** The device's numbers above the highest that the server has received or voided. */
  availableRanges: z.array(numberRangeSchema),
});
export type RegisterAssignment = z.infer<typeof registerAssignmentSchema>;

export const registerStatusSchema = deviceStatusSchema.extend({
  deviceId: idSchema,
  name: z.string(),
  lastSeenAt: timestampSchema,
  retiredAt: timestampSchema.nullable(),
  isSilent: z.boolean(),
  /** How many numbers the device has used that the server has not received. */
  missingSaleCount: countSchema,
  numberRanges: z.array(numberRangeSchema),
  /** The numbers of `numberRanges` that are neither used nor voided. */
  reservedRanges: z.array(numberRangeSchema),
});
export type RegisterStatus = z.infer<typeof registerStatusSchema>;

export const voidedRangeSchema = numberRangeSchema.extend({
  deviceId: idSchema,
  registerName: z.string(),
  /** True if the register was not in sync when it was retired. */
  mayHideSales: z.boolean(),
  voidedAt: timestampSchema,
  memberId: idSchema,
});
export type VoidedRange = z.infer<typeof voidedRangeSchema>;

/** Records that a close found no gap in the numbers of `register`. */
export function settleRegister(register: Register): Register {
  return {
    ...register,
    settledThroughNumber: Math.max(register.settledThroughNumber, register.highestUsedNumber),
  };
}

export function getRegisterAssignment(register: Register): RegisterAssignment {
  const resumeAfterNumber = Math.max(register.highestUsedNumber, register.voidedThroughNumber);
  return {
    name: register.name,
    isRetired: register.retiredAt !== null,
    availableRanges: getRangesAbove(register.numberRanges, resumeAfterNumber),
  };
}

/** `usedRanges` must hold the numbers of every sale accepted or rejected since the last Z. */
export function getRegisterStatus(
  register: Register,
  usedRanges: readonly NumberRange[],
  now: string,
): RegisterStatus {
  const { deviceId, name, lastSeenAt, retiredAt, parkedOrderCount, pendingRecordCount, numberRanges } =
    register;
  const reservedRanges = subtractRanges(
    getRangesAbove(numberRanges, register.settledThroughNumber),
    usedRanges,
  );
  // A sale numbered outside the device's blocks is rejected, and implies no gap in them.
  const reportedNumber = register.lastSaleNumber ?? 0;
  const lastNumber = Math.max(
    register.highestUsedNumber,
    isInRanges(numberRanges, reportedNumber) ? reportedNumber : 0,
  );
  return {
    deviceId,
    name,
    lastSeenAt,
    retiredAt,
    parkedOrderCount,
    pendingRecordCount,
    lastSaleNumber: lastNumber === 0 ? null : lastNumber,
    isSilent: Date.parse(now) - Date.parse(lastSeenAt) >= REGISTER_SILENCE_TIMEOUT_MS,
    missingSaleCount:
      countRangeNumbers(reservedRanges) - countRangeNumbers(getRangesAbove(reservedRanges, lastNumber)),
    numberRanges,
    reservedRanges,
  };
}

export function countUnsyncedRecords(status: RegisterStatus): number {
  return Math.max(status.pendingRecordCount, status.missingSaleCount);
}

/** Voids the numbers that the server has not received from `register` and clears its reported counts. */
export function retireRegister(
  register: Register,
  status: RegisterStatus,
  { memberId, now }: { memberId: string; now: string },
): { register: Register; voidedRanges: VoidedRange[] } {
  const lastReservedNumber = register.numberRanges.at(-1)?.lastNumber ?? 0;
  const mayHideSales = status.isSilent || countUnsyncedRecords(status) > 0;
  return {
    register: {
      ...register,
      parkedOrderCount: 0,
      pendingRecordCount: 0,
      settledThroughNumber: lastReservedNumber,
      voidedThroughNumber: lastReservedNumber,
      retiredAt: now,
    },
    voidedRanges: status.reservedRanges.map((range) => ({
      ...range,
      deviceId: register.deviceId,
      registerName: register.name,
      mayHideSales,
      voidedAt: now,
      memberId,
    })),
  };
}
