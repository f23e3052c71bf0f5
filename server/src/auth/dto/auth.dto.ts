import { LIMITS, VERIFICATION_CODE_LENGTH } from '@outdo/domain';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { createTextSchema, idSchema } from '../../common/schemas';
import { displayNameSchema, ownProfileSchema } from '../../users/dto/user.dto';

export const emailSchema = z.string().trim().toLowerCase().max(LIMITS.emailLength).pipe(z.email());
export const passwordSchema = z.string().max(LIMITS.maxPasswordLength);
const newPasswordSchema = passwordSchema.min(LIMITS.minPasswordLength);
const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${VERIFICATION_CODE_LENGTH}}$`), `must be ${VERIFICATION_CODE_LENGTH} digits`);

const phoneFields = {
  phone: createTextSchema(40),
  countryCode: z
    .string()
    .length(2)
    .optional()
    .describe('ISO 3166 country of a number without a calling code'),
};

/** Replaces `phone` with its E.164 form. */
function normalizePhone<Body extends { phone: string; countryCode?: string }>(
  body: Body,
  context: z.RefinementCtx,
): Body {
  const country = body.countryCode && isSupportedCountry(body.countryCode) ? body.countryCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(body.phone, country);
  if (!phoneNumber?.isValid()) {
    context.addIssue({ code: 'custom', path: ['phone'], message: 'must be a valid phone number' });
    return z.NEVER;
  }
  return { ...body, phone: phoneNumber.number };
}

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
});
export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export const phoneRequestSchema = z.object(phoneFields).transform(normalizePhone);
export const phoneVerificationSchema = z
  .object({ ...phoneFields, code: codeSchema, displayName: displayNameSchema.optional() })
  .transform(normalizePhone);
export const refreshTokenSchema = z.object({ refreshToken: createTextSchema(200) });
export const passwordResetRequestSchema = z.object({ email: emailSchema });
export const passwordResetSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
});
export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export const emailConfirmationSchema = z.object({ userId: idSchema, signature: createTextSchema(200) });

export const authResultSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: ownProfileSchema })
  .meta({ id: 'AuthResult' });

export type SignUp = z.infer<typeof signUpSchema>;
export type SignIn = z.infer<typeof signInSchema>;
export type PhoneVerification = z.infer<typeof phoneVerificationSchema>;
export type PasswordReset = z.infer<typeof passwordResetSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type AuthResult = z.infer<typeof authResultSchema>;
