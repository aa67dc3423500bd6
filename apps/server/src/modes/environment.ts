import { readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { field, SMS_CODE_DIGITS } from '@water/core';
import { z } from 'zod';
import { templateOverrides } from '../features/sms/templates';
import { SetupError } from '../platform/setup-error';

const needed = z.string('is not set');
const count = (least: number, most: number): z.ZodCoercedNumber => {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number(error).int(error).min(least, error).max(most, error);
};
const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });

const secret = needed.refine(
  (text) => text.length >= 32 && new Set(text).size >= 10,
  'is weak: use at least 32 random characters, such as the output of `openssl rand -hex 32`',
);

const reviewCode = field
  .digits(SMS_CODE_DIGITS)
  .refine(
    (code) => new Set(code).size > 3 && !'01234567890 09876543210'.includes(code),
    'has a code that is easy to guess: use 6 random digits',
  );
const reviewNumber = z
  .string()
  .regex(/^[^:]+:[^:]+$/, 'must be a number and its code, as NUMBER:CODE')
  .transform((text) => text.split(':') as [string, string])
  .pipe(z.tuple([field.phone, reviewCode]));

function file<Content>(read: (bytes: Buffer) => Content): z.ZodType<Content, string> {
  return z.string().transform((path, context) => {
    try {
      return read(readFileSync(path));
    } catch (error) {
      context.addIssue(`cannot be read: ${(error as Error).message}`);
      return z.NEVER;
    }
  });
}

export function isLoopback(host: string): boolean {
  return /^(?:127\.|::1$|localhost$)/.test(host);
}

export const databaseEnvironment = z.object({
  DATABASE_URL: needed.pipe(
    z.url({ protocol: /^postgres(?:ql)?$/, error: 'must be a postgres:// address' }),
  ),
});

export const serveEnvironment = databaseEnvironment
  .extend({
    DATABASE_POOL_SIZE: count(2, 200).default(10),
    JOURNAL_FOLDER: z
      .string()
      .default(() => join(homedir(), '.local/state/water-marketplace/journal')),
    SECRET: secret,
    PREVIOUS_SECRETS: list.pipe(z.array(secret)).default([]),

    KANNEL_URL: needed.pipe(webAddress),
    KANNEL_USERNAME: needed,
    KANNEL_PASSWORD: needed,
    SMS_SENDER: needed,
    SMS_TEMPLATES_FILE: file((bytes) => JSON.parse(bytes.toString()) as unknown)
      .pipe(templateOverrides)
      .default({}),
    SMS_TIMEOUT_SECONDS: count(1, 60).default(4),
    SMS_RETRIES: count(0, 5).default(2),
    REVIEW_NUMBERS: list.pipe(z.array(reviewNumber)).default([]),

    HOST: z.string().default('127.0.0.1'),
    PORT: count(0, 65535).default(4000),
    TLS_KEY_FILE: file((bytes) => bytes).optional(),
    TLS_CERT_FILE: file((bytes) => bytes).optional(),
    TRUSTED_PROXIES: list
      .pipe(
        z.array(
          z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be IP addresses or ranges'),
        ),
      )
      .default([]),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: count(1, 65535).optional(),

    REQUESTS_PER_MINUTE: count(1, 100_000_000).default(600),
    SMS_CODES_PER_IP_HOUR: count(1, 100_000_000).default(60),
    SMS_CODES_PER_DAY: count(1, 100_000_000).default(20_000),
    ORDER_SMS_PER_DAY: count(1, 100_000_000).default(20_000),
    MAP_TILE_URL: webAddress.optional(),
  })
  // `when` runs these beside the other checks, so that one start names every problem.
  .refine((env) => !env.TLS_KEY_FILE === !env.TLS_CERT_FILE, {
    path: ['TLS_KEY_FILE'],
    error: 'and TLS_CERT_FILE must be set together',
    when: () => true,
  })
  .refine((env) => isLoopback(env.HOST) || env.TLS_KEY_FILE || env.TRUSTED_PROXIES.length > 0, {
    path: ['HOST'],
    error:
      'would serve plain HTTP to the network: set TLS_KEY_FILE and TLS_CERT_FILE, or TRUSTED_PROXIES for an HTTPS proxy',
    when: () => true,
  });
export type ServeEnvironment = z.output<typeof serveEnvironment>;

export function readEnvironment<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const given = Object.entries(process.env).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new SetupError(['These settings need attention:', ...problems].join('\n'));
}
