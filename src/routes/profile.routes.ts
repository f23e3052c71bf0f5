export type ProfileRoutes = {
  AthleteProfile: { userId: string };
  ProfileForm: undefined;
  /** `badgeId` opens that badge's details. */
  BadgeList: { userId: string; badgeId?: string };
};
