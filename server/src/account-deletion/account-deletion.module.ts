import type { AuthModule } from '../auth/auth.module';
import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';
import { createAccountDeletionRoutes } from './account-deletion.controller';
import { AccountDeletionService } from './account-deletion.service';

export function createAccountDeletionModule(
  context: Context,
  { users, auth }: { users: UsersModule; auth: AuthModule },
) {
  const service = new AccountDeletionService(context, users.service, auth.passwordAuth);
  return { routes: createAccountDeletionRoutes(service) };
}
