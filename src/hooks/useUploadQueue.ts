import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { QueuedActivity, UploadQueue } from '../store/uploadQueue.store';
import { createRequiredContext } from './createRequiredContext';

export const [UploadQueueContext, useUploadQueue] = createRequiredContext<UploadQueue>('UploadQueueContext');

/** The activities that the server does not have yet, newest first. */
export function usePendingActivities(): QueuedActivity[] {
  const { activities } = useStore(useUploadQueue().state);
  return activities
    .filter(({ syncState }) => syncState !== 'synced')
    .sort((left, right) => right.startTimeMs - left.startTimeMs);
}

export function useQueuedActivity(activityId: string): QueuedActivity | undefined {
  return useStore(useUploadQueue().state, ({ activities }) => activities.find(({ id }) => id === activityId));
}

/** Reads an unsent activity with its points from the device. */
export function useQueuedTrack(activityId: string) {
  const uploadQueue = useUploadQueue();
  return useQuery({
    queryKey: ['queuedActivity', activityId],
    queryFn: () => uploadQueue.readActivity(activityId),
    staleTime: 'static',
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
