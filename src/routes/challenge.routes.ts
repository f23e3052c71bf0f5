import type { ChallengeTarget, Sport } from '@outdo/domain';
import type { UserSummary } from '../models/user.model';

export interface ChallengeTemplate extends ChallengeTarget {
  title: string;
  sport: Sport;
  dayCount: number;
}

export type ChallengeGroup = 'invited' | 'active' | 'upcoming' | 'finished';

export type ChallengeRoutes = {
  ChallengeDetail: { challengeId: string };
  ChallengeForm: { opponent?: UserSummary; sport?: Sport; template?: ChallengeTemplate } | undefined;
  ChallengeEdit: { challengeId: string };
  ChallengeRepeat: { challengeId: string };
  ChallengeInvite: { challengeId: string };
  ChallengeMembers: { challengeId: string };
  ChallengeResult: { challengeId: string };
  ChallengeCode: { inviteCode?: string } | undefined;
  ChallengeList: { group?: ChallengeGroup } | undefined;
  ChallengeSearch: undefined;
};
