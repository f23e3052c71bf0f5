import type { Sport } from '@outdo/domain';

export type OpponentRoutes = {
  PlayingProfile: undefined;
  RatingHistory: { userId: string; sport: Sport };
  HeadToHead: { userId: string; sport?: Sport };
};
