import { BadgeListScreen } from '../../screens/Badges/BadgeListScreen';
import { AthleteProfileScreen } from '../../screens/Profile/AthleteProfileScreen';
import { ProfileFormScreen } from '../../screens/Profile/ProfileFormScreen';
import { FORM_OPTIONS, type ScreenDefinitions } from './ScreenDefinitions';

export const profileScreens: ScreenDefinitions = {
  AthleteProfile: { component: AthleteProfileScreen, path: 'athletes/:userId' },
  ProfileForm: { component: ProfileFormScreen, options: FORM_OPTIONS },
  BadgeList: { component: BadgeListScreen, path: 'athletes/:userId/badges/:badgeId?' },
};
