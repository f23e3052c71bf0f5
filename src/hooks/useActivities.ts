import { type ActivitySport, processTrack, type RawTrack } from '@outdo/domain';
import { useQueryClient } from '@tanstack/react-query';
import { Activity, ActivitySummary } from '../models/activity.model';
import { createActivitiesService } from '../services/activities.service';
import type { ApiSchemas } from '../services/api.types';
import { useService } from './useAccount';
import { useApiMutation, useModelQuery, useScreenQuery } from './useApi';
import { usePagedQuery } from './usePagedQuery';

const getActivityKey = (activityId: string) => ['activities', 'detail', activityId];
const selectProcessedTrack = ({ points, pauses }: RawTrack) => processTrack(points, pauses);

export function useActivityList(userId: string, sport?: ActivitySport) {
  const activities = useService(createActivitiesService);
  return usePagedQuery(ActivitySummary, {
    queryKey: ['activities', 'list', userId, sport ?? 'all'],
    fetchPage: (cursor) => activities.listActivities(userId, sport, cursor),
  });
}

export function useActivity(activityId: string) {
  const activities = useService(createActivitiesService);
  return useModelQuery(Activity, {
    queryKey: getActivityKey(activityId),
    queryFn: () => activities.getActivity(activityId),
  });
}

export function useActivityAnalysis(activityId: string) {
  const activities = useService(createActivitiesService);
  return useScreenQuery({
    queryKey: ['activities', 'analysis', activityId],
    queryFn: () => activities.getAnalysis(activityId),
  });
}

/** Every point of an activity, which can be megabytes, so it is never stored on the device. */
export function useActivityTrack(activityId: string) {
  const activities = useService(createActivitiesService);
  return useScreenQuery({
    queryKey: ['activities', 'track', activityId],
    queryFn: () => activities.getTrack(activityId),
    select: selectProcessedTrack,
    staleTime: 'static',
    gcTime: 60_000,
    structuralSharing: false,
    meta: { isPersisted: false },
  });
}

export function useUpdateActivity(activityId: string) {
  const activities = useService(createActivitiesService);
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (changes: ApiSchemas['ActivityChanges']) => activities.updateActivity(activityId, changes),
    onSuccess: (activity) => queryClient.setQueryData(getActivityKey(activityId), activity),
    hasInlineError: true,
  });
}

export function useDeleteActivity() {
  return useApiMutation({ mutationFn: useService(createActivitiesService).deleteActivity });
}
