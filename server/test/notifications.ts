import type { Page } from '../src/common/pagination';
import type { NotificationDto } from '../src/notifications/dto/notification.dto';
import type { Json, TestServer } from './test-server';

export async function listNotifications(
  server: TestServer,
  user: { id: string },
  type?: string,
): Promise<Json<NotificationDto>[]> {
  const { items } = await server.fetchBody<Page<NotificationDto>>(user, 'get', '/notifications');
  return items.filter((notification) => type === undefined || notification.type === type);
}

export async function listNotificationTitles(
  server: TestServer,
  user: { id: string },
  type: string,
): Promise<string[]> {
  return (await listNotifications(server, user, type)).map(({ title }) => title);
}

export function listSentMessages(server: TestServer, recipient: string) {
  return server.dependencies.outbox.messages.filter(({ to }) => to === recipient);
}
