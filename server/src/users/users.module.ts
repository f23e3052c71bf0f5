import type { CitiesModule } from '../cities/cities.module';
import type { Context } from '../common/context';
import { createUserRoutes } from './users.controller';
import { UsersService } from './users.service';

export type UsersModule = ReturnType<typeof createUsersModule>;

export function createUsersModule(context: Context, { cities }: { cities: CitiesModule }) {
  const service = new UsersService(context, cities.service);
  return { service, routes: createUserRoutes(service) };
}
