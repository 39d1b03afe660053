// The server's settings, read from the environment and checked before anything starts.
import path from 'node:path';
import type { Meta } from '@nearby/core';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { PACKAGE_ROOT } from '../packageRoot';

const DEFAULT_SMS_DAILY_LIMIT = 1000;
const DEFAULT_APP_ID = 'app.nearby.meetup';
const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug'] as const;

const wholeNumber = (max: number, error: string) =>
  z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(max, error));
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const folder = (fallback: string) =>
  z
    .string()
    .default(fallback)
    .transform((value) => path.resolve(value));

const list = z.string().transform((entries) => entries.split(/[\s,]+/).filter(Boolean));

/** Tools print it in either case, with or without colons. Android reads only one form. */
const fingerprint = z
  .string()
  .transform((typed) => typed.replaceAll(':', '').toUpperCase())
  .refine((hex) => /^[\dA-F]{64}$/.test(hex), 'must list SHA-256 fingerprints, like 14:6D:…:E5')
  .transform((hex) => hex.replace(/..(?!$)/g, '$&:'));

// A range of everything would let any caller name its own address.
const isProxy = (entry: string) =>
  ipaddr.isValidCIDR(entry)
    ? !entry.endsWith('/0')
    : z.ipv4().or(z.ipv6()).safeParse(entry).success;

const environment = z.object({
  PORT: wholeNumber(65535, 'must be a number from 0 to 65535').default(3000),
  HOST: z.string().optional(),
  DATA_DIR: folder('data'),
  CACHE_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  PUBLIC_URL: webAddress.transform((url) => url.replace(/\/+$/, '')).optional(),
  SMS_WEBHOOK_URL: webAddress.optional(),
  SMS_DAILY_LIMIT: wholeNumber(1e9, 'must be a whole number')
    .refine(Boolean, 'must be at least 1')
    .optional(),
  PUSH_WEBHOOK_URL: webAddress.optional(),
  WEB_DIR: folder(path.join(PACKAGE_ROOT, 'mobile/dist/web')),
  CONSOLE_DIR: folder(path.join(PACKAGE_ROOT, 'console/dist')),
  TRUSTED_PROXIES: list
    .refine((entries) => entries.every(isProxy), 'must list addresses or ranges, like 10.0.0.0/8')
    .default([]),
  CONTACT_EMAIL: z.email('must be an email address').optional(),
  RULES_URL: webAddress.optional(),
  PRIVACY_URL: webAddress.optional(),
  APP_STORE_URL: webAddress.optional(),
  PLAY_STORE_URL: webAddress.optional(),
  IOS_APP_ID: z
    .string()
    .regex(
      /^[A-Z\d]{10}(\.[\w-]+)+$/,
      'must be the team id and the bundle id, like ABCDE12345.com.example.nearby',
    )
    .optional(),
  ANDROID_APP_ID: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must look like com.example.nearby')
    .optional(),
  ANDROID_CERT_SHA256: list.pipe(z.array(fingerprint)).optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

export type Settings = ReturnType<typeof readSettings> & Pick<Meta, 'homeTown'>;

/** Local mode comes from the command line alone: no variable can turn it on. */
export function readSettings(env: NodeJS.ProcessEnv, { local = false, lan = false } = {}) {
  if (lan && !local) throw new Error('--lan works only together with --local.');
  if (local && env.NODE_ENV === 'production') {
    throw new Error('--local lets anyone sign in, so it does not start when NODE_ENV=production.');
  }
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(
      error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`).join(' '),
    );
  }
  return {
    local,
    lan,
    port: data.PORT,
    host: data.HOST ?? (lan ? '0.0.0.0' : '127.0.0.1'),
    dataDir: data.DATA_DIR,
    cacheDir: path.resolve(data.CACHE_DIR ?? path.join(data.DATA_DIR, 'cache')),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL,
    smsWebhookUrl: data.SMS_WEBHOOK_URL,
    smsDailyLimit: data.SMS_DAILY_LIMIT ?? (local ? Infinity : DEFAULT_SMS_DAILY_LIMIT),
    pushWebhookUrl: data.PUSH_WEBHOOK_URL,
    webDir: data.WEB_DIR,
    consoleDir: data.CONSOLE_DIR,
    trustedProxies: local ? [] : data.TRUSTED_PROXIES,
    contactEmail: data.CONTACT_EMAIL,
    rulesUrl: data.RULES_URL,
    privacyUrl: data.PRIVACY_URL,
    appStoreUrl: data.APP_STORE_URL,
    playStoreUrl: data.PLAY_STORE_URL,
    iosAppId: data.IOS_APP_ID,
    androidAppId: data.ANDROID_APP_ID ?? data.IOS_APP_ID?.replace(/^\w+\./, '') ?? DEFAULT_APP_ID,
    androidCerts: data.ANDROID_CERT_SHA256,
    logLevel: data.LOG_LEVEL,
  };
}
