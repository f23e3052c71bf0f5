import type { ErrorMessages } from './ErrorMessages';

export const matchErrorMessages: ErrorMessages = {};
