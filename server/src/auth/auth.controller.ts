import { z } from 'zod';
import { renderHtmlPage } from '../common/html-page';
import type { RateLimit } from '../common/rate-limiter';
import { defineRoute, type Route } from '../common/route';
import {
  authResultSchema,
  emailConfirmationSchema,
  passwordChangeSchema,
  passwordResetRequestSchema,
  passwordResetSchema,
  phoneRequestSchema,
  phoneVerificationSchema,
  refreshTokenSchema,
  signInSchema,
  signUpSchema,
} from './dto/auth.dto';
import type { EmailConfirmationService } from './email-confirmation.service';
import type { PasswordAuthService } from './password-auth.service';
import type { PhoneAuthService } from './phone-auth.service';
import type { SessionsService } from './sessions.service';

// A club on one Wi-Fi network shares an address, so these are far above one person's use.
const SIGN_IN_RATE_LIMIT: RateLimit = { name: 'sign-ins-per-address', requestCount: 300, windowS: 900 };
const CODE_RATE_LIMIT: RateLimit = { name: 'codes-per-address', requestCount: 60, windowS: 3600 };

export function createSessionRoutes(sessions: SessionsService): Route[] {
  return [
    defineRoute({
      operationId: 'refreshSession',
      summary: 'Exchange a refresh token for new tokens',
      method: 'post',
      path: '/auth/refresh',
      access: 'public',
      body: refreshTokenSchema,
      response: authResultSchema,
      handle: ({ body }) => sessions.refreshSession(body.refreshToken),
    }),
    defineRoute({
      operationId: 'signOut',
      summary: 'End the session of a refresh token',
      method: 'post',
      path: '/auth/logout',
      access: 'public',
      body: refreshTokenSchema,
      handle: ({ body }) => sessions.endSession(body.refreshToken),
    }),
  ];
}

export function createPasswordRoutes(passwordAuth: PasswordAuthService): Route[] {
  return [
    defineRoute({
      operationId: 'signUp',
      summary: 'Create an account with email and password',
      method: 'post',
      path: '/auth/signup',
      access: 'public',
      rateLimit: SIGN_IN_RATE_LIMIT,
      body: signUpSchema,
      response: authResultSchema,
      successStatuses: [201],
      handle: ({ body }) => passwordAuth.signUp(body),
    }),
    defineRoute({
      operationId: 'signIn',
      summary: 'Sign in with email and password',
      method: 'post',
      path: '/auth/login',
      access: 'public',
      rateLimit: SIGN_IN_RATE_LIMIT,
      body: signInSchema,
      response: authResultSchema,
      handle: ({ body }) => passwordAuth.signIn(body),
    }),
    defineRoute({
      operationId: 'requestPasswordReset',
      summary: 'Email a password reset code',
      method: 'post',
      path: '/auth/password/request',
      access: 'public',
      rateLimit: CODE_RATE_LIMIT,
      body: passwordResetRequestSchema,
      handle: ({ body }) => passwordAuth.requestPasswordReset(body.email),
    }),
    defineRoute({
      operationId: 'resetPassword',
      summary: 'Set a password with the emailed code, and end all other sessions',
      method: 'post',
      path: '/auth/password/reset',
      access: 'public',
      rateLimit: SIGN_IN_RATE_LIMIT,
      body: passwordResetSchema,
      response: authResultSchema,
      handle: ({ body }) => passwordAuth.resetPassword(body),
    }),
    defineRoute({
      operationId: 'changePassword',
      summary: 'Change the password, and end all other sessions',
      method: 'put',
      path: '/me/password',
      access: 'user',
      body: passwordChangeSchema,
      handle: ({ userId, sessionId, body }) => passwordAuth.changePassword({ userId, sessionId }, body),
    }),
  ];
}

export function createPhoneRoutes(phoneAuth: PhoneAuthService): Route[] {
  return [
    defineRoute({
      operationId: 'getAuthOptions',
      summary: 'Read which sign-in methods this server offers',
      method: 'get',
      path: '/auth/options',
      access: 'public',
      response: z.object({ isPhoneSignInEnabled: z.boolean() }),
      handle: () => Promise.resolve({ isPhoneSignInEnabled: phoneAuth.isEnabled() }),
    }),
    defineRoute({
      operationId: 'requestPhoneCode',
      summary: 'Send a sign-in code by SMS',
      method: 'post',
      path: '/auth/phone/request',
      access: 'public',
      rateLimit: CODE_RATE_LIMIT,
      body: phoneRequestSchema,
      handle: ({ body }) => phoneAuth.requestCode(body.phone),
    }),
    defineRoute({
      operationId: 'verifyPhoneCode',
      summary: 'Sign in or sign up with the SMS code',
      method: 'post',
      path: '/auth/phone/verify',
      access: 'public',
      rateLimit: SIGN_IN_RATE_LIMIT,
      body: phoneVerificationSchema,
      response: authResultSchema,
      handle: ({ body }) => phoneAuth.verifyCode(body),
    }),
  ];
}

export function createEmailConfirmationRoutes(emailConfirmation: EmailConfirmationService): Route[] {
  return [
    defineRoute({
      operationId: 'resendConfirmationLink',
      summary: 'Email the confirmation link again',
      method: 'post',
      path: '/me/email/confirmation',
      access: 'user',
      rateLimit: { name: 'confirmation-links', requestCount: 5, windowS: 3600 },
      handle: ({ userId }) => emailConfirmation.resendLink(userId),
    }),
    defineRoute({
      operationId: 'confirmEmail',
      summary: 'Confirm an email address from the emailed link',
      method: 'get',
      path: '/auth/email/confirm',
      access: 'public',
      query: emailConfirmationSchema,
      rawContentType: 'text/html',
      handle: async ({ query, response }) => {
        const isConfirmed = await emailConfirmation.confirmEmail(query.userId, query.signature);
        const page = isConfirmed
          ? {
              title: 'Your email is confirmed',
              paragraphs: ["We'll write when an invitation or a score is waiting for you."],
            }
          : { title: "This link doesn't work", paragraphs: ['You can get a new one in Settings.'] };
        response
          .status(isConfirmed ? 200 : 400)
          .send(renderHtmlPage({ ...page, appLink: { label: 'Open Outdo', path: '/settings' } }));
      },
    }),
  ];
}
