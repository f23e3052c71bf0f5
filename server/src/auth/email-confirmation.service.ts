import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import type { Job } from '../common/job-queue';
import { findUser, updateUser } from '../users/users.repository';

const SIGNATURE_PURPOSE = 'email-confirmation';

export class EmailConfirmationService {
  private readonly sendLinkJob: Job<{ userId: string }>;

  constructor(private readonly context: Context) {
    this.sendLinkJob = context.jobs.defineJob(
      'send-confirmation-link',
      ({ userId }) => this.sendLink(userId),
      'mail',
    );
  }

  enqueueLink(transaction: Transaction, userId: string): Promise<void> {
    return this.sendLinkJob.enqueue(transaction, { userId });
  }

  resendLink(userId: string): Promise<void> {
    return this.context.database.runTransaction((transaction) => this.enqueueLink(transaction, userId));
  }

  /** Returns whether the signature belongs to the user's address. */
  async confirmEmail(userId: string, signature: string): Promise<boolean> {
    const { database, signer, clock } = this.context;
    const user = await findUser(database, userId);
    if (!user || !signer.isValidSignature(SIGNATURE_PURPOSE, `${userId}/${user.email}`, signature))
      return false;
    await updateUser(database, userId, { emailConfirmedAt: user.emailConfirmedAt ?? clock.getCurrentDate() });
    return true;
  }

  private async sendLink(userId: string): Promise<void> {
    const { database, signer, config, mailSender } = this.context;
    const user = await findUser(database, userId);
    if (!user?.email || user.emailConfirmedAt) return;
    const signature = signer.createSignature(SIGNATURE_PURPOSE, `${userId}/${user.email}`);
    await mailSender.sendMail({
      to: user.email,
      subject: 'Confirm your email for Outdo',
      text: [
        'Welcome to Outdo. Confirm this address, and we can tell you when an invitation or a score is waiting:',
        `${config.PUBLIC_URL}/auth/email/confirm?userId=${userId}&signature=${signature}`,
        "If you didn't sign up, you can ignore this email.",
      ].join('\n\n'),
    });
  }
}
