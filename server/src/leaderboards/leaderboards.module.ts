import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';
import { LeaderboardsService } from './leaderboards.service';

export type LeaderboardsModule = ReturnType<typeof createLeaderboardsModule>;

export function createLeaderboardsModule(context: Context, { users }: { users: UsersModule }) {
  const service = new LeaderboardsService(context);
  users.service.onUserDeactivated.addHandler((transaction, { userId }) =>
    service.removeUser(transaction, userId),
  );
  return { service, routes: [] };
}
