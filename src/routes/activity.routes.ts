export type ActivityRoutes = {
  ActivityDetail: { activityId: string };
  ActivityForm: { activityId: string };
  ActivityList: { userId?: string } | undefined;
  SegmentDetail: { segmentId: string };
  SegmentForm: { activityId: string };
  SegmentSourceList: undefined;
  SegmentEffortList: { segmentId: string };
};
