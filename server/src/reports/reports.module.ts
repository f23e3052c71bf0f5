import type { ActivitiesModule } from '../activities/activities.module';
import type { Context } from '../common/context';
import type { MediaModule } from '../media/media.module';
import type { PostsModule } from '../posts/posts.module';
import type { UsersModule } from '../users/users.module';
import { createReportRoutes } from './reports.controller';
import { ReportsService } from './reports.service';

const NEUTRAL_DISPLAY_NAME = 'Athlete';

export function createReportsModule(
  context: Context,
  {
    users,
    media,
    activities,
    posts,
  }: { users: UsersModule; media: MediaModule; activities: ActivitiesModule; posts: PostsModule },
) {
  const { database } = context;
  const service = new ReportsService(context, {
    post: ({ targetId }) =>
      database.runTransaction((transaction) => posts.service.removePost(transaction, targetId)),
    comment: ({ targetId }) =>
      database.runTransaction((transaction) => posts.reactions.removeComment(transaction, targetId)),
    activity: ({ targetOwnerId, targetId }) => activities.service.deleteActivity(targetOwnerId, targetId),
    athlete: async ({ targetId }) => {
      await media.avatars.setAvatar(targetId, null);
      await users.service.updateProfile(targetId, { displayName: NEUTRAL_DISPLAY_NAME });
    },
  });
  return { service, routes: createReportRoutes(service) };
}
