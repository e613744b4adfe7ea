import { isDeeperThan } from '@airtest/sync';
import { type } from 'arktype';
import type { Context } from 'hono';
import { fail } from '../errors';
import { LIMITS, MEGABYTE } from '../limits';
import type { Schema } from './route';

function refuseSize(maxBytes: number): never {
  const size = maxBytes < MEGABYTE ? `${maxBytes / 1024} kB` : `${maxBytes / MEGABYTE} MB`;
  fail('too_large', { message: `The request is larger than the limit of ${size}.` });
}

/** The request's bytes as they arrive, refused as soon as they are known to pass the limit. */
export async function* bodyChunks(c: Context, maxBytes: number): AsyncGenerator<Uint8Array> {
  if (Number(c.req.header('content-length')) > maxBytes) refuseSize(maxBytes);
  const reader = c.req.raw.body?.getReader();
  let size = 0;
  while (reader) {
    const { done, value } = await reader.read().catch(() => fail('invalid', { message: 'The request was cut short.' }));
    if (done) return;
    size += value.length;
    if (size > maxBytes) refuseSize(maxBytes);
    yield value;
  }
}

export async function readJson(c: Context, maxBytes: number = LIMITS.bodyBytes): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  for await (const chunk of bodyChunks(c, maxBytes)) chunks.push(chunk);
  const json = new TextDecoder().decode(Buffer.concat(chunks));
  let value: unknown;
  try {
    value = JSON.parse(json || '{}');
  } catch {
    fail('bad_json');
  }
  if (isDeeperThan(value, LIMITS.nesting))
    fail('too_deep', { message: `The request is nested more than ${LIMITS.nesting} levels deep.` });
  return value;
}

export function validated<T>(schema: Schema<T>, value: unknown): T {
  const result = schema(value);
  if (!(result instanceof type.errors)) return result as T;
  const [issue] = result.issues;
  const field = issue?.path.join('.') || undefined;
  // Our own messages are whole sentences. The library's follow the field's name.
  const message = issue?.message.endsWith('.') ? issue.message : `${field ?? 'The request'} ${issue?.message}.`;
  fail('invalid', { field, message });
}
