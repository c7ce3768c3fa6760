import { resolve } from 'node:path';
import express from 'express';
import { z } from 'zod';
import { StartError } from './start-error.js';

export abstract class Settings {
  abstract databaseUrl: string;
  abstract jwtSecret: string;
  /** The origin at which members reach the server, with no slash at its end. */
  abstract publicUrl: string;
  abstract smtpUrl: string;
  abstract mailFrom: string;
  abstract clubTimeZone: string;
  abstract host: string;
  abstract port: number;
  abstract mediaDir: string;
  /** The proxies whose X-Forwarded-For is believed, in Express's `trust proxy` spelling. */
  abstract trustedProxies: string;
}

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function isSafeOrigin(address: string): boolean {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname, origin, href } = new URL(address);
  const safe = protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname));
  return safe && href === `${origin}/`;
}

/** Accepts what its user takes without throwing. */
function takenBy(use: (value: string) => unknown): (value: string) => boolean {
  return (value) => {
    try {
      use(value);
      return true;
    } catch {
      return false;
    }
  };
}

const isTimeZone = takenBy((timeZone) => new Intl.DateTimeFormat('en', { timeZone }));
const isProxyList = takenBy((proxies) => express().set('trust proxy', proxies));

function setting(wanted: string, accepts: (value: string) => boolean): z.ZodString {
  return z.string(`is not set. It must be ${wanted}`).trim().refine(accepts, `must be ${wanted}`);
}

const environmentSchema = z.object({
  DATABASE_URL: setting('a postgres:// address', (url) => /^postgres(ql)?:\/\//.test(url)),
  JWT_SECRET: setting(
    'at least 32 random characters, such as the output of `openssl rand -base64 48`',
    (secret) => secret.length >= 32 && new Set(secret).size >= 10,
  ),
  PUBLIC_URL: setting('an https:// address with no path (http:// only on loopback)', isSafeOrigin),
  SMTP_URL: setting(
    'an smtp:// or smtps:// address',
    (url) => /^smtps?:\/\/./.test(url) && URL.canParse(url),
  ),
  MAIL_FROM: setting('the address that mail is sent from', (from) => /\S@\S/.test(from)),
  CLUB_TIME_ZONE: setting('an IANA time zone, such as Europe/Paris', isTimeZone),
  HOST: z.string().default('127.0.0.1'),
  PORT: setting('a port number', (port) => /^\d+$/.test(port) && Number(port) < 65536).default(
    '3000',
  ),
  MEDIA_DIR: z.string().default('media'),
  TRUSTED_PROXIES: setting('IP addresses or ranges, with commas between', isProxyList).default(
    'loopback',
  ),
});

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const filled = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(filled));
  if (error) {
    throw new StartError(
      error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`).join('\n'),
    );
  }
  return {
    databaseUrl: data.DATABASE_URL,
    jwtSecret: data.JWT_SECRET,
    publicUrl: new URL(data.PUBLIC_URL).origin,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    clubTimeZone: data.CLUB_TIME_ZONE,
    host: data.HOST,
    port: Number(data.PORT),
    mediaDir: resolve(data.MEDIA_DIR),
    trustedProxies: data.TRUSTED_PROXIES,
  };
}
