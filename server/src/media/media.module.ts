import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';

export type MediaModule = ReturnType<typeof createMediaModule>;

export function createMediaModule(_context: Context, _modules: { users: UsersModule }) {
  return { routes: [] };
}
