import type { RouteName } from '@muselet/domain';

/** The routes that the fake refuses, each with the part of the backend that it needs. */
export const UNSUPPORTED_ROUTES = {
  searchProducts: 'the product base file',
  previewImport: 'the spreadsheet reader',
  runImport: 'the spreadsheet reader',
  getImportProgress: 'the spreadsheet reader',
  exportList: 'the spreadsheet writer',
  exportAccounts: 'the spreadsheet writer',
  downloadInvoice: 'the PDF writer',
  emailInvoice: 'the PDF writer',
  sendTestMessage: 'the campaign mailer',
  getUnsubscribePage: 'the campaign mailer',
  unsubscribe: 'the campaign mailer',
  startPasskeyRegistration: 'WebAuthn',
  finishPasskeyRegistration: 'WebAuthn',
  startPasskeySignIn: 'WebAuthn',
  finishPasskeySignIn: 'WebAuthn',
  listPasskeys: 'WebAuthn',
  removePasskey: 'WebAuthn',
  getAppleAssociation: 'WebAuthn',
  getAndroidAssociation: 'WebAuthn',
} satisfies Partial<Record<RouteName, string>>;

export type UnsupportedRouteName = keyof typeof UNSUPPORTED_ROUTES;

export function isUnsupportedRoute(name: RouteName): name is UnsupportedRouteName {
  return name in UNSUPPORTED_ROUTES;
}
