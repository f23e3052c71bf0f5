import type { HttpClient } from './httpClient';

export function createNotificationsService(http: HttpClient) {
  return {
    listNotifications: (cursor?: string) => http.get('/notifications', { query: { cursor } }),
    countUnread: () => http.get('/notifications/unread'),
    /** Without `ids`, marks every notification. */
    markRead: (ids?: string[]) => http.post('/notifications/read', { body: { ids } }),
  };
}
