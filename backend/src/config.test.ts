import { expect, it } from 'vitest';
import { PRODUCTION_ENVIRONMENT } from '../test/backendProcess';
import { readConfig, serverConfigSchema } from './config';

const REQUIRED_VARIABLES = {
  ...PRODUCTION_ENVIRONMENT,
  DATABASE_URL: 'postgres://muselet@localhost/muselet',
};

const readServerConfig = (variables) =>
  readConfig(serverConfigSchema, { ...REQUIRED_VARIABLES, ...variables });

it.each(Object.keys(REQUIRED_VARIABLES))('has no default for %s', (name) => {
  expect(() => readServerConfig({ [name]: undefined })).toThrow(`${name} is not set`);
  expect(() => readServerConfig({ [name]: '' })).toThrow(`${name} is not set`);
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/muselet'],
  ['DATABASE_URL', 'postgres://muselet:pass/word@localhost/muselet'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['SMTP_URL', 'smtp:mail.example.com'],
  ['MAIL_FROM', 'Muselet'],
  ['PUBLIC_URL', 'muselet.example'],
  ['AUTH_SECRET', 'too-short'],
  ['SIGNUP_ALLOWLIST', 'owner@example.com, *.example.com, example.org'],
  ['PORT', '70000'],
  ['HOST', 'localhost:3000'],
  ['TRUSTED_PROXIES', 'true'],
  ['IOS_APP_IDS', 'app.muselet.register'],
  ['ANDROID_CERT_FINGERPRINTS', '12:34'],
  ['LOG_LEVEL', 'verbose'],
])('reports %s=%s on one line, by name and without the value', (name, value) => {
  const readInvalidConfig = () => readServerConfig({ [name]: value });

  expect(readInvalidConfig).toThrow(new RegExp(`^${name} is invalid: must .*$`));
  expect(readInvalidConfig).not.toThrow(value);
});

it('reports every problem at once', () => {
  expect(() => readServerConfig({ SMTP_URL: undefined, PORT: 'http' })).toThrow(
    'SMTP_URL is not set\nPORT is invalid: must be a port number',
  );
});

it('uses the default of an optional variable that is empty', () => {
  expect(readServerConfig({ PORT: '', HOST: '', LOG_LEVEL: '', TRUSTED_PROXIES: '' })).toMatchObject({
    PORT: 3000,
    HOST: '0.0.0.0',
    LOG_LEVEL: 'info',
    TRUSTED_PROXIES: [],
  });
});

it.each([
  ['SIGNUP_ALLOWLIST', ' A@Example.com, b@example.com,', ['a@example.com', 'b@example.com']],
  ['TRUSTED_PROXIES', '127.0.0.1, ::1, 10.0.0.0/8', ['127.0.0.1', '::1', '10.0.0.0/8']],
  ['HOST', '::', '::'],
  ['DATABASE_URL', 'postgres:///muselet?host=/run/postgresql', 'postgres:///muselet?host=/run/postgresql'],
])('reads %s=%s', (name, value, expectedValue) => {
  expect(readServerConfig({ [name]: value })[name]).toEqual(expectedValue);
});
