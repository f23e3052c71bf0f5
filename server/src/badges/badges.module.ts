import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';

export type BadgesModule = ReturnType<typeof createBadgesModule>;

export function createBadgesModule(_context: Context, _modules: { users: UsersModule }) {
  return { routes: [] };
}
