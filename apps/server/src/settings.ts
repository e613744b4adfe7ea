import { join, resolve } from 'node:path';
import { Refusal } from '@airtest/domain';
import type { DatabaseLocation } from './db/database';
import type { S3Location } from './media/s3';

export interface Settings {
  dataDir: string;
  database: DatabaseLocation;
  media: { store: 'disk'; dir: string } | ({ store: 's3' } & S3Location);
  host: string;
  port: number;
  proxies: number;
  logLevel: string;
}

type Env = Record<string, string | undefined>;

function wholeNumber(env: Env, name: string, fallback: number, max: number): number {
  const text = env[name]?.trim();
  if (!text) return fallback;
  if (!/^\d+$/.test(text) || Number(text) > max)
    throw new Refusal(`${name} is "${text}". It must be a whole number from 0 to ${max}.`);
  return Number(text);
}

function databaseOf({ DATABASE_URL: url }: Env, dataDir: string): DatabaseLocation {
  if (!url) return { engine: 'sqlite', file: join(dataDir, 'airtest.sqlite') };
  if (!/^postgres(ql)?:\/\//.test(url))
    throw new Refusal('DATABASE_URL must start with postgres://. Unset it for SQLite.');
  return { engine: 'postgres', url };
}

const S3_SETTINGS = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

function mediaOf(env: Env, dataDir: string): Settings['media'] {
  const missing = S3_SETTINGS.filter((name) => !env[name]);
  if (missing.length === S3_SETTINGS.length) return { store: 'disk', dir: join(dataDir, 'media') };
  const [endpoint, bucket, accessKeyId, secretAccessKey] = S3_SETTINGS.map((name) => env[name]);
  if (!endpoint || !bucket || !accessKeyId || !secretAccessKey)
    throw new Refusal(`Storing files in S3 also needs ${missing.join(' and ')}.`);
  return { store: 's3', endpoint, bucket, accessKeyId, secretAccessKey, region: env.S3_REGION || 'us-east-1' };
}

export function readSettings(env: Env = process.env): Settings {
  const dataDir = resolve(env.AIRTEST_DATA || 'data');
  return {
    dataDir,
    database: databaseOf(env, dataDir),
    media: mediaOf(env, dataDir),
    host: env.HOST || '127.0.0.1',
    port: wholeNumber(env, 'PORT', 3000, 65_535),
    proxies: wholeNumber(env, 'AIRTEST_PROXIES', 0, 9),
    logLevel: env.LOG_LEVEL || 'info',
  };
}
