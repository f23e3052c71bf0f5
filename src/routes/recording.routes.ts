export type RecordingRoutes = {
  Record: { sport?: 'run' | 'ride' } | undefined;
  RecordingSummary: undefined;
  RecordingSaved: { activityId: string };
  /** An activity that is only on this device. */
  PendingActivity: { activityId: string };
};
