import type { ErrorMessages } from './ErrorMessages';

export const activityErrorMessages: ErrorMessages = {};
