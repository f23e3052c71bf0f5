import { ActivityBestEffort } from './best-effort.entity';

export const statisticsEntities = [ActivityBestEffort];
