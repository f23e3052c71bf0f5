import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes, AuthRoutes } from './account.routes';
import type { ActivityRoutes } from './activity.routes';
import type { ChallengeRoutes } from './challenge.routes';
import type { ClipRoutes } from './clip.routes';
import type { MatchRoutes } from './match.routes';
import type { MessageRoutes } from './message.routes';
import type { OpponentRoutes } from './opponent.routes';
import type { PostRoutes } from './post.routes';
import type { ProfileRoutes } from './profile.routes';
import type { RecordingRoutes } from './recording.routes';
import type { VenueRoutes } from './venue.routes';

export type CompeteSection = 'challenges' | 'opponents' | 'matches' | 'rankings';
export type DiscoverSection = 'athletes' | 'routes' | 'venues';

export type TabRoutes = {
  Feed: undefined;
  Discover: { section?: DiscoverSection } | undefined;
  Compete: { section?: CompeteSection } | undefined;
  Profile: undefined;
};

/** The parameters of every screen. Screens outside the tabs share one stack, which covers the tab bar. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Onboarding: undefined;
} & AuthRoutes &
  AccountRoutes &
  ActivityRoutes &
  ChallengeRoutes &
  ClipRoutes &
  MatchRoutes &
  MessageRoutes &
  OpponentRoutes &
  PostRoutes &
  ProfileRoutes &
  RecordingRoutes &
  VenueRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through it.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can merge.
    interface RootParamList extends RootRoutes {}
  }
}
