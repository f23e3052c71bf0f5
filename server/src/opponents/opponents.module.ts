import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';
import { createPlayingProfileRoutes } from './playing-profiles.controller';
import { PlayingProfilesService } from './playing-profiles.service';

export type OpponentsModule = ReturnType<typeof createOpponentsModule>;

export function createOpponentsModule(context: Context, { users }: { users: UsersModule }) {
  const playingProfiles = new PlayingProfilesService(context, users.service);
  return { playingProfiles, routes: createPlayingProfileRoutes(playingProfiles) };
}
