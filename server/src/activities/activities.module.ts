import type { Context } from '../common/context';
import type { UsersModule } from '../users/users.module';
import { createActivityRoutes } from './activities.controller';
import { ActivitiesService } from './activities.service';
import { ActivityReadsService } from './activity-reads.service';
import { eraseHeartRates } from './activity-tracks.repository';

export type ActivitiesModule = ReturnType<typeof createActivitiesModule>;

export function createActivitiesModule(context: Context, { users }: { users: UsersModule }) {
  const reads = new ActivityReadsService(context, users.service);
  const service = new ActivitiesService(context, reads);
  users.service.onProfileChanged.addHandler(async (transaction, { userId, changes }) => {
    if (changes.healthOptIn === false) await eraseHeartRates(transaction, userId);
  });
  return { service, reads, routes: createActivityRoutes(service, reads) };
}
