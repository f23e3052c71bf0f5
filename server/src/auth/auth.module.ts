import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';
import {
  createEmailConfirmationRoutes,
  createPasswordRoutes,
  createPhoneRoutes,
  createSessionRoutes,
} from './auth.controller';
import { EmailConfirmationService } from './email-confirmation.service';
import { PasswordAuthService } from './password-auth.service';
import { PhoneAuthService } from './phone-auth.service';
import { SessionsService } from './sessions.service';
import { VerificationCodesService } from './verification-codes.service';

export type AuthModule = ReturnType<typeof createAuthModule>;

export function createAuthModule(context: Context, { users }: { users: UsersModule }) {
  const sessions = new SessionsService(context, users.service);
  const codes = new VerificationCodesService(context);
  const emailConfirmation = new EmailConfirmationService(context);
  const passwordAuth = new PasswordAuthService(context, sessions, codes, emailConfirmation);
  const phoneAuth = new PhoneAuthService(context, sessions, codes);

  users.service.onUserDeactivated.addHandler((transaction, { userId }) =>
    sessions.endUserSessions(transaction, userId),
  );

  const routes = [
    ...createSessionRoutes(sessions),
    ...createPasswordRoutes(passwordAuth),
    ...createPhoneRoutes(phoneAuth),
    ...createEmailConfirmationRoutes(emailConfirmation),
  ];
  return { sessions, passwordAuth, routes };
}
