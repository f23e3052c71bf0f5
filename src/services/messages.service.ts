import type { ApiQuery, ApiSchemas } from './api.types';
import type { HttpClient } from './httpClient';

export type MessagesService = ReturnType<typeof createMessagesService>;

export function createMessagesService(http: HttpClient) {
  return {
    listConversations: (cursor?: string) => http.get('/conversations', { query: { cursor } }),
    getConversation: (id: string) => http.get('/conversations/{id}', { path: { id } }),
    openConversation: (body: ApiSchemas['ConversationTarget']) => http.post('/conversations', { body }),
    countUnread: () => http.get('/messages/unread-count'),
    markRead: (id: string, sequenceNumber: number) =>
      http.put('/conversations/{id}/read', { path: { id }, body: { sequenceNumber } }),
    listMessages: (id: string, query: ApiQuery<'get', '/conversations/{id}/messages'>) =>
      http.get('/conversations/{id}/messages', { path: { id }, query }),
    sendMessage: (id: string, body: ApiSchemas['NewMessage']) =>
      http.post('/conversations/{id}/messages', { path: { id }, body }),
  };
}
