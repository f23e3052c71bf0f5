import { downsampleLine, LIMITS, type TrackPoint, type Visibility } from '@outdo/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { RecordingStore } from '../store/recording.store';
import { addHeartRate } from '../store/recording/heartRate';
import type { LiveMetrics } from '../store/recording/liveMetrics';
import type { Recording } from '../store/recording/Recording';
import { createRequiredContext } from './createRequiredContext';
import { useCurrentUser } from './useAccount';
import { useGateways } from './useAppContext';
import { useSubscription } from './useSubscription';
import { useUploadQueue } from './useUploadQueue';

export const [RecordingContext, useRecordingStore] =
  createRequiredContext<RecordingStore>('RecordingContext');

export function useRecordingState() {
  return useStore(useRecordingStore().state);
}

export function useLiveMetrics(recording: Recording): LiveMetrics {
  const [liveMetrics, setLiveMetrics] = useState(() => recording.getLiveMetrics());
  useSubscription(recording.liveMetrics$, setLiveMetrics);
  return liveMetrics;
}

interface ActivityDetails {
  title: string;
  notes: string;
  visibility: Visibility;
}

/** Moves the recording to the upload queue, with heart rate if the athlete opted in. */
export function useSaveRecording(recording: Recording) {
  const { health } = useGateways();
  const { healthOptIn } = useCurrentUser();
  const recordingStore = useRecordingStore();
  const uploadQueue = useUploadQueue();

  const readHeartRate = async (points: TrackPoint[]) => {
    const [first, last] = [points[0], points.at(-1)];
    if (!healthOptIn || !first || !last) return [];
    // A failing health store must not keep the activity from being saved.
    return health.readHeartRate(first.t, last.t).catch(() => []);
  };

  return useMutation({
    mutationFn: async (details: ActivityDetails) => {
      const { points, pauses } = recording.getRawTrack();
      const uploadedPoints = downsampleLine(points, LIMITS.activityPointCount);
      await uploadQueue.enqueueActivity({
        ...details,
        id: recording.id,
        sport: recording.sport,
        source: 'phone',
        points: addHeartRate(uploadedPoints, await readHeartRate(points)),
        pauses,
      });
      await recordingStore.clearRecording();
    },
  });
}

/** Returns a function that erases the account's recording and unsent activities, for an account deletion. */
export function useEraseRecordingData(): () => Promise<void> {
  const recordingStore = useRecordingStore();
  const uploadQueue = useUploadQueue();
  return async () => {
    await recordingStore.clearRecording();
    await Promise.all(
      uploadQueue.state.getState().activities.map(({ id }) => uploadQueue.removeActivity(id)),
    );
  };
}
