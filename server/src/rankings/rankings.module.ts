import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';

export type RankingsModule = ReturnType<typeof createRankingsModule>;

export function createRankingsModule(_context: Context, _modules: { users: UsersModule }) {
  return { routes: [] };
}
