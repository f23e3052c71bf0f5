import type { ChallengesModule } from '../challenges/challenges.module';
import type { Context } from '../common/context';
import type { MediaModule } from '../media/media.module';
import type { NotificationsModule } from '../notifications/notifications.module';
import type { UsersModule } from '../users/users.module';
import { AttachmentsService } from './attachments.service';
import { createPostRoutes } from './posts.controller';
import { PostsService } from './posts.service';
import { createReactionRoutes } from './reactions.controller';
import { ReactionsService } from './reactions.service';

export type PostsModule = ReturnType<typeof createPostsModule>;

export function createPostsModule(
  context: Context,
  {
    users,
    media,
    notifications,
    challenges,
  }: {
    challenges: ChallengesModule;
    users: UsersModule;
    media: MediaModule;
    notifications: NotificationsModule;
  },
) {
  const attachments = new AttachmentsService(context, challenges.reads);
  const service = new PostsService(context, users.service, media.service, attachments);
  const reactions = new ReactionsService(context, notifications.service);
  users.service.onUserDeactivated.addHandler((transaction, { userId }) =>
    reactions.deleteUserReactions(transaction, userId),
  );
  return { service, reactions, routes: [...createPostRoutes(service), ...createReactionRoutes(reactions)] };
}
