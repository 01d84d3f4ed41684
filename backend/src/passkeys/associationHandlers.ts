import type { Handlers } from '../http/handlerTypes';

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
