import type { ActivitiesModule } from '../activities/activities.module';
import type { Context } from '../common/context';
import type { FollowsModule } from '../follows/follows.module';
import type { LeaderboardsModule } from '../leaderboards/leaderboards.module';
import type { MatchesModule } from '../matches/matches.module';
import type { NotificationsModule } from '../notifications/notifications.module';
import type { UsersModule } from '../users/users.module';
import { ChallengeNotificationsService } from './challenge-notifications.service';
import { ChallengeReadsService } from './challenge-reads.service';
import { createChallengeRoutes } from './challenges.controller';
import { ChallengesService } from './challenges.service';
import { DeadlinesService } from './deadlines.service';
import { createInvitePageRoute } from './invite-page.controller';
import { InvitePageService } from './invite-page.service';
import { createMembershipRoutes } from './memberships.controller';
import { MembershipsService } from './memberships.service';
import { createProgressRoutes } from './progress.controller';
import { ProgressService } from './progress.service';
import { ScoringService } from './scoring.service';

export type ChallengesModule = ReturnType<typeof createChallengesModule>;

interface Dependencies {
  users: UsersModule;
  notifications: NotificationsModule;
  follows: FollowsModule;
  leaderboards: LeaderboardsModule;
  activities: ActivitiesModule;
  matches: MatchesModule;
}

export function createChallengesModule(context: Context, modules: Dependencies) {
  const leaderboards = modules.leaderboards.service;
  const notifications = new ChallengeNotificationsService(context, modules.notifications.service);
  const scoring = new ScoringService(context, leaderboards, notifications);
  const deadlines = new DeadlinesService(context, scoring, notifications, modules.matches.results);
  const memberships = new MembershipsService(context, scoring, notifications);
  const service = new ChallengesService(context, {
    leaderboards,
    memberships,
    scoring,
    deadlines,
    notifications,
  });
  const reads = new ChallengeReadsService(context, leaderboards);

  context.realtime.addTopicGuard('challenge', (userId, id) => reads.canViewChallenge(userId, id));
  modules.users.service.onUserDeactivated.addHandler((transaction, { userId }) =>
    service.removeUser(transaction, userId),
  );
  modules.follows.service.onUserBlocked.addHandler((transaction, { blockerId, blockedId }) =>
    memberships.removeInvitationsBetween(transaction, [blockerId, blockedId]),
  );
  modules.activities.service.onActivitiesChanged.addHandler((transaction, event) =>
    scoring.handleActivitiesChanged(transaction, event),
  );
  modules.matches.service.onMatchCounted.addHandler((transaction, event) =>
    scoring.handleMatchCounted(transaction, event),
  );
  modules.matches.service.onMatchSettled.addHandler((transaction, event) =>
    deadlines.handleMatchSettled(transaction, event),
  );

  const routes = [
    ...createChallengeRoutes(service, reads),
    ...createMembershipRoutes(memberships, reads),
    ...createProgressRoutes(new ProgressService(context, reads)),
    createInvitePageRoute(new InvitePageService(context)),
  ];
  return { service, reads, memberships, routes };
}
