import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';

export type MatchesModule = ReturnType<typeof createMatchesModule>;

export function createMatchesModule(_context: Context, _modules: { users: UsersModule }) {
  return { routes: [] };
}
