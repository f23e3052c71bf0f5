import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';

export type SegmentsModule = ReturnType<typeof createSegmentsModule>;

export function createSegmentsModule(_context: Context, _modules: { users: UsersModule }) {
  return { routes: [] };
}
