import type { CitiesModule } from '../cities/cities.module';
import type { Context } from '../common/context';
import type { FollowsModule } from '../follows/follows.module';
import type { NotificationsModule } from '../notifications/notifications.module';
import type { UsersModule } from '../users/users.module';
import {
  createMatchParticipationRoutes,
  createMatchResultRoutes,
  createMatchSchedulingRoutes,
} from './match-actions.controller';
import { MatchListsService } from './match-lists.service';
import { MatchNotifier } from './match-notifier';
import { MatchParticipationService } from './match-participation.service';
import { createMatchReadRoutes } from './match-reads.controller';
import { MatchResultsService } from './match-results.service';
import { MatchSchedulingService } from './match-scheduling.service';
import { updateParticipantCity } from './match-writes.repository';
import { MatchesService } from './matches.service';

export type MatchesModule = ReturnType<typeof createMatchesModule>;

interface Dependencies {
  cities: CitiesModule;
  users: UsersModule;
  follows: FollowsModule;
  notifications: NotificationsModule;
}

export function createMatchesModule(
  context: Context,
  { cities, users, follows, notifications }: Dependencies,
) {
  const service = new MatchesService(context, new MatchNotifier(notifications.service));
  const lists = new MatchListsService(context, users.service, cities.service);
  const scheduling = new MatchSchedulingService(context, service);
  const participation = new MatchParticipationService(service);
  const results = new MatchResultsService(context, service);

  follows.service.onUserBlocked.addHandler((transaction, { blockerId, blockedId }) =>
    participation.handleUserBlocked(transaction, blockerId, blockedId),
  );
  users.service.onUserDeactivated.addHandler((transaction, { userId }) =>
    participation.removeDeletedUser(transaction, userId),
  );
  users.service.onProfileChanged.addHandler(async (transaction, { userId, changes }) => {
    if (changes.cityId)
      await updateParticipantCity(transaction, userId, changes.cityId, context.clock.getCurrentDate());
  });

  return {
    service,
    lists,
    scheduling,
    participation,
    results,
    routes: [
      ...createMatchReadRoutes(service, lists),
      ...createMatchSchedulingRoutes(service, scheduling),
      ...createMatchParticipationRoutes(service, participation),
      ...createMatchResultRoutes(service, results),
    ],
  };
}
