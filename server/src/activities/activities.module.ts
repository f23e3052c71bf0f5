import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';

export type ActivitiesModule = ReturnType<typeof createActivitiesModule>;

export function createActivitiesModule(_context: Context, _modules: { users: UsersModule }) {
  return { routes: [] };
}
