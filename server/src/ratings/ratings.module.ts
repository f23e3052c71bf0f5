import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';

export type RatingsModule = ReturnType<typeof createRatingsModule>;

export function createRatingsModule(_context: Context, _modules: { users: UsersModule }) {
  return { routes: [] };
}
