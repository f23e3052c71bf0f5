import type { ApiSchemas } from '../../src/services/api.types';
import { buildUserSummary } from './users';

export function buildNotification(
  overrides: Partial<ApiSchemas['Notification']> = {},
): ApiSchemas['Notification'] {
  return {
    id: 'notification-1',
    category: 'follow',
    type: 'followRequested',
    title: 'Rui Costa asked to follow you',
    body: 'Approve or decline the request.',
    path: '/follow-requests',
    actor: buildUserSummary(),
    isRead: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
