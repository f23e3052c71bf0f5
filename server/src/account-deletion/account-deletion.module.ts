import type { AuthModule } from '../auth/auth.module';
import type { Context } from '../common/context';
import type { MediaModule } from '../media/media.module';
import type { UsersModule } from '../users/users.module';
import { createAccountDeletionRoutes } from './account-deletion.controller';
import { AccountDeletionService } from './account-deletion.service';

export function createAccountDeletionModule(
  context: Context,
  { users, auth, media }: { users: UsersModule; auth: AuthModule; media: MediaModule },
) {
  const service = new AccountDeletionService(context, users.service, auth.passwordAuth, media.service);
  return { routes: createAccountDeletionRoutes(service) };
}
