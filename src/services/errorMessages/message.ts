import type { ErrorMessages } from './ErrorMessages';

export const messageErrorMessages: ErrorMessages = {
  conversation_closed: "You can't send messages in this conversation any more.",
};
