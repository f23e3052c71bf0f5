import { ApiError, ConnectionError } from '../ApiError';
import { accountErrorMessages } from './account';
import { activityErrorMessages } from './activity';
import { challengeErrorMessages } from './challenge';
import type { ErrorMessages } from './ErrorMessages';
import { matchErrorMessages } from './match';
import { messageErrorMessages } from './message';
import { postErrorMessages } from './post';
import { venueErrorMessages } from './venue';

const ERROR_MESSAGES: ErrorMessages = {
  not_found: "This isn't available any more.",
  unauthorized: 'Your session has ended. Sign in again.',
  invalid_request: "Something in there isn't right. Check it and try again.",
  payload_too_large: "That's too large to send.",
  forbidden: "You can't do that here.",
  rate_limited: "That's a lot in a short time. Wait a few minutes and try again.",
  ...accountErrorMessages,
  ...activityErrorMessages,
  ...challengeErrorMessages,
  ...matchErrorMessages,
  ...messageErrorMessages,
  ...postErrorMessages,
  ...venueErrorMessages,
};

export function getErrorMessage(error: unknown): string {
  if (error instanceof ConnectionError) return "Can't connect. Check your connection and try again.";
  return (
    (error instanceof ApiError ? ERROR_MESSAGES[error.code] : undefined) ??
    'Something went wrong on our side. Try again.'
  );
}
