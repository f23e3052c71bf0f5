import { createPageSchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import { ratingSchema } from './dto/rating.dto';
import type { RatingsService } from './ratings.service';

export function createRatingRoutes(ratings: RatingsService): Route[] {
  return [
    defineRoute({
      operationId: 'listRatings',
      summary: "List an athlete's rating in each of their sports",
      method: 'get',
      path: '/users/{id}/ratings',
      access: 'user',
      params: idParamsSchema,
      response: createPageSchema(ratingSchema),
      handle: ({ userId, params }) => ratings.listRatings(userId, params.id),
    }),
  ];
}
