import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';

export type AccountDeletionModule = ReturnType<typeof createAccountDeletionModule>;

export function createAccountDeletionModule(_context: Context, _modules: { users: UsersModule }) {
  return { routes: [] };
}
