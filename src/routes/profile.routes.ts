export type ProfileRoutes = {
  AthleteProfile: { userId: string };
  ProfileForm: undefined;
  BadgeList: { userId: string };
};
