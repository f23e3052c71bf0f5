import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../common/context';
import { ConflictError, ForbiddenError, NotFoundError, UnauthorizedError } from '../common/errors';
import type { Job } from '../common/job-queue';
import type { RateLimit } from '../common/rate-limiter';
import type { Session } from '../common/route';
import { findUser, findUserByEmail, insertUser, updateUser } from '../users/users.repository';
import type { AuthResult, PasswordChange, PasswordReset, SignIn, SignUp } from './dto/auth.dto';
import type { EmailConfirmationService } from './email-confirmation.service';
import type { SessionsService } from './sessions.service';
import { CODE_LIFETIME_MINUTES, type VerificationCodesService } from './verification-codes.service';

const ACCOUNT_RATE_LIMIT: RateLimit = { name: 'passwords-per-account', requestCount: 20, windowS: 900 };

export class PasswordAuthService {
  private readonly sendResetCodeJob: Job<{ userId: string }>;

  constructor(
    private readonly context: Context,
    private readonly sessions: SessionsService,
    private readonly codes: VerificationCodesService,
    private readonly emailConfirmation: EmailConfirmationService,
  ) {
    this.sendResetCodeJob = context.jobs.defineJob(
      'send-reset-code',
      ({ userId }) => this.sendResetCode(userId),
      'mail',
    );
  }

  async signUp({ email, password, displayName }: SignUp): Promise<AuthResult> {
    const passwordHash = await hash(password);
    const createdAt = this.context.clock.getCurrentDate();
    const userId = await this.context.database.runTransaction(async (transaction) => {
      const user = await insertUser(transaction, {
        email,
        phone: null,
        passwordHash,
        displayName,
        createdAt,
      });
      if (!user) throw new ConflictError('email_taken', 'email belongs to an existing account');
      await this.emailConfirmation.enqueueLink(transaction, user.id);
      return user.id;
    });
    return this.sessions.startSession(userId);
  }

  async signIn({ email, password }: SignIn): Promise<AuthResult> {
    const { rateLimiter, signer, database } = this.context;
    await rateLimiter.consumeRequest(ACCOUNT_RATE_LIMIT, signer.createSignature('rate-limit', email));
    const user = await findUserByEmail(database, email);
    if (!user?.passwordHash || !(await verify(user.passwordHash, password))) {
      throw new UnauthorizedError('invalid_credentials', 'email and password match no account');
    }
    return this.sessions.startSession(user.id);
  }

  /** Passes for an account without a password. */
  async verifyPassword(userId: string, password: string): Promise<void> {
    await this.context.rateLimiter.consumeRequest(ACCOUNT_RATE_LIMIT, userId);
    const user = await findUser(this.context.database, userId);
    if (user?.passwordHash && !(await verify(user.passwordHash, password))) {
      throw new ForbiddenError('password_incorrect', `password does not match that of user ${userId}`);
    }
  }

  async changePassword({ userId, sessionId }: Session, change: PasswordChange): Promise<void> {
    await this.verifyPassword(userId, change.currentPassword);
    await this.replacePassword(userId, change.newPassword, sessionId);
  }

  /** Succeeds for an unknown address too. */
  async requestPasswordReset(email: string): Promise<void> {
    await this.codes.consumeRecipientLimit(email);
    await this.context.database.runTransaction(async (transaction) => {
      const user = await findUserByEmail(transaction, email);
      if (user) await this.sendResetCodeJob.enqueue(transaction, { userId: user.id });
    });
  }

  async resetPassword({ email, code, password }: PasswordReset): Promise<AuthResult> {
    await this.codes.redeemCode(email, code);
    const user = await findUserByEmail(this.context.database, email);
    if (!user) throw new NotFoundError('user with email', email);
    await this.replacePassword(user.id, password, null);
    return this.sessions.startSession(user.id);
  }

  private async replacePassword(
    userId: string,
    password: string,
    keptSessionId: string | null,
  ): Promise<void> {
    const passwordHash = await hash(password);
    await this.context.database.runTransaction(async (transaction) => {
      await updateUser(transaction, userId, { passwordHash });
      await this.sessions.endUserSessions(transaction, userId, keptSessionId);
    });
  }

  private async sendResetCode(userId: string): Promise<void> {
    const user = await findUser(this.context.database, userId);
    if (!user?.email) return;
    const code = await this.codes.createCode(user.email);
    await this.context.mailSender.sendMail({
      to: user.email,
      subject: 'Reset your Outdo password',
      text: `Your code is ${code}. It works for ${CODE_LIFETIME_MINUTES} minutes.\n\nIf you didn't ask for it, your password is still safe.`,
    });
  }
}
