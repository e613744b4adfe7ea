import { checked, request, ServerError, type Call, type Fetch, type Reply } from './http';
import type { Session } from './sessions';

/** Reports and exports can take the server longer than a sync does. */
const DOWNLOAD_LIMIT_MS = 120_000;

const signedOut = (): ServerError =>
  new ServerError('Sign in again to send your work. It is safe on this device.', 'signed_out', 401);

/** Calls to the server as one signed-in user. The access token lives only in memory. */
export class Api {
  private accessToken: string | undefined;
  private refreshing: Promise<string> | undefined;
  private expired = false;

  constructor(
    private readonly fetch: Fetch,
    readonly session: Session,
    private readonly options: { accessToken?: string; onExpired?(): void } = {},
  ) {
    this.accessToken = options.accessToken;
  }

  /** False when the session was restored from the device's cache. */
  get justSignedIn(): boolean {
    return this.options.accessToken !== undefined;
  }

  /** Gets a new access token. Calls that need one at the same moment share it. */
  refresh(): Promise<string> {
    return (this.refreshing ??= this.askForToken().finally(() => (this.refreshing = undefined)));
  }

  private async askForToken(): Promise<string> {
    const { serverUrl, refreshToken } = this.session;
    if (!this.expired) {
      try {
        const { body } = await request(this.fetch, serverUrl, {
          method: 'POST',
          path: '/auth/refresh',
          json: { refreshToken },
        });
        const { accessToken, user } = await checked('refresh', body);
        // A browser has one cookie, which is that of whoever signed in last.
        if (this.expired || user.id !== this.session.user.id) throw signedOut();
        return (this.accessToken = accessToken);
      } catch (error) {
        // Only the server's own 401 ends a session. A network that is down, or in the way, signs no one out.
        if (!(error instanceof ServerError) || error.status !== 401) throw error;
        if (!this.expired) this.options.onExpired?.();
        this.end();
      }
    }
    throw signedOut();
  }

  /** Makes every later call fail, so that nothing goes out under whoever signs in next. */
  end(): void {
    this.expired = true;
    this.accessToken = undefined;
  }

  async call(call: Call): Promise<Reply> {
    const { serverUrl } = this.session;
    const token = this.accessToken ?? (await this.refresh());
    try {
      const reply = await request(this.fetch, serverUrl, call, token);
      if (reply.status !== 401) return reply;
    } catch (error) {
      if (!(error instanceof ServerError) || error.status !== 401) throw error;
    }
    return request(this.fetch, serverUrl, call, await this.refresh());
  }

  async send<T>(method: string, path: string, json?: unknown): Promise<T> {
    return (await this.call({ method, path, json })).body as T;
  }

  get<T>(path: string): Promise<T> {
    return this.send<T>('GET', path);
  }

  post<T>(path: string, json: unknown = {}): Promise<T> {
    return this.send<T>('POST', path, json);
  }

  async bytes(path: string): Promise<Uint8Array> {
    return (await this.call({ method: 'GET', path, expect: 'bytes', limitMs: DOWNLOAD_LIMIT_MS })).body as Uint8Array;
  }
}
