import type { ErrorMessages } from './ErrorMessages';

export const messageErrorMessages: ErrorMessages = {};
