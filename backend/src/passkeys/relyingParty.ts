import type { ServerContext } from '../context';

/** The apps and sites that may use this server's passkeys. */
export interface PasskeyClients {
  /** Each is `<team id>.<bundle identifier>`. */
  iosAppIds: readonly string[];
  androidPackage: string;
  /** SHA-256 fingerprints of the signing certificates, as colon-separated hexadecimal. */
  androidFingerprints: readonly string[];
  /** Web origins besides that of `PUBLIC_URL`. */
  webOrigins: readonly string[];
}

export function getRelyingPartyId({ publicUrl }: ServerContext): string {
  return new URL(publicUrl).hostname;
}

/** iOS reports the associated domain as the origin. Android reports a hash of the app's signing certificate. */
export function listAllowedOrigins(context: ServerContext): string[] {
  const { androidFingerprints, webOrigins } = context.passkeyClients;
  const androidOrigins = androidFingerprints.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return [
    new URL(context.publicUrl).origin,
    `https://${getRelyingPartyId(context)}`,
    ...androidOrigins,
    ...webOrigins,
  ];
}
