import { ChallengeContribution } from './challenge-contribution.entity';
import { ChallengeMember } from './challenge-member.entity';
import { Challenge } from './challenge.entity';

export const challengeEntities = [Challenge, ChallengeContribution, ChallengeMember];
