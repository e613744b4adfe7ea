import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import pg from 'pg';

async function onPostgres(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function newDatabase(url: string, name: string) {
  await onPostgres(url, `create database ${name}`);
  return { DATABASE_URL: Object.assign(new URL(url), { pathname: name }).href };
}

async function newBucket(endpoint: string, bucket: string) {
  const { TEST_S3_ACCESS_KEY_ID: accessKeyId = '', TEST_S3_SECRET_ACCESS_KEY: secretAccessKey = '' } = process.env;
  const client = new AwsClient({ accessKeyId, secretAccessKey, service: 's3', region: 'us-east-1' });
  const reply = await client.fetch(`${endpoint}/${bucket}`, { method: 'PUT' });
  if (!reply.ok) throw new Error(`No test bucket: ${await reply.text()}`);
  return {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  };
}

/** True in the run of the tests that uses Postgres and S3 in place of SQLite and disk. */
export const HOSTED = process.env.TEST_STORAGE === 'hosted';

/** Empty storage, as the settings that name it. Every setting is given, so that none comes from the real environment. */
export async function testStorage(hosted = HOSTED) {
  const dir = await mkdtemp(join(tmpdir(), 'airtest-'));
  const name = `airtest${randomUUID().replaceAll('-', '')}`;
  const postgres = hosted && process.env.TEST_DATABASE_URL;
  const s3 = hosted && process.env.TEST_S3_ENDPOINT;
  const env: Record<string, string> = {
    AIRTEST_DATA: dir,
    DATABASE_URL: '',
    S3_ENDPOINT: '',
    S3_BUCKET: '',
    S3_ACCESS_KEY_ID: '',
    S3_SECRET_ACCESS_KEY: '',
    HOST: '',
    ...(postgres && (await newDatabase(postgres, name))),
    ...(s3 && (await newBucket(s3, name))),
  };
  return {
    dir,
    env,
    async remove() {
      if (postgres) await onPostgres(postgres, `drop database ${name} with (force)`);
      await rm(dir, { recursive: true, force: true });
    },
  };
}
