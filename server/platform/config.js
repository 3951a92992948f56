import path from 'node:path';
import { isSupportedCountry } from 'libphonenumber-js/max';
import { z } from 'zod';
import { readDestination } from './destination.js';
import { HostError } from './hostError.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

function isWellEncoded(address) {
  try {
    // pg also takes a user with no host, for a local socket.
    const { username, password, hash } = new URL(address.replace('@/', '@localhost/'));
    decodeURIComponent(`${username}:${password}`);
    return hash === '';
  } catch {
    return false;
  }
}

/** An address that may hold a password. */
const serviceAddress = (...starts) =>
  z
    .string()
    .refine(
      (address) => starts.some((start) => address.startsWith(start)) && isWellEncoded(address),
      `must start with ${starts.join(' or ')}, and have symbols in a password percent-encoded (# as %23, / as %2F, ? as %3F, % as %25)`,
    );
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });
const wholeNumber = z.coerce
  .number('must be a number')
  .int('must be a whole number')
  .min(0, 'must not be negative');
const commaList = z.string().transform((list) =>
  list
    .split(/[,，、]/)
    .map((entry) => entry.trim())
    .filter(Boolean),
);

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber.max(65535, 'must be at most 65535').default(3000),
  PUBLIC_URL: webAddress.optional(),
  DATA_DIR: z
    .string()
    .regex(/^[^~]/, 'must be written out, since only a shell knows what ~ means')
    .default('./data'),
  DATABASE_URL: serviceAddress('postgres://', 'postgresql://').optional(),
  SMTP_URL: serviceAddress('smtp://', 'smtps://').optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  SMS_WEBHOOK_URL: serviceAddress('http://', 'https://').optional(),
  SMS_COUNTRIES: commaList
    .pipe(z.array(z.string().toUpperCase()))
    .refine(
      (codes) => codes.length > 0 && codes.every((code) => isSupportedCountry(code)),
      'must list two-letter country codes, such as JP,GB',
    )
    .default(['JP']),
  SMS_CODES_PER_DAY: wholeNumber.default(2000),
  SMS_PER_COMMUNITY_PER_DAY: wholeNumber.default(1000),
  SMS_URGENT_RESERVE: wholeNumber.default(2000),
  REGISTRATION_ALLOWLIST: commaList.optional(),
  TRUST_PROXY: wholeNumber.default(0),
  RATE_LIMIT_SCALE: z.coerce.number('must be a number').positive('must be above zero').default(1),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  SENTRY_DSN: webAddress.optional(),
});

export const isOnAnotherMachine = (url) =>
  Boolean(url) && !/^(localhost|127(\.\d+){3}|\[::1\])$/i.test(new URL(url).hostname);

function sendsPasswordInClear(url) {
  if (!isOnAnotherMachine(url)) return false;
  const { protocol, username, password, search } = new URL(url);
  return protocol === 'http:' && Boolean(username || password || search);
}

/** Entries that nobody could ever match. */
const unreadableEntries = (config) =>
  (config.REGISTRATION_ALLOWLIST ?? []).filter(
    (entry) =>
      readDestination(entry.replace(/^@/, 'anyone@'), { config, messenger: { offersPhone: true } }).problem,
  );

function conflicts(config) {
  const { PUBLIC_URL, SMTP_URL, SMS_WEBHOOK_URL, MAIL_FROM } = config;
  return [
    !PUBLIC_URL &&
      [SMTP_URL, SMS_WEBHOOK_URL].some(isOnAnotherMachine) &&
      'PUBLIC_URL is required once mail or SMS goes to another machine, so that links in messages work',
    PUBLIC_URL && new URL(PUBLIC_URL).pathname !== '/' && 'PUBLIC_URL must have no path',
    !MAIL_FROM && isOnAnotherMachine(SMTP_URL) && 'MAIL_FROM is required with SMTP_URL',
    sendsPasswordInClear(SMS_WEBHOOK_URL) &&
      'SMS_WEBHOOK_URL must start with https:// when it holds a password or query for another machine',
    ...unreadableEntries(config).map(
      (entry) => `REGISTRATION_ALLOWLIST must list addresses, mobile numbers or @domains, not "${entry}"`,
    ),
  ].filter(Boolean);
}

/** Reads settings from an environment. An empty value counts as unset. */
export function readConfig(env) {
  const given = Object.keys(settings.shape).map((name) => [name, env[name]?.trim() || undefined]);
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  const problems = error?.issues.map((issue) => `${issue.path[0]} ${issue.message}`) ?? conflicts(data);
  if (problems.length > 0) throw new HostError(`Bad settings:\n  ${problems.join('\n  ')}`);
  return {
    ...data,
    DATA_DIR: path.resolve(data.DATA_DIR),
    PUBLIC_URL: new URL(data.PUBLIC_URL ?? `http://localhost:${data.PORT}`).origin,
  };
}
