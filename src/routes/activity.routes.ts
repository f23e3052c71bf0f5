export type ActivityRoutes = {
  ActivityDetail: { activityId: string };
  ActivityList: { userId?: string } | undefined;
  SegmentDetail: { segmentId: string };
};
