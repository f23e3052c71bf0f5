import type { Context } from '../common/context';
import { ApiError, ForbiddenError } from '../common/errors';
import { findUserByPhone, insertUser } from '../users/users.repository';
import type { AuthResult, PhoneVerification } from './dto/auth.dto';
import type { SessionsService } from './sessions.service';
import { CODE_LIFETIME_MINUTES, type VerificationCodesService } from './verification-codes.service';

const DEFAULT_DISPLAY_NAME = 'New athlete';

export class PhoneAuthService {
  constructor(
    private readonly context: Context,
    private readonly sessions: SessionsService,
    private readonly codes: VerificationCodesService,
  ) {}

  isEnabled(): boolean {
    return this.context.smsSender !== null;
  }

  async requestCode(phone: string): Promise<void> {
    const { smsSender, logger } = this.context;
    if (!smsSender) throw new ForbiddenError('phone_sign_in_disabled', 'SMS_WEBHOOK_URL is not set');
    await this.codes.consumeRecipientLimit(phone);
    const code = await this.codes.createCode(phone);
    try {
      await smsSender.sendSms({
        to: phone,
        text: `${code} is your Outdo code. It works for ${CODE_LIFETIME_MINUTES} minutes.`,
      });
    } catch (error) {
      logger.error({ err: error }, 'SMS delivery failed');
      throw new ApiError(503, 'sms_failed', 'the SMS endpoint did not accept the message');
    }
  }

  /** Creates the account on the first sign-in with a number. */
  async verifyCode({
    phone,
    code,
    displayName = DEFAULT_DISPLAY_NAME,
  }: PhoneVerification): Promise<AuthResult> {
    const { database, clock } = this.context;
    await this.codes.redeemCode(phone, code);
    const user =
      (await findUserByPhone(database, phone)) ??
      (await insertUser(database, {
        phone,
        displayName,
        email: null,
        passwordHash: null,
        createdAt: clock.getCurrentDate(),
      }));
    if (!user) throw new Error('phone belongs to a deleted user');
    return this.sessions.startSession(user.id);
  }
}
