import { z } from 'zod';
import { createPageSchema, instantPageQuerySchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import type { ConversationsService } from './conversations.service';
import {
  conversationSchema,
  conversationTargetSchema,
  messageQuerySchema,
  messageSchema,
  newMessageSchema,
  readPositionSchema,
} from './dto/message.dto';
import type { MessagesService } from './messages.service';

const conversationAction = { access: 'user', params: idParamsSchema } as const;

export function createMessageRoutes(conversations: ConversationsService, messages: MessagesService): Route[] {
  return [
    defineRoute({
      operationId: 'openConversation',
      summary: 'Get the conversation with an athlete or of a match, creating it on first use',
      method: 'post',
      path: '/conversations',
      access: 'user',
      rateLimit: { name: 'conversations', requestCount: 1000, windowS: 3600 },
      body: conversationTargetSchema,
      response: conversationSchema,
      handle: ({ userId, body }) => conversations.openConversation(userId, body),
    }),
    defineRoute({
      operationId: 'listConversations',
      summary: 'List the conversations that have a message, latest first',
      method: 'get',
      path: '/conversations',
      access: 'user',
      query: instantPageQuerySchema,
      response: createPageSchema(conversationSchema),
      handle: ({ userId, query }) => conversations.listConversations(userId, query.cursor),
    }),
    defineRoute({
      operationId: 'countUnreadMessages',
      summary: 'Count the unread messages of all conversations',
      method: 'get',
      path: '/messages/unread-count',
      access: 'user',
      response: z.object({ unreadCount: z.int() }),
      handle: ({ userId }) => conversations.countUnread(userId),
    }),
    defineRoute({
      ...conversationAction,
      operationId: 'getConversation',
      summary: 'Get a conversation',
      method: 'get',
      path: '/conversations/{id}',
      response: conversationSchema,
      handle: ({ userId, params }) => conversations.getConversation(userId, params.id),
    }),
    defineRoute({
      ...conversationAction,
      operationId: 'markConversationRead',
      summary: 'Mark the messages up to a sequence number as read',
      method: 'put',
      path: '/conversations/{id}/read',
      body: readPositionSchema,
      handle: ({ userId, params, body }) => conversations.markRead(userId, params.id, body.sequenceNumber),
    }),
    defineRoute({
      ...conversationAction,
      operationId: 'listMessages',
      summary: 'List the messages of a conversation, newest first',
      method: 'get',
      path: '/conversations/{id}/messages',
      query: messageQuerySchema,
      response: createPageSchema(messageSchema),
      handle: ({ userId, params, query }) => messages.listMessages(userId, params.id, query),
    }),
    defineRoute({
      ...conversationAction,
      operationId: 'sendMessage',
      summary: 'Send a message. Repeating its id answers 200 with the stored message',
      method: 'post',
      path: '/conversations/{id}/messages',
      rateLimit: { name: 'messages', requestCount: 300, windowS: 60 },
      body: newMessageSchema,
      response: messageSchema,
      successStatuses: [201, 200],
      handle: async ({ userId, params, body, response }) => {
        const { message, isNew } = await messages.sendMessage(userId, params.id, body);
        if (!isNew) response.status(200);
        return message;
      },
    }),
  ];
}
