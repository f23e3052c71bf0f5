import type { Context } from '../common/context';
import type { NotificationsModule } from '../notifications/notifications.module';
import type { UsersModule } from '../users/users.module';
import { createFollowRoutes } from './follows.controller';
import { deleteUserFollows } from './follows.repository';
import { FollowsService } from './follows.service';

export type FollowsModule = ReturnType<typeof createFollowsModule>;

export function createFollowsModule(
  context: Context,
  { users, notifications }: { users: UsersModule; notifications: NotificationsModule },
) {
  const service = new FollowsService(context, users.service, notifications.service);
  users.service.onUserDeactivated.addHandler((transaction, { userId }) =>
    deleteUserFollows(transaction, userId),
  );
  return { service, routes: createFollowRoutes(service) };
}
