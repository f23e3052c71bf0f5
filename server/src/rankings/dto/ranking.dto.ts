import { isActivitySport, RANKING_METRICS } from '@outdo/domain';
import { z } from 'zod';
import { cityIdQuerySchema, sportSchema } from '../../common/schemas';
import { leaderboardQuerySchema } from '../../leaderboards/dto/leaderboard.dto';

export const rankingQuerySchema = leaderboardQuerySchema
  .extend({
    sport: sportSchema,
    cityId: cityIdQuerySchema.optional().describe('Defaults to the home city'),
    season: z.coerce
      .number()
      .pipe(z.int().min(1970).max(2999))
      .optional()
      .describe("A calendar year. Defaults to the current one in the city's time zone"),
    metric: z.enum(RANKING_METRICS).default('points'),
  })
  .refine(({ sport, metric }) => metric === 'points' || isActivitySport(sport), {
    path: ['metric'],
    message: 'must be points unless sport is run or ride',
  });

export type RankingQuery = z.infer<typeof rankingQuerySchema>;
