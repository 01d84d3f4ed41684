import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { z } from 'zod';
import { createSession } from '../auth/sessions';
import { canSignIn } from '../auth/users';
import type { Handlers } from '../http/handlerTypes';
import { consumeChallenge, createPasskeyRefusal, storeChallenge } from './challenges';
import { getRelyingPartyId } from './relyingParty';
import { SUPPORTED_ALGORITHM_IDS, verifyRegistration } from './verifyRegistration';

const credentialIdSchema = z.object({ id: z.base64url().max(2000) });

/** The library throws on every malformed or mismatched credential. */
function refuseCredential(error: Error): never {
  throw createPasskeyRefusal(error.message);
}

export const passkeyHandlers = {
  async startPasskeyRegistration(context) {
    const { db, user } = context;
    const options = await generateRegistrationOptions({
      rpName: 'Muselet',
      rpID: getRelyingPartyId(context),
      userID: new TextEncoder().encode(user.id),
      userName: user.email,
      userDisplayName: user.email,
      supportedAlgorithmIDs: SUPPORTED_ALGORITHM_IDS,
      excludeCredentials: await db
        .selectFrom('passkeys')
        .select('credentialId as id')
        .where('userId', '=', user.id)
        .execute(),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
    return storeChallenge(context, user.id, options);
  },

  async finishPasskeyRegistration(context, { challengeId, credential, name }) {
    const { db, user, clock } = context;
    const expectations = await consumeChallenge(context, user.id, challengeId);
    const {
      id: credentialId,
      publicKey,
      counter,
    } = await verifyRegistration(credential as RegistrationResponseJSON, expectations).catch(
      refuseCredential,
    );

    await db
      .insertInto('passkeys')
      .values({
        userId: user.id,
        credentialId,
        publicKey: Buffer.from(publicKey),
        counter,
        name,
        createdAt: clock.now().toISOString(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => createPasskeyRefusal('the credential is already registered'));
  },

  // No address is asked for: the device offers the passkeys that it holds, so nothing reveals which accounts exist.
  async startPasskeySignIn(context) {
    return storeChallenge(
      context,
      null,
      await generateAuthenticationOptions({ rpID: getRelyingPartyId(context), userVerification: 'required' }),
    );
  },

  async finishPasskeySignIn(context, { challengeId, credential }) {
    const { db, clock } = context;
    const expectations = await consumeChallenge(context, null, challengeId);
    const passkey = await db
      .selectFrom('passkeys')
      .innerJoin('users', 'users.id', 'userId')
      .selectAll('passkeys')
      .select('email')
      .where('credentialId', '=', credentialIdSchema.safeParse(credential).data?.id ?? '')
      .executeTakeFirst();
    if (passkey === undefined || !(await canSignIn(context, passkey.email)))
      throw createPasskeyRefusal('the credential is unknown');

    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      ...expectations,
      response: credential as AuthenticationResponseJSON,
      credential: {
        id: passkey.credentialId,
        publicKey: new Uint8Array(passkey.publicKey),
        counter: passkey.counter,
      },
    }).catch(refuseCredential);
    if (!verified) throw createPasskeyRefusal('the signature is invalid');

    await db
      .updateTable('passkeys')
      .set({ counter: authenticationInfo.newCounter, lastUsedAt: clock.now().toISOString() })
      .where('id', '=', passkey.id)
      .execute();
    return createSession(context, passkey.userId);
  },

  async listPasskeys({ db, user }) {
    return {
      passkeys: await db
        .selectFrom('passkeys')
        .select(['id', 'name', 'createdAt', 'lastUsedAt'])
        .where('userId', '=', user.id)
        .orderBy('createdAt')
        .execute(),
    };
  },

  async removePasskey({ db, user }, { id }) {
    await db.deleteFrom('passkeys').where('userId', '=', user.id).where('id', '=', id).execute();
  },
} satisfies Partial<Handlers>;
