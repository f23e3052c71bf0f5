import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import { statisticsSchema } from './dto/statistics.dto';
import type { StatisticsService } from './statistics.service';

export function createStatisticsRoutes(statistics: StatisticsService): Route[] {
  return [
    defineRoute({
      operationId: 'getStatistics',
      summary: "Get an athlete's totals, personal bests and match record",
      method: 'get',
      path: '/users/{id}/statistics',
      access: 'user',
      params: idParamsSchema,
      response: statisticsSchema,
      handle: ({ userId, params }) => statistics.getStatistics(userId, params.id),
    }),
  ];
}
