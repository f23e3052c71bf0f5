import type { ErrorMessages } from './ErrorMessages';

export const opponentErrorMessages: ErrorMessages = {};
