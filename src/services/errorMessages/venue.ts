import type { ErrorMessages } from './ErrorMessages';

export const venueErrorMessages: ErrorMessages = {};
