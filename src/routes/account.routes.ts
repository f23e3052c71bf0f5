export type AuthRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  PhoneSignIn: undefined;
  PhoneCode: { phone: string; countryCode: string };
  PasswordResetRequest: { email: string };
  PasswordReset: { email: string };
};

export type AccountRoutes = {
  Notifications: undefined;
  Settings: undefined;
  PasswordChange: undefined;
  AccountDeletion: undefined;
  DataCredits: undefined;
  Follows: { userId: string; relation: 'followers' | 'following' };
  FollowRequests: undefined;
  BlockedAthletes: undefined;
};
