import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';

export type PostsModule = ReturnType<typeof createPostsModule>;

export function createPostsModule(_context: Context, _modules: { users: UsersModule }) {
  return { routes: [] };
}
