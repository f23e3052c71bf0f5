import type { PasswordAuthService } from '../auth/password-auth.service';
import { addMilliseconds, MINUTE_MS } from '../common/clock';
import type { Context } from '../common/context';
import type { Job } from '../common/job-queue';
import type { MediaService } from '../media/media.service';
import { findUser, lockUsers, updateUser } from '../users/users.repository';
import type { UsersService } from '../users/users.service';
import { eraseUser } from './account-deletion.repository';

/** Lets the requests that were running at the deletion finish before their user's row goes. */
export const ERASURE_DELAY_MS = MINUTE_MS;

export class AccountDeletionService {
  private readonly eraseJob: Job<{ userId: string }>;

  constructor(
    private readonly context: Context,
    private readonly users: UsersService,
    private readonly passwordAuth: PasswordAuthService,
    private readonly media: MediaService,
  ) {
    this.eraseJob = context.jobs.defineJob('erase-account', ({ userId }) => this.eraseAccount(userId));
  }

  /** Ends the sessions and removes the user from every list at once. A job then erases the rows and files. */
  async deleteAccount(userId: string, password: string): Promise<void> {
    await this.passwordAuth.verifyPassword(userId, password);
    const deletedAt = this.context.clock.getCurrentDate();
    await this.context.database.runTransaction(async (transaction) => {
      await lockUsers(transaction, [userId]);
      if (!(await findUser(transaction, userId))) return;
      await updateUser(transaction, userId, {
        deletedAt,
        displayName: 'Former athlete',
        email: null,
        phone: null,
        passwordHash: null,
        avatarMediaId: null,
      });
      await this.users.onUserDeactivated.runHandlers(transaction, { userId });
      await this.eraseJob.enqueue(transaction, { userId }, addMilliseconds(deletedAt, ERASURE_DELAY_MS));
    });
  }

  private async eraseAccount(userId: string): Promise<void> {
    await this.media.deleteUserMedia(userId);
    await this.context.database.runTransaction(async (transaction) => {
      // A request that was running at the deletion may have added the user to a list again.
      await this.users.onUserDeactivated.runHandlers(transaction, { userId });
      await eraseUser(transaction, userId);
    });
  }
}
