import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';
import { MatchesService } from './matches.service';

export type MatchesModule = ReturnType<typeof createMatchesModule>;

export function createMatchesModule(context: Context, _modules: { users: UsersModule }) {
  return { service: new MatchesService(context), routes: [] };
}
