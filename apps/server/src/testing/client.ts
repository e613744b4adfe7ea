import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

export type Fetch = (path: string, init?: RequestInit) => Response | Promise<Response>;

/** Calls the API. A body of bytes or text goes as it is, and any other as JSON. */
export function apiClient(fetch: Fetch, headers: Record<string, string> = {}) {
  async function call(method: string, path: string, body?: unknown, extra: Record<string, string> = {}) {
    const raw = body === undefined || typeof body === 'string' || body instanceof Uint8Array;
    const reply = await fetch(path, {
      method,
      headers: { ...(!raw && { 'content-type': 'application/json' }), ...headers, ...extra },
      body: (raw ? body : JSON.stringify(body)) as BodyInit,
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const isJson = bytes.length > 0 && reply.headers.get('content-type')?.includes('json');
    return {
      status: reply.status,
      headers: reply.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : undefined,
    };
  }
  return {
    call,
    get: (path: string) => call('GET', path),
    post: (path: string, body: unknown = {}) => call('POST', path, body),
    put: (path: string, body: unknown) => call('PUT', path, body),
    patch: (path: string, body: unknown) => call('PATCH', path, body),
    delete: (path: string) => call('DELETE', path),
  };
}

/** A signed-in device: its user, its tokens, and calls that carry them. */
export async function signIn(
  fetch: Fetch,
  email: string,
  { password = PASSWORD, deviceId = randomUUID() as string } = {},
) {
  const { status, body } = await apiClient(fetch).post('/auth/sign-in', { email, password, deviceId });
  if (status !== 200) throw new Error(`Sign-in as ${email} gave ${status}: ${body?.message}`);
  const { user, accessToken, refreshToken } = body;
  return { user, accessToken, refreshToken, deviceId, ...apiClient(fetch, { authorization: `Bearer ${accessToken}` }) };
}

export type TestDevice = Awaited<ReturnType<typeof signIn>>;
