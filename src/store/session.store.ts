import { createStore } from 'zustand';
import type { Gateways } from '../gateways';
import type { ApiSchemas } from '../services/api.types';
import { ApiError } from '../services/ApiError';
import type { AuthService } from '../services/auth.service';
import type { Credentials } from '../services/httpClient';
import { getQueryCacheKey } from '../services/queryClient';

const TOKENS_KEY = 'session.tokens';
export const PROFILE_KEY = 'session.profile';

type AuthResult = ApiSchemas['AuthResult'];
type Tokens = Omit<AuthResult, 'user'>;
type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; isExpired?: boolean }
  | ({ status: 'signedIn' } & AuthResult);
type SessionGateways = Pick<Gateways, 'storage' | 'secureStorage' | 'localNotifications'>;

export async function writeSession(
  { storage, secureStorage }: SessionGateways,
  { user, ...tokens }: AuthResult,
): Promise<void> {
  await secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  await storage.setItem(PROFILE_KEY, JSON.stringify(user));
}

export class SessionStore {
  readonly state = createStore<SessionState>(() => ({ status: 'restoring' }));
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly gateways: SessionGateways,
    private readonly auth: AuthService,
  ) {}

  /** Needs no network. The keychain outlives an uninstall, so tokens without a profile are ignored. */
  async restoreSession(): Promise<void> {
    const [tokens, profile] = await Promise.all([
      this.gateways.secureStorage.getItem(TOKENS_KEY).catch(() => null),
      this.gateways.storage.getItem(PROFILE_KEY),
    ]);
    this.state.setState(
      tokens && profile
        ? {
            status: 'signedIn',
            ...(JSON.parse(tokens) as Tokens),
            user: JSON.parse(profile) as AuthResult['user'],
          }
        : { status: 'signedOut' },
      true,
    );
  }

  async startSession(result: AuthResult): Promise<void> {
    await writeSession(this.gateways, result);
    this.state.setState({ status: 'signedIn', ...result }, true);
  }

  async saveProfile(user: AuthResult['user']): Promise<void> {
    const session = this.findSession(user.id);
    if (!session) return;
    this.state.setState({ ...session, user }, true);
    await this.gateways.storage.setItem(PROFILE_KEY, JSON.stringify(user));
  }

  /** Removes the tokens, the cache and the reminders. Unsent activities and messages stay on the device. */
  async signOut({ isExpired = false } = {}): Promise<void> {
    const session = this.state.getState();
    if (session.status !== 'signedIn') return;
    this.state.setState({ status: 'signedOut', isExpired }, true);
    const { storage, secureStorage, localNotifications } = this.gateways;
    // Offline, the server session cannot be ended; it expires unused, since its token is removed here.
    this.auth.signOut(session.refreshToken).catch(() => undefined);
    await Promise.all([
      secureStorage.removeItem(TOKENS_KEY),
      storage.removeItem(PROFILE_KEY),
      storage.removeItem(getQueryCacheKey(session.user.id)),
      localNotifications.cancelAllReminders(),
    ]);
  }

  /** Signs out, and removes everything that the device stores for the account. */
  async eraseAccount(userId: string): Promise<void> {
    await this.signOut();
    // The deletion ends the session on the server, which the socket can have reported as an expiry.
    this.state.setState({ status: 'signedOut' }, true);
    const { storage } = this.gateways;
    const accountKeys = (await storage.getAllKeys()).filter((key) => key.endsWith(`.${userId}`));
    await Promise.all(accountKeys.map((key) => storage.removeItem(key)));
  }

  isSignedIn(userId: string): boolean {
    return this.findSession(userId) !== undefined;
  }

  /** The credentials work only while this user is signed in, so a late request never runs as another. */
  createCredentials(userId: string): Credentials {
    return {
      getAccessToken: () => this.findSession(userId)?.accessToken ?? '',
      refreshAccessToken: () =>
        (this.pendingRefresh ??= this.refreshSession(userId).finally(() => (this.pendingRefresh = null))),
    };
  }

  private findSession(userId: string) {
    const session = this.state.getState();
    return session.status === 'signedIn' && session.user.id === userId ? session : undefined;
  }

  private async refreshSession(userId: string): Promise<void> {
    const session = this.findSession(userId);
    if (!session) throw new ApiError(401, 'unauthorized', `user ${userId} is not signed in`);
    try {
      const result = await this.auth.refreshSession(session.refreshToken);
      if (this.findSession(userId)) await this.startSession(result);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401 && this.findSession(userId))
        await this.signOut({ isExpired: true });
      throw error;
    }
  }
}
