import { createPageSchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import { matchRatingSchema, ratingHistorySchema, ratingParamsSchema, ratingSchema } from './dto/rating.dto';
import type { MatchRatingsService } from './match-ratings.service';
import type { RatingsService } from './ratings.service';

export function createRatingRoutes(ratings: RatingsService, matchRatings: MatchRatingsService): Route[] {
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
    defineRoute({
      operationId: 'getRatingHistory',
      summary: "Get an athlete's rating in one sport, with its latest changes",
      method: 'get',
      path: '/users/{id}/ratings/{sport}',
      access: 'user',
      params: ratingParamsSchema,
      response: ratingHistorySchema,
      handle: ({ userId, params }) => ratings.getHistory(userId, params.id, params.sport),
    }),
    defineRoute({
      operationId: 'getMatchRating',
      summary: 'Get how a match moved the own rating, or how it will once its result counts',
      method: 'get',
      path: '/matches/{id}/rating',
      access: 'user',
      params: idParamsSchema,
      response: matchRatingSchema,
      handle: ({ userId, params }) => matchRatings.getMatchRating(userId, params.id),
    }),
  ];
}
