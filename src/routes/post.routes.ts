export type PostRoutes = {
  PostDetail: { postId: string };
  PostComposer: { activityId?: string; matchId?: string; challengeId?: string } | undefined;
};
