import type { MatchFormat, MatchMode, SetFormat, Sport } from '@outdo/domain';
import type { UserSummary } from '../models/user.model';

/** The settings and athletes that a rematch takes over. */
export interface RematchSettings {
  format: MatchFormat;
  setFormat: SetFormat | null;
  maxSetCount: number | null;
  mode: MatchMode;
  teamSize: number;
  teammates: UserSummary[];
  opponents: UserSummary[];
}

export type MatchRoutes = {
  MatchDetail: { matchId: string };
  MatchForm:
    | {
        sport?: Sport;
        opponent?: UserSummary;
        access?: 'invite' | 'public';
        scheduledAt?: string;
        venue?: { id: string; name: string; sports?: Sport[] };
        locationName?: string;
        rematch?: RematchSettings;
      }
    | undefined;
  MatchEdit: { matchId: string };
  ScoreEntry: { matchId: string };
  PublicMatchList: { sport?: Sport } | undefined;
  MatchHistory: { userId: string };
};
