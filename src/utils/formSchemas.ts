import { LIMITS, VERIFICATION_CODE_LENGTH } from '@outdo/domain';
import { z } from 'zod';

// The limits are the server's; the messages are the athlete's.

export function createTextField(maxLength: number) {
  return z.string().trim().max(maxLength, `Keep it to ${maxLength} characters.`);
}

export const displayNameField = createTextField(LIMITS.displayNameLength).min(1, 'Enter your name.');
export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an email like ana@example.com.'));
export const currentPasswordField = z.string().min(1, 'Enter your password.');
export const newPasswordField = z
  .string()
  .min(LIMITS.minPasswordLength, `Use at least ${LIMITS.minPasswordLength} characters.`)
  .max(LIMITS.maxPasswordLength, `Keep it to ${LIMITS.maxPasswordLength} characters.`);
export const codeField = z
  .string()
  .overwrite((code) => code.replace(/\D/g, ''))
  .length(VERIFICATION_CODE_LENGTH, `Enter the ${VERIFICATION_CODE_LENGTH} digits.`);
