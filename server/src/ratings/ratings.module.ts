import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';
import { createRatingRoutes } from './ratings.controller';
import { RatingsService } from './ratings.service';

export type RatingsModule = ReturnType<typeof createRatingsModule>;

export function createRatingsModule(context: Context, { users }: { users: UsersModule }) {
  const service = new RatingsService(context, users.service);
  return { service, routes: createRatingRoutes(service) };
}
