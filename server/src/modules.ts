import { createAccountDeletionModule } from './account-deletion/account-deletion.module';
import { createActivitiesModule } from './activities/activities.module';
import { createAuthModule } from './auth/auth.module';
import { createBadgesModule } from './badges/badges.module';
import { createChallengesModule } from './challenges/challenges.module';
import { createCitiesModule } from './cities/cities.module';
import type { Context } from './common/context';
import { createFollowsModule } from './follows/follows.module';
import { createLeaderboardsModule } from './leaderboards/leaderboards.module';
import { createMatchesModule } from './matches/matches.module';
import { createMediaModule } from './media/media.module';
import { createMessagesModule } from './messages/messages.module';
import { createNotificationsModule } from './notifications/notifications.module';
import { createOpponentsModule } from './opponents/opponents.module';
import { createPostsModule } from './posts/posts.module';
import { createRankingsModule } from './rankings/rankings.module';
import { createRatingsModule } from './ratings/ratings.module';
import { createReportsModule } from './reports/reports.module';
import { createSegmentsModule } from './segments/segments.module';
import { createStatisticsModule } from './statistics/statistics.module';
import { createUsersModule } from './users/users.module';
import { createVenuesModule } from './venues/venues.module';

export type Modules = ReturnType<typeof createModules>;

/** Creates the features in dependency order. Each receives those of the layers before it. */
export function createModules(context: Context) {
  const cities = createCitiesModule(context);
  const users = createUsersModule(context, { cities });
  const base = {
    cities,
    users,
    notifications: createNotificationsModule(context, { users }),
    media: createMediaModule(context, { users }),
  };
  const accounts = {
    ...base,
    auth: createAuthModule(context, base),
    follows: createFollowsModule(context, base),
    leaderboards: createLeaderboardsModule(context, base),
  };
  const records = {
    ...accounts,
    activities: createActivitiesModule(context, accounts),
    venues: createVenuesModule(context, accounts),
  };
  const results = {
    ...records,
    segments: createSegmentsModule(context, records),
    matches: createMatchesModule(context, records),
  };
  const rated = { ...results, ratings: createRatingsModule(context, results) };
  const competition = {
    ...rated,
    challenges: createChallengesModule(context, rated),
    rankings: createRankingsModule(context, rated),
    opponents: createOpponentsModule(context, rated),
  };
  const community = {
    ...competition,
    posts: createPostsModule(context, competition),
    messages: createMessagesModule(context, competition),
    badges: createBadgesModule(context, competition),
    statistics: createStatisticsModule(context, competition),
  };
  return {
    ...community,
    reports: createReportsModule(context, community),
    accountDeletion: createAccountDeletionModule(context, community),
  };
}
