import { findBestEfforts } from '@outdo/domain';
import type { ActivitiesModule } from '../activities/activities.module';
import type { Context } from '../common/context';
import { createStatisticsRoutes } from './statistics.controller';
import { replaceBestEfforts } from './statistics.repository';
import { StatisticsService } from './statistics.service';

export function createStatisticsModule(context: Context, { activities }: { activities: ActivitiesModule }) {
  const service = new StatisticsService(context);
  activities.service.onTrackProcessed.addHandler((transaction, { activityId, track, sport }) =>
    replaceBestEfforts(transaction, activityId, findBestEfforts(track, sport)),
  );
  return { service, routes: createStatisticsRoutes(service) };
}
