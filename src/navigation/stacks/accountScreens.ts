import { BlockedAthletesScreen } from '../../screens/Follows/BlockedAthletesScreen';
import { FollowRequestsScreen } from '../../screens/Follows/FollowRequestsScreen';
import { FollowsScreen } from '../../screens/Follows/FollowsScreen';
import { NotificationsScreen } from '../../screens/Notifications/NotificationsScreen';
import { AccountDeletionScreen } from '../../screens/Settings/AccountDeletionScreen';
import { DataCreditsScreen } from '../../screens/Settings/DataCreditsScreen';
import { PasswordChangeScreen } from '../../screens/Settings/PasswordChangeScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import type { ScreenDefinitions } from './ScreenDefinitions';

export const accountScreens: ScreenDefinitions = {
  Notifications: { component: NotificationsScreen, path: 'notifications' },
  Settings: { component: SettingsScreen, path: 'settings' },
  PasswordChange: { component: PasswordChangeScreen },
  AccountDeletion: { component: AccountDeletionScreen },
  DataCredits: { component: DataCreditsScreen },
  Follows: { component: FollowsScreen, path: 'athletes/:userId/:relation(followers|following)' },
  FollowRequests: { component: FollowRequestsScreen, path: 'follow-requests' },
  BlockedAthletes: { component: BlockedAthletesScreen },
};
