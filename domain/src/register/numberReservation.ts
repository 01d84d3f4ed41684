import { ApiError } from '../api/errors';
import { mergeRanges, type NumberRange } from './numberRanges';
import type { Register } from './register';

const NUMBER_BLOCK_SIZE = 500;
/** A register reserves another block when fewer numbers than this remain. */
export const MIN_RESERVED_NUMBER_COUNT = 400;

interface ReservationRequest {
  deviceId: string;
  deviceName: string;
  shouldReactivate: boolean;
  now: string;
}

function createRegister({ deviceId, deviceName, now }: ReservationRequest): Register {
  return {
    deviceId,
    name: deviceName,
    numberRanges: [],
    lastSeenAt: now,
    lastEmptyOutboxAt: null,
    parkedOrderCount: 0,
    pendingRecordCount: 0,
    lastSaleNumber: null,
    highestUsedNumber: 0,
    settledThroughNumber: 0,
    voidedThroughNumber: 0,
    retiredAt: null,
  };
}

/** Gives the block after `lastReservedNumber` to the device, which becomes a register if `stored` is undefined. */
export function reserveNumberBlock(
  stored: Register | undefined,
  lastReservedNumber: number,
  request: ReservationRequest,
): { block: NumberRange; register: Register } {
  const register = stored ?? createRegister(request);
  const isRetired = register.retiredAt !== null;
  if (isRetired && !request.shouldReactivate) {
    throw new ApiError('register_retired', 'The register is retired; set shouldReactivate to use it again');
  }
  const block = { firstNumber: lastReservedNumber + 1, lastNumber: lastReservedNumber + NUMBER_BLOCK_SIZE };
  return {
    block,
    register: {
      ...register,
      name: isRetired ? request.deviceName : register.name,
      numberRanges: mergeRanges([...register.numberRanges, block]),
      lastSeenAt: request.now,
      retiredAt: null,
    },
  };
}
