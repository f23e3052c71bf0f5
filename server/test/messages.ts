import { randomUUID } from 'node:crypto';
import type { Page } from '../src/common/pagination';
import type {
  ConversationDto,
  ConversationTarget,
  MessageDto,
  NewMessage,
} from '../src/messages/dto/message.dto';
import type { Json, TestServer } from './test-server';
import { createUser } from './users';

type User = { id: string };

export async function openConversation(
  server: TestServer,
  user: User,
  target: ConversationTarget,
): Promise<string> {
  return (await server.fetchBody<ConversationDto>(user, 'post', '/conversations', target)).id;
}

/** Creates two athletes and their conversation, which has no message yet. */
export async function createDirectConversation(server: TestServer) {
  const [sender, recipient] = [await createUser(server), await createUser(server)];
  const conversationId = await openConversation(server, sender, { userId: recipient.id });
  return { sender, recipient, conversationId, path: `/conversations/${conversationId}` };
}

export function sendMessage(
  server: TestServer,
  sender: User,
  conversationId: string,
  message: Partial<NewMessage> = {},
): Promise<Json<MessageDto>> {
  return server.fetchBody<MessageDto>(sender, 'post', `/conversations/${conversationId}/messages`, {
    id: randomUUID(),
    text: 'Hello',
    ...message,
  });
}

/** Follows every page. */
export async function listMessages(
  server: TestServer,
  viewer: User,
  conversationId: string,
  query = '',
): Promise<Json<MessageDto>[]> {
  const path = `/conversations/${conversationId}/messages?${query}`;
  let page = await server.fetchBody<Page<MessageDto>>(viewer, 'get', path);
  const messages = page.items;
  while (page.nextCursor) {
    page = await server.fetchBody<Page<MessageDto>>(viewer, 'get', `${path}&cursor=${page.nextCursor}`);
    messages.push(...page.items);
  }
  return messages;
}

export async function listConversations(server: TestServer, viewer: User): Promise<Json<ConversationDto>[]> {
  return (await server.fetchBody<Page<ConversationDto>>(viewer, 'get', '/conversations')).items;
}

export async function countUnreadMessages(server: TestServer, user: User): Promise<number> {
  return (await server.fetchBody<{ unreadCount: number }>(user, 'get', '/messages/unread-count')).unreadCount;
}
