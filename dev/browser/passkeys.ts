import { AppError, type AppErrorCode } from '@muselet/mobile/src/services/appError';
import type { Passkeys } from '@muselet/mobile/src/services/services';
import {
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/browser';

const ERROR_CODES: Partial<Record<string, AppErrorCode>> = {
  NotAllowedError: 'passkey_cancelled',
  InvalidStateError: 'passkey_exists',
};

function throwPasskeyError(cause: Error): never {
  throw new AppError(ERROR_CODES[cause.name] ?? 'passkey_unsupported', { cause });
}

export const browserPasskeys: Passkeys = {
  create: (options) =>
    startRegistration({ optionsJSON: options as PublicKeyCredentialCreationOptionsJSON }).catch(
      throwPasskeyError,
    ),
  get: (options) =>
    startAuthentication({ optionsJSON: options as PublicKeyCredentialRequestOptionsJSON }).catch(
      throwPasskeyError,
    ),
};
