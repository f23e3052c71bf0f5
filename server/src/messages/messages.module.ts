import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';

export type MessagesModule = ReturnType<typeof createMessagesModule>;

export function createMessagesModule(_context: Context, _modules: { users: UsersModule }) {
  return { routes: [] };
}
