import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';

export type ReportsModule = ReturnType<typeof createReportsModule>;

export function createReportsModule(_context: Context, _modules: { users: UsersModule }) {
  return { routes: [] };
}
