import { createHash, randomBytes, subtle } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../common/clock';
import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import { UnauthorizedError } from '../common/errors';
import type { Session } from '../common/route';
import type { UsersService } from '../users/users.service';
import type { AuthResult } from './dto/auth.dto';
import {
  deleteSessionByToken,
  deleteUserSessions,
  findSession,
  insertSession,
  rotateSessionToken,
} from './sessions.repository';

const ACCESS_TOKEN_LIFETIME_MS = 30 * MINUTE_MS;
const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

export class SessionsService {
  private readonly signingKey;

  constructor(
    private readonly context: Context,
    private readonly users: UsersService,
  ) {
    const secret = Buffer.from(context.config.JWT_SECRET);
    this.signingKey = subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, [
      'sign',
      'verify',
    ]);
  }

  async startSession(userId: string): Promise<AuthResult> {
    const refreshToken = randomBytes(32).toString('base64url');
    const expiresAt = addMilliseconds(this.context.clock.getCurrentDate(), SESSION_IDLE_TIMEOUT_MS);
    const session = await insertSession(this.context.database, userId, hashToken(refreshToken), expiresAt);
    return this.createAuthResult(session, refreshToken);
  }

  async refreshSession(refreshToken: string): Promise<AuthResult> {
    // The successor is derived from the token, so a repeated request receives the same successor.
    const nextToken = this.context.signer.createSignature('refresh-token', refreshToken);
    const now = this.context.clock.getCurrentDate();
    const session = await rotateSessionToken(this.context.database, {
      tokenHash: hashToken(refreshToken),
      nextTokenHash: hashToken(nextToken),
      now,
      expiresAt: addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS),
    });
    if (!session) throw new UnauthorizedError('unauthorized', 'refreshToken is unknown or expired');
    return this.createAuthResult(session, nextToken);
  }

  /** Also reads the session row, so that ending a session takes effect at once. */
  async authenticate(accessToken: string): Promise<Session> {
    const options = { algorithms: ['HS256'], currentDate: this.context.clock.getCurrentDate() };
    const token = await jwtVerify<{ sid: string }>(accessToken, await this.signingKey, options).catch(
      () => undefined,
    );
    const session = token && (await findSession(this.context.database, token.payload.sid));
    if (!session) throw new UnauthorizedError('unauthorized', 'the access token is invalid or expired');
    return session;
  }

  async endSession(refreshToken: string): Promise<void> {
    await this.context.database.runTransaction(async (transaction) => {
      const sessions = await deleteSessionByToken(transaction, hashToken(refreshToken));
      this.context.realtime.disconnectSessions(
        transaction,
        sessions.map(({ id }) => id),
      );
    });
  }

  async endUserSessions(
    transaction: Transaction,
    userId: string,
    keptSessionId: string | null = null,
  ): Promise<void> {
    const sessions = await deleteUserSessions(transaction, userId, keptSessionId);
    this.context.realtime.disconnectSessions(
      transaction,
      sessions.map(({ id }) => id),
    );
  }

  private async createAuthResult({ userId, sessionId }: Session, refreshToken: string): Promise<AuthResult> {
    const accessToken = await new SignJWT({ sid: sessionId })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(userId)
      .setExpirationTime(addMilliseconds(this.context.clock.getCurrentDate(), ACCESS_TOKEN_LIFETIME_MS))
      .sign(await this.signingKey);
    return { accessToken, refreshToken, user: await this.users.getOwnProfile(userId) };
  }
}
