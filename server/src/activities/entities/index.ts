import { ActivityTrack } from './activity-track.entity';
import { Activity } from './activity.entity';
import { DeletedActivity } from './deleted-activity.entity';

export const activityEntities = [Activity, ActivityTrack, DeletedActivity];
