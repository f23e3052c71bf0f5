import type { Context } from '../common/context';
import { createCityRoutes } from './cities.controller';
import { CitiesService } from './cities.service';

export type CitiesModule = ReturnType<typeof createCitiesModule>;

export function createCitiesModule(context: Context) {
  const service = new CitiesService(context);
  return { service, routes: createCityRoutes(service) };
}
