import { MainTabs } from '../MainTabs';
import { accountScreens } from './accountScreens';
import { activityScreens } from './activityScreens';
import { challengeScreens } from './challengeScreens';
import { clipScreens } from './clipScreens';
import { matchScreens } from './matchScreens';
import { messageScreens } from './messageScreens';
import { opponentScreens } from './opponentScreens';
import { postScreens } from './postScreens';
import { profileScreens } from './profileScreens';
import { recordingScreens } from './recordingScreens';
import { venueScreens } from './venueScreens';
import type { ScreenDefinitions } from './ScreenDefinitions';

export const mainScreens: ScreenDefinitions = {
  Tabs: { component: MainTabs },
  ...accountScreens,
  ...activityScreens,
  ...challengeScreens,
  ...clipScreens,
  ...matchScreens,
  ...messageScreens,
  ...opponentScreens,
  ...postScreens,
  ...profileScreens,
  ...recordingScreens,
  ...venueScreens,
};
