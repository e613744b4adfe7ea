import type { SessionUser } from '../protocol/wire';
import { Api } from './api';
import { checked, request, type Fetch } from './http';

/** The keychain on a device. In a browser, plain storage, because there the refresh token is a cookie. */
export interface Secrets {
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Session {
  serverUrl: string;
  user: SessionUser;
  deviceId: string;
  /** Absent in a browser. */
  refreshToken?: string;
}

export interface SessionsOptions {
  fetch: Fetch;
  secrets: Secrets;
  newId(): string;
  /** Keep the refresh token in an HttpOnly cookie, out of reach of scripts. */
  cookie: boolean;
  /** The server has ended the session. Work on the device goes on, and is sent after the next sign-in. */
  onExpired?(): void;
}

const SESSION_KEY = 'session';
const DEVICE_IDS_KEY = 'deviceIds';

/** Who is signed in on this device. It deals in tokens alone, and never touches anyone's work. */
export class Sessions {
  private api: Api | undefined;

  constructor(private readonly options: SessionsOptions) {}

  get signedIn(): boolean {
    return this.api !== undefined;
  }

  /** The cached session, without any network. */
  async restore(): Promise<Api | undefined> {
    const saved = await this.options.secrets.get(SESSION_KEY);
    return saved ? this.begin(JSON.parse(saved) as Session) : undefined;
  }

  async signIn(serverUrl: string, email: string, password: string): Promise<Api> {
    const { fetch, secrets, newId, cookie } = this.options;
    const deviceIds = JSON.parse((await secrets.get(DEVICE_IDS_KEY)) ?? '{}') as Record<string, string>;
    const account = `${serverUrl} ${email.trim().toLowerCase()}`;
    const deviceId = deviceIds[account] ?? newId();

    const json = { email, password, deviceId, ...(cookie && { cookie }) };
    const { body } = await request(fetch, serverUrl, { method: 'POST', path: '/auth/sign-in', json });
    const { user, refreshToken, accessToken } = await checked('signIn', body);

    const session: Session = { serverUrl, user, deviceId, refreshToken };
    await secrets.set(DEVICE_IDS_KEY, JSON.stringify({ ...deviceIds, [account]: deviceId }));
    await secrets.set(SESSION_KEY, JSON.stringify(session));
    return this.begin(session, accessToken);
  }

  /** Drops the tokens at once, and tells the server if it can be reached. */
  async signOut(): Promise<void> {
    const { api, options } = this;
    await options.secrets.remove(SESSION_KEY);
    if (!api) return;
    api.end();
    this.api = undefined;
    const { serverUrl, refreshToken } = api.session;
    const call = { method: 'POST', path: '/auth/sign-out', json: { refreshToken }, limitMs: 3000 };
    await request(options.fetch, serverUrl, call).catch(() => undefined);
  }

  private begin(session: Session, accessToken?: string): Api {
    this.api?.end();
    return (this.api = new Api(this.options.fetch, session, { accessToken, onExpired: this.options.onExpired }));
  }
}
