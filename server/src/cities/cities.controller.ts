import { z } from 'zod';
import { createPageSchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { searchQuerySchema } from '../common/schemas';
import type { CitiesService } from './cities.service';
import { citySchema } from './dto/city.dto';

export function createCityRoutes(cities: CitiesService): Route[] {
  return [
    defineRoute({
      operationId: 'searchCities',
      summary: 'List the 20 largest cities whose name starts with the query',
      method: 'get',
      path: '/cities',
      access: 'user',
      query: z.object({ query: searchQuerySchema.default('') }),
      response: createPageSchema(citySchema),
      handle: ({ query }) => cities.searchCities(query.query),
    }),
  ];
}
