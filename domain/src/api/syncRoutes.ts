import { z } from 'zod';
import { itemSchema } from '../catalogue/item';
import { countSchema, dateSchema, idSchema, timestampSchema } from '../common/fields';
import { customerSchema } from '../customer/customer';
import { MAX_PUSH_RECORDS } from '../limits';
import { loyaltyRuleSchema } from '../loyalty/loyalty';
import { priceListSchema } from '../pricing/priceList';
import { numberRangeSchema } from '../register/numberRanges';
import {
  deviceStatusSchema,
  registerAssignmentSchema,
  registerNameSchema,
  registerStatusSchema,
  voidedRangeSchema,
} from '../register/register';
import { memberSchema } from '../shop/member';
import { shopSchema } from '../shop/shop';
import { pushResultSchema } from '../sync/records';
import { emptyInputSchema, revisionParameterSchema, type RouteTable } from './routeDefinition';

/** The small, shop-wide data that every device keeps whole. */
export const shopProfileSchema = z.object({
  shop: shopSchema,
  /** The member who made the request. */
  member: memberSchema,
  /** By member id, the names of current and removed members. */
  memberNames: z.record(idSchema, z.string()),
  /** The earliest `businessDay` among the sales that are in no Z yet. */
  earliestOpenDay: dateSchema.nullable(),
  loyaltyRule: loyaltyRuleSchema,
});
export type ShopProfile = z.infer<typeof shopProfileSchema>;

export const syncRoutes = {
  pushRecords: {
    method: 'POST',
    path: '/sync/push',
    access: 'member',
    // Each record is validated on its own, so that a malformed one blocks no other.
    input: z.object({
      records: z.array(z.unknown()).max(MAX_PUSH_RECORDS),
      deviceStatus: deviceStatusSchema.optional(),
    }),
    output: z.object({ results: z.array(pushResultSchema), register: registerAssignmentSchema.nullable() }),
  },
  pullChanges: {
    method: 'GET',
    path: '/sync',
    access: 'member',
    input: z.object({
      since: revisionParameterSchema.default(0),
      profile: z.enum(['changed', 'always']).default('changed'),
    }),
    output: z.object({
      /** The `since` of the next pull. It is below the request's only if the database was restored from a backup. */
      revision: z.int(),
      hasMore: z.boolean(),
      items: z.array(itemSchema),
      customers: z.array(customerSchema),
      priceLists: z.array(priceListSchema),
      /** Null if it has not changed after `since`, unless the request's `profile` is `always`. */
      profile: shopProfileSchema.nullable(),
      /** The number of items and customers in the shop, for download progress. */
      rowCount: countSchema,
      serverTime: timestampSchema,
    }),
  },
  reserveNumbers: {
    method: 'POST',
    path: '/sale-numbers/block',
    access: 'member',
    input: z.object({
      requestId: idSchema,
      /** Names a new or reactivated register. An active one keeps its name. */
      deviceName: registerNameSchema,
      /** Without it, a retired register is refused. */
      shouldReactivate: z.boolean().default(false),
    }),
    output: numberRangeSchema.extend({ register: registerAssignmentSchema }),
  },
  listRegisters: {
    method: 'GET',
    path: '/registers',
    access: 'owner',
    input: emptyInputSchema,
    output: z.object({ registers: z.array(registerStatusSchema), voidedRanges: z.array(voidedRangeSchema) }),
  },
  renameRegister: {
    method: 'PUT',
    path: '/registers/:deviceId',
    access: 'owner',
    input: z.object({ deviceId: idSchema, name: registerNameSchema }),
    output: z.void(),
  },
  retireRegister: {
    method: 'POST',
    path: '/registers/:deviceId/retire',
    access: 'owner',
    input: z.object({ deviceId: idSchema }),
    output: z.void(),
  },
} as const satisfies RouteTable;
