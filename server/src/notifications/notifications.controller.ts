import { z } from 'zod';
import { renderHtmlPage } from '../common/html-page';
import { createPageSchema, instantPageQuerySchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { notificationSchema, readNotificationsSchema } from './dto/notification.dto';
import type { NotificationsService } from './notifications.service';

export function createNotificationRoutes(notifications: NotificationsService): Route[] {
  return [
    defineRoute({
      operationId: 'listNotifications',
      summary: 'List the inbox, newest first',
      method: 'get',
      path: '/notifications',
      access: 'user',
      query: instantPageQuerySchema,
      response: createPageSchema(notificationSchema),
      handle: ({ userId, query }) => notifications.listNotifications(userId, query.cursor),
    }),
    defineRoute({
      operationId: 'countUnreadNotifications',
      summary: 'Count unread notifications',
      method: 'get',
      path: '/notifications/unread',
      access: 'user',
      response: z.object({ unreadCount: z.int() }),
      handle: ({ userId }) => notifications.countUnread(userId),
    }),
    defineRoute({
      operationId: 'markNotificationsRead',
      summary: 'Mark notifications as read',
      method: 'post',
      path: '/notifications/read',
      access: 'user',
      body: readNotificationsSchema,
      handle: ({ userId, body }) => notifications.markRead(userId, body.ids),
    }),
    defineRoute({
      operationId: 'openAppLink',
      summary: 'Show the page that opens a deep link path in the app',
      method: 'get',
      path: '/open',
      access: 'public',
      query: z.object({
        path: z
          .string()
          .regex(/^\/[\w/-]{0,200}$/)
          .default('/'),
      }),
      rawContentType: 'text/html',
      handle: ({ query, response }) => {
        response.send(
          renderHtmlPage({
            title: 'Find a rival. Outdo them.',
            paragraphs: [
              'Challenges, matches and rankings with people who play at your level.',
              'Open this page on a phone that has Outdo.',
            ],
            appLink: { label: 'Open in Outdo', path: query.path },
          }),
        );
        return Promise.resolve();
      },
    }),
  ];
}
