import { PlayingProfileScreen } from '../../screens/Opponents/PlayingProfileScreen';
import { RatingHistoryScreen } from '../../screens/Opponents/RatingHistoryScreen';
import type { ScreenDefinitions } from './ScreenDefinitions';

export const opponentScreens: ScreenDefinitions = {
  PlayingProfile: { component: PlayingProfileScreen, path: 'playing-profile' },
  RatingHistory: { component: RatingHistoryScreen, path: 'athletes/:userId/ratings/:sport' },
};
