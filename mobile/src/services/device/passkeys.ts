import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import { AppError, type AppErrorCode } from '../appError';
import type { Passkeys } from '../services';

const ERROR_CODES: Partial<Record<string, AppErrorCode>> = {
  UserCancelled: 'passkey_cancelled',
  Interrupted: 'passkey_cancelled',
  TimedOut: 'passkey_cancelled',
  NoCredentials: 'passkey_missing',
  CredentialAlreadyExists: 'passkey_exists',
};

function throwPasskeyError(cause: PasskeyError): never {
  throw new AppError(ERROR_CODES[cause.error] ?? 'passkey_unsupported', { cause });
}

export const nativePasskeys: Passkeys = {
  create: (options) => Passkey.create(options as PasskeyCreateRequest).catch(throwPasskeyError),
  get: (options) => Passkey.get(options as PasskeyGetRequest).catch(throwPasskeyError),
};
