import type { Sport } from '@outdo/domain';
import type { UserSummary } from '../models/user.model';

export type MatchRoutes = {
  MatchDetail: { matchId: string };
  MatchForm:
    | {
        sport?: Sport;
        opponent?: UserSummary;
        access?: 'invite' | 'public';
        scheduledAt?: string;
        venue?: { id: string; name: string };
        locationName?: string;
      }
    | undefined;
  PublicMatchList: { sport?: Sport } | undefined;
  MatchHistory: { userId: string };
};
