import type { Sport } from '@outdo/domain';
import type { UserSummary } from '../models/user.model';

export type ChallengeRoutes = {
  ChallengeDetail: { challengeId: string };
  ChallengeForm: { opponent?: UserSummary; sport?: Sport } | undefined;
};
