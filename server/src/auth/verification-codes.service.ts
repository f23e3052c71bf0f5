import { randomInt } from 'node:crypto';
import { VERIFICATION_CODE_LENGTH } from '@outdo/domain';
import { addMilliseconds, MINUTE_MS } from '../common/clock';
import type { Context } from '../common/context';
import { ValidationError } from '../common/errors';
import type { RateLimit } from '../common/rate-limiter';
import { countAttempt, deleteCode, deleteExpiredCodes, saveCode } from './verification-codes.repository';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const RECIPIENT_RATE_LIMIT: RateLimit = { name: 'codes-per-recipient', requestCount: 6, windowS: 3600 };

/** Single-use codes. A recipient is a phone number or an email address, and has one code at a time. */
export class VerificationCodesService {
  constructor(private readonly context: Context) {}

  consumeRecipientLimit(recipient: string): Promise<void> {
    return this.context.rateLimiter.consumeRequest(RECIPIENT_RATE_LIMIT, this.hashRecipient(recipient));
  }

  async createCode(recipient: string): Promise<string> {
    const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(VERIFICATION_CODE_LENGTH, '0');
    const now = this.context.clock.getCurrentDate();
    await deleteExpiredCodes(this.context.database, now);
    await saveCode(this.context.database, {
      recipientHash: this.hashRecipient(recipient),
      codeHash: this.hashCode(recipient, code),
      attemptCount: 0,
      expiresAt: addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
    return code;
  }

  /** Runs outside a transaction, because a failed attempt must stay counted. */
  async redeemCode(recipient: string, code: string): Promise<void> {
    const { database, clock } = this.context;
    const recipientHash = this.hashRecipient(recipient);
    const storedCode = await countAttempt(database, recipientHash);
    if (
      !storedCode ||
      storedCode.expiresAt <= clock.getCurrentDate() ||
      storedCode.attemptCount > MAX_ATTEMPT_COUNT
    ) {
      throw new ValidationError(
        { code: `has expired or used its ${MAX_ATTEMPT_COUNT} attempts` },
        'code_expired',
      );
    }
    if (!(await deleteCode(database, recipientHash, this.hashCode(recipient, code)))) {
      throw new ValidationError({ code: 'does not match the code that was sent' }, 'code_incorrect');
    }
  }

  private hashRecipient(recipient: string): string {
    return this.context.signer.createSignature('code-recipient', recipient);
  }

  private hashCode(recipient: string, code: string): string {
    return this.context.signer.createSignature('code', `${recipient}/${code}`);
  }
}
