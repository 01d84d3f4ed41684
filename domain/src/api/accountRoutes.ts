import { z } from 'zod';
import { emailSchema, idSchema } from '../common/fields';
import { languageSchema } from '../common/language';
import { membershipSchema } from '../shop/member';
import { shopFieldsSchema, shopSchema } from '../shop/shop';
import { emptyInputSchema, type RouteTable } from './routeDefinition';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * 60_000;

const refreshInputSchema = z.object({ refreshToken: z.string().max(200) });

export const accountRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    access: 'public',
    input: emptyInputSchema,
    output: z.object({ status: z.literal('ok') }),
  },
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    isRateLimitedByIp: true,
    input: z.object({ email: emailSchema, language: languageSchema.default('fr') }),
    output: z.void(),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    isRateLimitedByIp: true,
    input: z.object({ email: emailSchema, code: z.string().trim().max(20) }),
    output: z.object({ accessToken: z.string(), refreshToken: z.string(), shops: z.array(membershipSchema) }),
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    input: refreshInputSchema,
    output: z.object({ accessToken: z.string() }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'public',
    input: refreshInputSchema,
    output: z.void(),
  },
  listMyShops: {
    method: 'GET',
    path: '/me/shops',
    access: 'user',
    input: emptyInputSchema,
    output: z.object({ shops: z.array(membershipSchema) }),
  },
  createShop: {
    method: 'POST',
    path: '/shops',
    access: 'user',
    // A retry with the same `requestId` returns the shop that the first request created.
    input: shopFieldsSchema.extend({ requestId: idSchema.optional() }),
    output: membershipSchema,
  },
  updateShop: {
    method: 'PUT',
    path: '/shop',
    access: 'owner',
    input: shopFieldsSchema,
    output: shopSchema,
  },
} as const satisfies RouteTable;
