import { ShopClient } from '@muselet/dev/shopClient';
import { randomBytes } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { BOUNDARY_VALUES, listFieldPaths, replaceField } from '../../test/inputMutations';
import { getOutcome } from '../../test/rawRequests';
import { SoftwareAuthenticator } from '../../test/softwareAuthenticator';
import { setUpTestBackend } from '../../test/testBackend';

const FINGERPRINT = Array(32).fill('FF').join(':');
const MISMATCHED_SETTINGS = [
  { origin: 'https://other.example' },
  { origin: `android:apk-key-hash:${'A'.repeat(43)}` },
  { relyingPartyId: 'other.example' },
  { isUserVerified: false },
];

const backend = setUpTestBackend(() => ({
  signupAllowlist: ['listed@example.com'],
  passkeyClients: {
    iosAppIds: ['ABCDE12345.app.muselet.register'],
    androidPackage: 'app.muselet.register',
    androidFingerprints: [FINGERPRINT],
    webOrigins: [],
  },
}));
let owner;

beforeAll(async () => {
  owner = await ShopClient.createShop(backend, {}, 'listed@example.com');
});

async function createUserWithPasskey() {
  const user = await owner.addMember('cashier');
  const authenticator = new SoftwareAuthenticator();
  await authenticator.registerPasskey(user);
  return { user, authenticator };
}

const startSignIn = () => backend.api.request('startPasskeySignIn', {});
const finishSignIn = (answer) => getOutcome(backend.api.request('finishPasskeySignIn', answer));
const startRegistration = (user) => user.request('startPasskeyRegistration', {});
const finishRegistration = (user, answer) =>
  getOutcome(user.request('finishPasskeyRegistration', { ...answer, name: 'Phone' }));

describe('registration', () => {
  it('asks for a discoverable, verified passkey that the device does not hold yet', async () => {
    const { user, authenticator } = await createUserWithPasskey();

    expect((await startRegistration(user)).options).toMatchObject({
      rp: { id: 'localhost' },
      attestation: 'none',
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      excludeCredentials: [{ id: authenticator.credentialId.toString('base64url') }],
    });
  });

  it.each(MISMATCHED_SETTINGS)('refuses %j', async (settings) => {
    expect(await getOutcome(new SoftwareAuthenticator().registerPasskey(owner, settings))).toBe(
      'passkey_refused',
    );
  });

  it("refuses another user's challenge and a sign-in challenge", async () => {
    for (const challenge of [
      await startRegistration(await owner.addMember('cashier')),
      await startSignIn(),
    ]) {
      const answer = new SoftwareAuthenticator().createAttestation(challenge);
      expect(await finishRegistration(owner, answer)).toBe('passkey_refused');
    }
  });

  it("cannot replace another user's credential", async () => {
    const { authenticator } = await createUserWithPasskey();
    const copy = new SoftwareAuthenticator(authenticator.credentialId);

    expect(await getOutcome(copy.registerPasskey(owner))).toBe('passkey_refused');
    expect(await getOutcome(authenticator.signIn(backend.api))).toBe('ok');
  });

  it.each([
    [1023, 'ok'],
    [1024, 'passkey_refused'],
    [4000, 'passkey_refused'],
    [0, 'passkey_refused'],
  ])('of a credential id of %i bytes gives %s', async (byteCount, expectedOutcome) => {
    expect(await getOutcome(new SoftwareAuthenticator(randomBytes(byteCount)).registerPasskey(owner))).toBe(
      expectedOutcome,
    );
  });

  it('refuses attestation certificates without reading them', async () => {
    const settings = {
      attestationFormat: 'android-key',
      attestationStatement: new Map([['x5c', [randomBytes(8)]]]),
    };

    await expect(new SoftwareAuthenticator().registerPasskey(owner, settings)).rejects.toThrow(
      'attestation certificates are not accepted',
    );
  });
});

describe('sign-in', () => {
  it.each([
    ['iOS', 'https://localhost'],
    ['Android', `android:apk-key-hash:${'_'.repeat(42)}8`],
  ])("opens a session of the passkey's user from the %s app", async (_platform, origin) => {
    const { user, authenticator } = await createUserWithPasskey();

    const session = await authenticator.signIn(backend.api, { origin });

    expect(await backend.api.request('listMyShops', {}, session)).toMatchObject({
      shops: [{ member: user.member }],
    });
  });

  it.each(MISMATCHED_SETTINGS)('refuses %j', async (settings) => {
    const { authenticator } = await createUserWithPasskey();

    expect(await getOutcome(authenticator.signIn(backend.api, settings))).toBe('passkey_refused');
  });

  it('accepts an assertion once', async () => {
    const { authenticator } = await createUserWithPasskey();
    const answer = authenticator.createAssertion(await startSignIn());
    const { challengeId } = await startSignIn();

    expect((await Promise.all([answer, answer].map(finishSignIn))).toSorted()).toEqual([
      'ok',
      'passkey_refused',
    ]);
    expect(await finishSignIn({ ...answer, challengeId })).toBe('passkey_refused');
  });

  it('refuses a challenge after five minutes', async () => {
    const { authenticator } = await createUserWithPasskey();
    const answer = authenticator.createAssertion(await startSignIn());
    backend.clock.advanceTime(5 * 60_000);

    expect(await finishSignIn(answer)).toBe('passkey_refused');
  });

  it('refuses the signature of another key', async () => {
    const { authenticator } = await createUserWithPasskey();
    const copy = new SoftwareAuthenticator(authenticator.credentialId);

    expect(await getOutcome(copy.signIn(backend.api))).toBe('passkey_refused');
  });

  it('requires the signature counter to increase once it is above zero', async () => {
    const { authenticator } = await createUserWithPasskey();
    const outcomes = [];
    for (const counter of [0, 0, 5, 5])
      outcomes.push(await getOutcome(authenticator.signIn(backend.api, { counter })));

    expect(outcomes).toEqual(['ok', 'ok', 'ok', 'passkey_refused']);
  });

  it('refuses a user who is no longer in any shop', async () => {
    const { user, authenticator } = await createUserWithPasskey();
    await owner.request('removeMember', { id: user.member.id });

    expect(await getOutcome(authenticator.signIn(backend.api))).toBe('passkey_refused');
  });
});

it('never fails on a boundary value in a field of a credential', async () => {
  const { user, authenticator } = await createUserWithPasskey();
  const outcomes = new Set();
  async function submitMutations(createAnswer, submitAnswer) {
    for (const path of listFieldPaths((await createAnswer()).credential)) {
      for (const value of BOUNDARY_VALUES)
        outcomes.add(await submitAnswer(replaceField(await createAnswer(), ['credential', ...path], value)));
    }
  }

  await submitMutations(async () => authenticator.createAssertion(await startSignIn()), finishSignIn);
  await submitMutations(
    async () => new SoftwareAuthenticator().createAttestation(await startRegistration(user)),
    (answer) => finishRegistration(user, answer),
  );

  expect([...outcomes]).toEqual(['passkey_refused']);
});

it('lists a passkey with its last use until it is removed', async () => {
  backend.clock.setTime('2027-01-08T10:00:00.000Z');
  const { user, authenticator } = await createUserWithPasskey();
  backend.clock.advanceTime(60_000);
  await authenticator.signIn(backend.api);
  const { passkeys } = await user.request('listPasskeys', {});

  await user.request('removePasskey', { id: passkeys[0].id });

  expect(passkeys).toMatchObject([
    { name: 'Phone', createdAt: '2027-01-08T10:00:00.000Z', lastUsedAt: '2027-01-08T10:01:00.000Z' },
  ]);
  expect(await user.request('listPasskeys', {})).toEqual({ passkeys: [] });
  expect(await getOutcome(authenticator.signIn(backend.api))).toBe('passkey_refused');
});

it.each([
  ['apple-app-site-association', { webcredentials: { apps: ['ABCDE12345.app.muselet.register'] } }],
  [
    'assetlinks.json',
    [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: 'app.muselet.register',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ],
  ],
])('serves %s as JSON from the configuration', async (fileName, expectedBody) => {
  const response = await fetch(`${backend.url}/.well-known/${fileName}`, { redirect: 'error' });

  expect(response.headers.get('content-type')).toMatch(/^application\/json/);
  expect(await response.json()).toEqual(expectedBody);
});
