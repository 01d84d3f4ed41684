import { z } from 'zod';
import { countSchema, createRequiredTextSchema, idSchema, timestampSchema } from '../common/fields';
import { MAX_LABEL_LENGTH } from '../limits';
import { accountRoutes } from './accountRoutes';
import { emptyInputSchema, idInputSchema, type RouteTable } from './routeDefinition';

/** WebAuthn options and credentials, in their JSON form. The backend's WebAuthn library validates them. */
const webAuthnJsonSchema = z
  .custom<object>((value) => typeof value === 'object' && value !== null, 'must be an object')
  .meta({ type: 'object' });

const challengeSchema = z.object({ challengeId: idSchema, options: webAuthnJsonSchema });
const challengeAnswerSchema = z.object({ challengeId: idSchema, credential: webAuthnJsonSchema });

const passkeySchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type PasskeySummary = z.infer<typeof passkeySchema>;

export const passkeyRoutes = {
  startPasskeyRegistration: {
    method: 'POST',
    path: '/auth/passkey/registration-options',
    access: 'user',
    input: emptyInputSchema,
    output: challengeSchema,
  },
  finishPasskeyRegistration: {
    method: 'POST',
    path: '/auth/passkey/register',
    access: 'user',
    input: challengeAnswerSchema.extend({ name: createRequiredTextSchema(MAX_LABEL_LENGTH) }),
    output: z.void(),
  },
  startPasskeySignIn: {
    method: 'POST',
    path: '/auth/passkey/options',
    access: 'public',
    isRateLimitedByIp: true,
    input: emptyInputSchema,
    output: challengeSchema,
  },
  finishPasskeySignIn: {
    method: 'POST',
    path: '/auth/passkey/verify',
    access: 'public',
    isRateLimitedByIp: true,
    input: challengeAnswerSchema,
    output: accountRoutes.verifyCode.output,
  },
  listPasskeys: {
    method: 'GET',
    path: '/me/passkeys',
    access: 'user',
    input: emptyInputSchema,
    output: z.object({ passkeys: z.array(passkeySchema) }),
  },
  removePasskey: {
    method: 'DELETE',
    path: '/me/passkeys/:id',
    access: 'user',
    input: idInputSchema,
    output: z.void(),
  },
  signOutOtherDevices: {
    method: 'POST',
    path: '/me/sign-out-others',
    access: 'user',
    input: emptyInputSchema,
    output: z.object({ sessionCount: countSchema }),
  },
  getAppleAssociation: {
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    access: 'public',
    input: emptyInputSchema,
    output: z.object({ webcredentials: z.object({ apps: z.array(z.string()) }) }),
  },
  getAndroidAssociation: {
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    access: 'public',
    input: emptyInputSchema,
    output: z.array(z.object({ relation: z.array(z.string()), target: z.looseObject({}) })),
  },
} as const satisfies RouteTable;
