import { emailSchema } from '@muselet/domain';
import { isIP } from 'node:net';
import { z } from 'zod';

const MIN_AUTH_SECRET_LENGTH = 32;

const listSchema = z.string().transform((text) => text.split(/[\s,;]+/).filter((entry) => entry !== ''));

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z
    .string()
    .regex(/^([^<>]*<[^@\s]+@[^@\s]+>|[^@\s<>]+@[^@\s<>]+)$/, 'must be an address or "Name <address>"'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' }),
  AUTH_SECRET: z
    .string()
    .min(MIN_AUTH_SECRET_LENGTH, `must have at least ${MIN_AUTH_SECRET_LENGTH} characters`),
  SIGNUP_ALLOWLIST: z
    .string()
    .toLowerCase()
    .pipe(listSchema)
    .refine(
      (entries) =>
        entries.length > 0 && entries.every((entry) => entry === '*' || emailSchema.validate(entry)),
      'must be * or a comma-separated list of emails',
    ),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  HOST: z
    .string()
    .refine((host) => isIP(host) !== 0 || z.hostname().validate(host), 'must be an IP address or a host name')
    .default('0.0.0.0'),
  TRUSTED_PROXIES: listSchema
    .pipe(
      z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be IP addresses or CIDR ranges')),
    )
    .default([]),
  IOS_APP_IDS: listSchema
    .pipe(z.array(z.string().regex(/^[A-Z0-9]{10}\.\S+$/, 'must be <team id>.<bundle identifier>')))
    .default([]),
  ANDROID_PACKAGE: z.string().default('app.muselet.register'),
  ANDROID_CERT_FINGERPRINTS: listSchema
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be SHA-256 fingerprints such as AB:CD:…'),
      ),
    )
    .default([]),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug'], 'must be error, warn, info or debug').default('info'),
});

/** An empty variable counts as unset. Throws an error that names each missing or invalid one, without its value. */
export function readConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return variables[name] === undefined ? `${name} is not set` : `${name} is invalid: ${message}`;
  });
  throw new Error([...new Set(problems)].join('\n'));
}
