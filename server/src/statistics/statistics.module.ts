import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';

export type StatisticsModule = ReturnType<typeof createStatisticsModule>;

export function createStatisticsModule(_context: Context, _modules: { users: UsersModule }) {
  return { routes: [] };
}
