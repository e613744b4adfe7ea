import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { ReadableStream } from 'node:stream/web';
import { AwsClient } from 'aws4fetch';
import type { MediaFiles } from './files';

export interface S3Location {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function s3Media({ endpoint, bucket, region, accessKeyId, secretAccessKey }: S3Location): MediaFiles {
  const client = new AwsClient({ accessKeyId, secretAccessKey, region, service: 's3', retries: 3 });
  const base = `${endpoint.replace(/\/+$/, '')}/${bucket}`;

  async function call(path: string, init: RequestInit = {}): Promise<Response> {
    const reply = await client.fetch(base + path, init);
    if (reply.ok || (reply.status === 404 && init.method === 'HEAD')) return reply;
    throw new Error(`The S3 bucket "${bucket}" answered ${reply.status}: ${(await reply.text()).slice(0, 300)}`);
  }

  return {
    async size(key) {
      const reply = await call(`/${key}`, { method: 'HEAD' });
      return reply.ok ? Number(reply.headers.get('content-length')) : undefined;
    },
    open: async (key) => Readable.fromWeb((await call(`/${key}`)).body as ReadableStream),
    async put(key, chunks) {
      const body = await buffer(Readable.from(chunks));
      await (await call(`/${key}`, { method: 'PUT', body })).arrayBuffer();
    },
    async *keys() {
      for (let after = '', more = true; more;) {
        const page = await (await call(`?list-type=2&start-after=${encodeURIComponent(after)}`)).text();
        // Our keys hold nothing that XML escapes.
        for (const [, key = ''] of page.matchAll(/<Key>([^<]+)<\/Key>/g)) yield (after = key);
        more = page.includes('<IsTruncated>true</IsTruncated>');
      }
    },
  };
}
