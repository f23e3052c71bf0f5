import type { ActivitiesModule } from '../activities/activities.module';
import type { Context } from '../common/context';
import type { LeaderboardsModule } from '../leaderboards/leaderboards.module';
import type { MatchesModule } from '../matches/matches.module';
import { createRankingRoutes } from './rankings.controller';
import { RANKING_TOPIC_KIND, RankingsService } from './rankings.service';

interface RankingDependencies {
  leaderboards: LeaderboardsModule;
  activities: ActivitiesModule;
  matches: MatchesModule;
}

export function createRankingsModule(
  context: Context,
  { leaderboards, activities, matches }: RankingDependencies,
) {
  const service = new RankingsService(context, leaderboards.service);
  matches.service.onMatchCounted.addHandler((transaction, event) =>
    service.recalculatePoints(transaction, event),
  );
  activities.service.onActivitiesChanged.addHandler((transaction, event) =>
    service.recalculateDistances(transaction, event),
  );
  // Ranking totals are public.
  context.realtime.addTopicGuard(RANKING_TOPIC_KIND, () => Promise.resolve(true));
  return { service, routes: createRankingRoutes(service) };
}
