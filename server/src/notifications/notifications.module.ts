import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';
import { createNotificationRoutes } from './notifications.controller';
import { deleteNotificationsByActor } from './notifications.repository';
import { NotificationsService } from './notifications.service';

export type NotificationsModule = ReturnType<typeof createNotificationsModule>;

export function createNotificationsModule(context: Context, { users }: { users: UsersModule }) {
  const service = new NotificationsService(context);
  users.service.onUserDeactivated.addHandler((transaction, { userId }) =>
    deleteNotificationsByActor(transaction, userId),
  );
  return { service, routes: createNotificationRoutes(service) };
}
