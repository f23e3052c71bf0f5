export type RecordingRoutes = {
  Record: { sport?: 'run' | 'ride' } | undefined;
};
