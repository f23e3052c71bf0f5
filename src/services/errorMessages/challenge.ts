import type { ErrorMessages } from './ErrorMessages';

export const challengeErrorMessages: ErrorMessages = {};
