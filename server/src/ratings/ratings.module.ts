import type { Context } from '../common/context';
import type { MatchesModule } from '../matches/matches.module';
import type { UsersModule } from '../users/users.module';
import { MatchRatingsService } from './match-ratings.service';
import { createRatingRoutes } from './ratings.controller';
import { RatingsService } from './ratings.service';

export type RatingsModule = ReturnType<typeof createRatingsModule>;

export function createRatingsModule(
  context: Context,
  { users, matches }: { users: UsersModule; matches: MatchesModule },
) {
  const service = new RatingsService(context, users.service);
  const matchRatings = new MatchRatingsService(context, matches.service);
  matches.service.onMatchCounted.addHandler((transaction, event) =>
    matchRatings.applyMatch(transaction, event),
  );
  return { service, matchRatings, routes: createRatingRoutes(service, matchRatings) };
}
