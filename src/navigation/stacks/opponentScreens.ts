import { SPORTS } from '@outdo/domain';
import { HeadToHeadScreen } from '../../screens/Opponents/HeadToHeadScreen';
import { PlayingProfileScreen } from '../../screens/Opponents/PlayingProfileScreen';
import { RatingHistoryScreen } from '../../screens/Opponents/RatingHistoryScreen';
import type { ScreenDefinitions } from './ScreenDefinitions';

export const opponentScreens: ScreenDefinitions = {
  PlayingProfile: { component: PlayingProfileScreen, path: 'playing-profile' },
  RatingHistory: {
    component: RatingHistoryScreen,
    path: `athletes/:userId/ratings/:sport(${SPORTS.join('|')})`,
  },
  HeadToHead: { component: HeadToHeadScreen, path: 'athletes/:userId/head-to-head' },
};
