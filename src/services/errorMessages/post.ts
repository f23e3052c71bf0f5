import type { ErrorMessages } from './ErrorMessages';

export const postErrorMessages: ErrorMessages = {};
