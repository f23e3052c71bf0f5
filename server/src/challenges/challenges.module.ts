import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';

export type ChallengesModule = ReturnType<typeof createChallengesModule>;

export function createChallengesModule(_context: Context, _modules: { users: UsersModule }) {
  return { routes: [] };
}
