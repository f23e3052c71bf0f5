export type ClipRoutes = {
  ClipCreator: { activityId: string };
};
