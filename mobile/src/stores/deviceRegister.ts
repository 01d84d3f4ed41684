import {
  countRangeNumbers,
  getRangesAbove,
  idSchema,
  MIN_RESERVED_NUMBER_COUNT,
  registerAssignmentSchema,
  type Api,
  type NumberRange,
  type RegisterAssignment,
} from '@muselet/domain';
import { z } from 'zod';
import { AppError } from '../services/appError';
import type { JsonStorage } from '../services/storage/jsonStorage';
import { loadPersistedStore, type PersistedStore } from '../services/storage/persistedStore';
import type { Outbox } from '../services/sync/outbox';
import { findLatestSale } from '../services/sync/outboxQueries';

const registerStateSchema = z.object({
  /** True once the user has chosen between selling from this device and not. */
  hasChosenUse: z.boolean(),
  /** Null on a device that has never been a register. */
  assignment: registerAssignmentSchema.nullable(),
  /** Kept until its response arrives, so that a retry returns the same block. */
  reservationRequestId: idSchema.nullable(),
});
type RegisterState = z.infer<typeof registerStateSchema>;

/** This device's receipt numbers in one shop. */
export interface DeviceRegister {
  store: PersistedStore<RegisterState>;
  /** False on a back-office device and on a retired register. */
  isActive(): boolean;
  getLastSaleNumber(): number | null;
  /** Throws an `AppError` that says why, if fewer than `requiredCount` numbers are available. */
  getNextNumber(requiredCount?: number): number;
  applyAssignment(assignment: RegisterAssignment | null): Promise<void>;
  /** Makes this device a register, or an active one again. */
  activate(deviceName: string): Promise<void>;
  reserveNumbersIfLow(): Promise<void>;
}

interface RegisterDependencies {
  api: Api;
  storage: JsonStorage;
  outbox: Outbox;
  deviceId: string;
  createId: () => string;
}

export async function loadDeviceRegister({
  api,
  storage,
  outbox,
  deviceId,
  createId,
}: RegisterDependencies): Promise<DeviceRegister> {
  // The key holds the device id, so a restored backup does not inherit the original device's numbers.
  const store = await loadPersistedStore(storage, `register:${deviceId}`, registerStateSchema, {
    hasChosenUse: false,
    assignment: null,
    reservationRequestId: null,
  });

  function getLastSaleNumber(): number | null {
    const sale = findLatestSale(outbox.store.getState().entries);
    return sale?.deviceId === deviceId ? sale.number : null;
  }

  function getUnusedRanges({ availableRanges }: RegisterAssignment): NumberRange[] {
    return getRangesAbove(availableRanges, getLastSaleNumber() ?? 0);
  }

  async function reserveBlock(deviceName: string, shouldReactivate: boolean): Promise<void> {
    const requestId = store.getState().reservationRequestId ?? createId();
    await store.save({ reservationRequestId: requestId });
    const { register } = await api.request('reserveNumbers', { requestId, deviceName, shouldReactivate });
    await store.save({ hasChosenUse: true, assignment: register, reservationRequestId: null });
  }

  return {
    store,
    isActive: () => store.getState().assignment?.isRetired === false,
    getLastSaleNumber,
    getNextNumber(requiredCount = 1) {
      const { assignment } = store.getState();
      if (assignment === null || assignment.isRetired) throw new AppError('not_a_register');
      const ranges = getUnusedRanges(assignment);
      if (ranges[0] === undefined || countRangeNumbers(ranges) < requiredCount)
        throw new AppError('no_numbers');
      return ranges[0].firstNumber;
    },
    applyAssignment: (assignment) => store.save({ assignment }),
    async activate(deviceName) {
      await reserveBlock(deviceName, true);
      // The request id may have been that of a block from before the retirement, whose response was lost.
      if (store.getState().assignment?.isRetired === true) await reserveBlock(deviceName, true);
    },
    async reserveNumbersIfLow() {
      const { assignment } = store.getState();
      if (assignment === null || assignment.isRetired) return;
      if (countRangeNumbers(getUnusedRanges(assignment)) < MIN_RESERVED_NUMBER_COUNT)
        await reserveBlock(assignment.name, false);
    },
  };
}
