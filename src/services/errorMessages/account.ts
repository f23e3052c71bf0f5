import type { ErrorMessages } from './ErrorMessages';

export const accountErrorMessages: ErrorMessages = {
  invalid_credentials: "That email and password don't match. Check them, or reset your password.",
  email_taken: 'This email already has an account. Sign in instead.',
  password_incorrect: "That isn't your current password.",
  code_incorrect: "That code isn't right. Check it and try again.",
  code_expired: 'That code no longer works. Ask for a new one.',
  sms_failed: "We couldn't send the text. Try again, or use your email.",
  phone_sign_in_disabled: "Phone sign-in isn't available. Use your email instead.",
};
