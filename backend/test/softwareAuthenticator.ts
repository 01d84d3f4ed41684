import type { ShopClient } from '@muselet/dev/shopClient';
import type { Api, RouteOutput } from '@muselet/domain';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredential: 0x40 };

const DEFAULT_SETTINGS = {
  origin: 'https://localhost',
  relyingPartyId: 'localhost',
  isUserVerified: true,
  counter: 0,
  attestationFormat: 'none',
  attestationStatement: new Map(),
};
type Settings = typeof DEFAULT_SETTINGS;
type Challenge = RouteOutput<'startPasskeySignIn'>;

function encodeInteger(value: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

function buildAuthenticatorData(settings: Settings, extraFlags = 0): Buffer {
  return Buffer.concat([
    hash('sha256', settings.relyingPartyId, 'buffer'),
    encodeInteger(FLAGS.userPresent | (settings.isUserVerified ? FLAGS.userVerified : 0) | extraFlags, 1),
    encodeInteger(settings.counter, 4),
  ]);
}

function buildClientData(type: string, { options }: Challenge, { origin }: Settings): Buffer {
  return Buffer.from(JSON.stringify({ type, challenge: options['challenge'], origin }));
}

/** Holds one ES256 passkey and answers WebAuthn challenges with it. */
export class SoftwareAuthenticator {
  private readonly keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  constructor(readonly credentialId = randomBytes(16)) {}

  private buildAnswer({ challengeId }: Challenge, fields: Record<string, Uint8Array>) {
    const id = this.credentialId.toString('base64url');
    const response = Object.fromEntries(
      Object.entries(fields).map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64url')]),
    );
    return { challengeId, credential: { id, rawId: id, type: 'public-key', response } };
  }

  /** Returns the public key in COSE format (RFC 9053). */
  private encodePublicKey(): Uint8Array {
    const { x, y } = this.keys.publicKey.export({ format: 'jwk' });
    return isoCBOR.encode(
      new Map<number, number | Uint8Array>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, 'base64url')],
        [-3, Buffer.from(y, 'base64url')],
      ]),
    );
  }

  createAttestation(challenge: Challenge, overrides: Partial<Settings> = {}) {
    const settings = { ...DEFAULT_SETTINGS, ...overrides };
    const authData = Buffer.concat([
      buildAuthenticatorData(settings, FLAGS.attestedCredential),
      Buffer.alloc(16),
      encodeInteger(this.credentialId.length, 2),
      this.credentialId,
      this.encodePublicKey(),
    ]);
    const attestation = { fmt: settings.attestationFormat, attStmt: settings.attestationStatement, authData };
    return this.buildAnswer(challenge, {
      clientDataJSON: buildClientData('webauthn.create', challenge, settings),
      attestationObject: isoCBOR.encode(new Map(Object.entries(attestation))),
    });
  }

  createAssertion(challenge: Challenge, overrides: Partial<Settings> = {}) {
    const settings = { ...DEFAULT_SETTINGS, ...overrides };
    const clientDataJSON = buildClientData('webauthn.get', challenge, settings);
    const authenticatorData = buildAuthenticatorData(settings);
    const signedBytes = Buffer.concat([authenticatorData, hash('sha256', clientDataJSON, 'buffer')]);
    const signature = sign('sha256', signedBytes, this.keys.privateKey);
    return this.buildAnswer(challenge, { clientDataJSON, authenticatorData, signature });
  }

  async registerPasskey(client: ShopClient, overrides?: Partial<Settings>) {
    const answer = this.createAttestation(await client.request('startPasskeyRegistration', {}), overrides);
    await client.request('finishPasskeyRegistration', { ...answer, name: 'Phone' });
  }

  async signIn(api: Api, overrides?: Partial<Settings>) {
    const answer = this.createAssertion(await api.request('startPasskeySignIn', {}), overrides);
    return api.request('finishPasskeySignIn', answer);
  }
}
