import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';
import { AvatarsService } from './avatars.service';
import { DirectoryMediaStorage } from './directory-media-storage';
import { createMediaRoutes } from './media.controller';
import { MediaService } from './media.service';

export type MediaModule = ReturnType<typeof createMediaModule>;

export function createMediaModule(context: Context, { users }: { users: UsersModule }) {
  const service = new MediaService(context, new DirectoryMediaStorage(context.config.MEDIA_DIRECTORY));
  const avatars = new AvatarsService(context, users.service, service);
  return { service, avatars, routes: createMediaRoutes(service, avatars) };
}
