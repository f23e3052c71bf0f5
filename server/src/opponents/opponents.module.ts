import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';

export type OpponentsModule = ReturnType<typeof createOpponentsModule>;

export function createOpponentsModule(_context: Context, _modules: { users: UsersModule }) {
  return { routes: [] };
}
