import { Refusal } from '@airtest/domain';
import { SYNC_LIMITS } from '../protocol/wire';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** A call that failed, with a message fit to show. */
export class ServerError extends Refusal {
  constructor(
    message: string,
    /** The server's own code, or `unreachable`, `timeout`, `too_large`, `bad_reply` or `signed_out`. */
    readonly code: string,
    /** Set only when it was certainly our server that answered. */
    readonly status?: number,
    field?: string,
  ) {
    super(message, field);
  }
}

export interface Call {
  method: string;
  path: string;
  json?: unknown;
  /** In place of `json`, when it is encoded already. */
  jsonBytes?: Uint8Array;
  bytes?: Uint8Array;
  /** How to read a successful reply. JSON unless given. */
  expect?: 'bytes' | 'nothing';
  limitMs?: number;
}

export interface Reply {
  status: number;
  headers: Headers;
  body: unknown;
}

export const badReply = (): ServerError =>
  new ServerError('Something other than the server answered. This network may need you to sign in to it.', 'bad_reply');

function parsed(text: string): unknown {
  try {
    return text === '' ? undefined : JSON.parse(text);
  } catch {
    throw badReply();
  }
}

type Replies = typeof import('../protocol/replies').REPLIES;
let replies: Replies | undefined;

/** The body, if it has the shape of that kind of reply. */
export async function checked<K extends keyof Replies>(kind: K, body: unknown): Promise<Replies[K]['infer']> {
  replies ??= (await import('../protocol/replies')).REPLIES;
  if (!replies[kind].allows(body)) throw badReply();
  return body as Replies[K]['infer'];
}

async function exchange(fetch: Fetch, url: string, call: Call, init: RequestInit): Promise<Reply> {
  const response = await fetch(url, init);
  const { status, headers } = response;
  if (call.method === 'HEAD') return { status, headers, body: undefined };
  if (response.ok && call.expect === 'bytes')
    return { status, headers, body: new Uint8Array(await response.arrayBuffer()) };
  const text = await response.text();
  if (response.ok) return { status, headers, body: call.expect === 'nothing' ? undefined : parsed(text) };
  if (status >= 502 && status <= 504 && !text.startsWith('{'))
    throw new ServerError('The server is not answering. Try again shortly.', 'unreachable');
  if (status === 413 && !text.startsWith('{'))
    throw new ServerError('A proxy in front of the server refuses uploads of this size.', 'too_large');
  const { code, message, field } = await checked('error', parsed(text));
  throw new ServerError(message, code, status, field);
}

/** One request, given up after the time limit, which covers reading the reply too. */
export async function request(fetch: Fetch, serverUrl: string, call: Call, accessToken?: string): Promise<Reply> {
  const headers: Record<string, string> = {};
  if (accessToken) headers.Authorization = `Bearer ${accessToken}`;
  const json = call.jsonBytes ?? JSON.stringify(call.json);
  if (json !== undefined) headers['Content-Type'] = 'application/json';
  if (call.bytes) headers['Content-Type'] = 'application/octet-stream';
  const body = (call.bytes ?? json) as Uint8Array<ArrayBuffer> | string | undefined;

  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), call.limitMs ?? SYNC_LIMITS.requestMs);
  try {
    return await exchange(fetch, serverUrl + call.path, call, {
      method: call.method,
      headers,
      body,
      signal: abort.signal,
    });
  } catch (error) {
    if (error instanceof ServerError) throw error;
    if (abort.signal.aborted) throw new ServerError('The server took too long to answer.', 'timeout');
    throw new ServerError('The server cannot be reached. Check the connection and try again.', 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}
