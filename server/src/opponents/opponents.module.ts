import type { ActivitiesModule } from '../activities/activities.module';
import type { CitiesModule } from '../cities/cities.module';
import type { Context } from '../common/context';
import type { RatingsModule } from '../ratings/ratings.module';
import type { UsersModule } from '../users/users.module';
import { CandidatesService } from './candidates.service';
import { HeadToHeadService } from './head-to-head.service';
import { createOpponentRoutes } from './opponents.controller';
import { createPlayingProfileRoutes } from './playing-profiles.controller';
import { PlayingProfilesService } from './playing-profiles.service';
import { SkipsService } from './skips.service';
import { SuggestionsService } from './suggestions.service';

interface Dependencies {
  cities: CitiesModule;
  users: UsersModule;
  activities: ActivitiesModule;
  ratings: RatingsModule;
}

export function createOpponentsModule(
  context: Context,
  { cities, users, activities, ratings }: Dependencies,
) {
  const candidates = new CandidatesService(context);
  const playingProfiles = new PlayingProfilesService(context, users.service, candidates);
  const services = {
    suggestions: new SuggestionsService(context, cities.service),
    skips: new SkipsService(context, users.service),
    headToHead: new HeadToHeadService(context, users.service),
  };

  users.service.onProfileChanged.addHandler((transaction, { userId }) =>
    candidates.refreshUser(transaction, userId),
  );
  users.service.onUserDeactivated.addHandler((transaction, { userId }) =>
    candidates.removeUser(transaction, userId),
  );
  ratings.matchRatings.onRatingsChanged.addHandler(async (transaction, { userIds }) => {
    for (const userId of userIds) await candidates.refreshUser(transaction, userId);
  });
  activities.service.onActivitiesChanged.addHandler(async (transaction, event) => {
    await candidates.refreshUser(transaction, event.userId);
    const upload = event.activities.find(({ id }) => id === event.uploadedActivityId);
    if (upload) await candidates.scheduleActivityExpiry(transaction, event.userId, upload.startedAt);
  });

  return {
    ...services,
    playingProfiles,
    routes: [...createPlayingProfileRoutes(playingProfiles), ...createOpponentRoutes(services)],
  };
}
