import { defineRoute, type Route } from '../common/route';
import { leaderboardPageSchema } from '../leaderboards/dto/leaderboard.dto';
import { rankingQuerySchema } from './dto/ranking.dto';
import type { RankingsService } from './rankings.service';

export function createRankingRoutes(rankings: RankingsService): Route[] {
  return [
    defineRoute({
      operationId: 'getRanking',
      summary: "Get a city's season ranking in one sport, by match points or by metres",
      method: 'get',
      path: '/rankings',
      access: 'user',
      query: rankingQuerySchema,
      response: leaderboardPageSchema,
      handle: ({ userId, query }) => rankings.getRanking(userId, query),
    }),
  ];
}
