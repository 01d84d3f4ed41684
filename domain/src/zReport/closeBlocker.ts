import { z } from 'zod';
import { countSchema, idSchema, timestampSchema } from '../common/fields';
import { rejectedSaleSchema } from '../sync/rejectedRecord';

const registerBlockerSchema = z.object({
  deviceId: idSchema,
  registerName: z.string(),
  isSilent: z.boolean(),
  lastSeenAt: timestampSchema,
});

export const closeBlockerSchema = z.discriminatedUnion('code', [
  registerBlockerSchema.extend({ code: z.literal('parked_orders'), count: countSchema }),
  registerBlockerSchema.extend({ code: z.literal('unsynced_sales'), count: countSchema }),
  registerBlockerSchema.extend({ code: z.literal('device_unreachable') }),
  z.object({ code: z.literal('rejected_sales'), sales: z.array(rejectedSaleSchema) }),
  z.object({ code: z.literal('totals_changed') }),
]);
export type CloseBlocker = z.infer<typeof closeBlockerSchema>;
