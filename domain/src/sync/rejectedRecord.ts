import { z } from 'zod';
import { centsSchema, idSchema, serialNumberSchema, timestampSchema } from '../common/fields';
import { MAX_SALE_PAYMENTS } from '../limits';
import { paymentSchema } from '../payment/payment';
import { rejectionCodeSchema, type RejectionCode } from './records';

const tendersSchema = z.array(paymentSchema.pick({ method: true, amountCents: true })).max(MAX_SALE_PAYMENTS);

/** What could be read from a sale that the server refused. */
export const rejectedSaleSchema = z.object({
  /** The SHA-256 of the record as it was sent. */
  digest: z.string(),
  saleId: idSchema.nullable(),
  number: serialNumberSchema.nullable(),
  grossCents: centsSchema.nullable(),
  payments: tendersSchema,
  deviceId: idSchema,
  code: rejectionCodeSchema,
  rejectedAt: timestampSchema,
});
export type RejectedSale = z.infer<typeof rejectedSaleSchema>;

export interface RejectedRecord {
  digest: string;
  code: RejectionCode;
  /** The record as JSON text. A record that can hold personal data is reduced to its type and id. */
  payload: string;
  sale: RejectedSale | null;
}

const EMPTY_DATA = { id: null, number: null, deviceId: null, grossCents: null, payments: [] };

const partialRecordSchema = z
  .object({
    type: z.string().catch(''),
    data: z
      .object({
        id: idSchema.nullable().catch(null),
        number: serialNumberSchema.nullable().catch(null),
        deviceId: idSchema.nullable().catch(null),
        grossCents: centsSchema.nullable().catch(null),
        payments: tendersSchema.catch([]),
      })
      .catch(EMPTY_DATA),
  })
  .catch({ type: '', data: EMPTY_DATA });

/** Reads the identifying fields of a record that may be malformed. An unreadable field is null. */
export function readPartialRecord(rawRecord: unknown): z.infer<typeof partialRecordSchema> {
  return partialRecordSchema.parse(rawRecord);
}
