import type { ApiSchemas } from '../../src/services/api.types';
import { buildUserSummary } from './users';

export const CONVERSATION_ID = 'conversation-1';

/** A message from Rui, whose text is "Message <sequenceNumber>". */
export function buildMessage(
  sequenceNumber: number,
  overrides: Partial<ApiSchemas['Message']> = {},
): ApiSchemas['Message'] {
  const sender = overrides.sender ?? buildUserSummary();
  return {
    id: `message-${sequenceNumber}`,
    conversationId: CONVERSATION_ID,
    sequenceNumber,
    senderId: sender.id,
    sender,
    text: `Message ${sequenceNumber}`,
    imageUrl: null,
    imageAspectRatio: null,
    sentAt: new Date().toISOString(),
    readBy: [],
    ...overrides,
  };
}

/** The viewer's conversation with Rui. */
export function buildConversation(
  overrides: Partial<ApiSchemas['Conversation']> = {},
): ApiSchemas['Conversation'] {
  return {
    id: CONVERSATION_ID,
    memberIds: ['user-maya', 'user-rui'],
    otherMembers: [{ ...buildUserSummary(), lastReadSequenceNumber: 0 }],
    match: null,
    lastMessage: { senderId: 'user-rui', senderName: 'Rui Costa', text: 'Message 1' },
    lastMessageAt: new Date().toISOString(),
    unreadCount: 0,
    ...overrides,
  };
}
