import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';

export type VenuesModule = ReturnType<typeof createVenuesModule>;

export function createVenuesModule(_context: Context, _modules: { users: UsersModule }) {
  return { routes: [] };
}
