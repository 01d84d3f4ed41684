import {
  verifyRegistrationResponse,
  type RegistrationResponseJSON,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import type { ChallengeExpectations } from './challenges';

/** ES256 and RS256, which every platform authenticator supports. */
export const SUPPORTED_ALGORITHM_IDS = [-7, -257];
/** The limit set by WebAuthn. */
const MAX_CREDENTIAL_ID_BYTES = 1023;

/**
 * Registration asks for no attestation, to which a device answers with none or with a self-signature. Given
 * certificates, the library would download the revocation lists that they name, from addresses of the client's choice.
 */
function assertNoCertificates({ response }: RegistrationResponseJSON): void {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  const format = attestation.get('fmt');
  const isSelfSigned = format === 'packed' && attestation.get('attStmt').get('x5c') === undefined;
  if (format !== 'none' && !isSelfSigned) throw new Error('attestation certificates are not accepted');
}

/** Returns the new credential. Rejects if `response` is malformed or does not meet `expectations`. */
export async function verifyRegistration(
  response: RegistrationResponseJSON,
  expectations: ChallengeExpectations,
): Promise<WebAuthnCredential> {
  assertNoCertificates(response);
  const { registrationInfo } = await verifyRegistrationResponse({
    ...expectations,
    response,
    supportedAlgorithmIDs: SUPPORTED_ALGORITHM_IDS,
  });
  if (registrationInfo === undefined) throw new Error('the attestation is invalid');
  const { credential } = registrationInfo;
  if (Buffer.byteLength(credential.id, 'base64url') > MAX_CREDENTIAL_ID_BYTES)
    throw new Error(`the credential id must have at most ${MAX_CREDENTIAL_ID_BYTES} bytes`);
  return credential;
}
