import type { ActivitiesModule } from '../activities/activities.module';
import type { Context } from '../common/context';
import type { MatchesModule } from '../matches/matches.module';
import type { NotificationsModule } from '../notifications/notifications.module';
import { createBadgeRoutes } from './badges.controller';
import { BadgesService } from './badges.service';

export function createBadgesModule(
  context: Context,
  {
    activities,
    matches,
    notifications,
  }: { activities: ActivitiesModule; matches: MatchesModule; notifications: NotificationsModule },
) {
  const service = new BadgesService(context, notifications.service);
  activities.service.onActivitiesChanged.addHandler((transaction, { userId }) =>
    service.scheduleEvaluation(transaction, [userId]),
  );
  matches.service.onMatchSettled.addHandler((transaction, { match, participants }) =>
    service.scheduleEvaluation(
      transaction,
      match.isVerified ? participants.flatMap(({ userId }) => userId ?? []) : [],
    ),
  );
  return { service, routes: createBadgeRoutes(service) };
}
