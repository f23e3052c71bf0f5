import type { ActivitiesModule } from '../activities/activities.module';
import type { Context } from '../common/context';
import { idSchema } from '../common/schemas';
import type { LeaderboardsModule } from '../leaderboards/leaderboards.module';
import { SegmentEffortsService } from './segment-efforts.service';
import { createSegmentRoutes } from './segments.controller';
import { hasSegment, LEADERBOARD_KIND } from './segments.repository';
import { SegmentsService } from './segments.service';

export function createSegmentsModule(
  context: Context,
  { activities, leaderboards }: { activities: ActivitiesModule; leaderboards: LeaderboardsModule },
) {
  const efforts = new SegmentEffortsService(context, leaderboards.service);
  const service = new SegmentsService(context, activities.reads, leaderboards.service, efforts);

  activities.service.onTrackProcessed.addHandler((transaction, event) =>
    efforts.matchActivity(transaction, event),
  );
  activities.service.onActivityDeleting.addHandler((transaction, event) =>
    efforts.removeEfforts(transaction, event),
  );
  activities.service.onActivitiesChanged.addHandler((transaction, event) =>
    efforts.handleActivitiesChanged(transaction, event),
  );
  context.realtime.addTopicGuard(
    LEADERBOARD_KIND,
    async (_userId, segmentId) =>
      idSchema.safeParse(segmentId).success && hasSegment(context.database, segmentId),
  );
  return { service, routes: createSegmentRoutes(service) };
}
