import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlerTypes';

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

export const associationHandlers = {
  getAppleAssociation: ({ passkeyClients }) =>
    Promise.resolve({ webcredentials: { apps: [...passkeyClients.iosAppIds] } }),

  getAndroidAssociation({ passkeyClients: { androidPackage, androidFingerprints } }) {
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
      target: {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidFingerprints,
      },
    };
    return Promise.resolve(androidFingerprints.length === 0 ? [] : [statement]);
  },
} satisfies Partial<Handlers>;
