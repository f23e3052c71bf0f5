import { getChallengeGoal } from '@outdo/domain';
import { plainToInstance, Transform } from 'class-transformer';
import type { ApiSchemas } from '../services/api.types';
import { createModelBase, ToDate } from './model';
import type { UserSummary } from './user.model';

export type ChallengeProgress = ApiSchemas['ChallengeProgress'];

export class Challenge extends createModelBase<ApiSchemas['Challenge'], 'startsAt' | 'endsAt'>() {
  @ToDate() startsAt!: Date;
  @ToDate() endsAt!: Date;

  get goal(): number | null {
    return getChallengeGoal(this);
  }

  get isJoined(): boolean {
    return this.membership === 'joined';
  }

  get hasEnded(): boolean {
    return this.state === 'finished';
  }
}

export class ChallengeDetail
  extends Challenge
  implements Omit<ApiSchemas['ChallengeDetail'], 'startsAt' | 'endsAt'>
{
  description!: string;
  owner!: UserSummary | null;
  inviteUrl!: string | null;
  isMuted!: boolean;
  winners!: UserSummary[];
  winnerCount!: number;
  invitationCount!: number;
  topic!: string;

  /** True for an invite-only challenge in which the viewer has neither an opponent nor an unanswered invitation. */
  get needsInvitees(): boolean {
    return this.access === 'invite' && this.isJoined && this.participantCount + this.invitationCount === 1;
  }

  /** True for an invite-only challenge between the viewer and one athlete, who may not have answered yet. */
  get isHeadToHead(): boolean {
    const invitationCount = this.hasEnded ? 0 : this.invitationCount;
    return this.access === 'invite' && this.isJoined && this.participantCount + invitationCount === 2;
  }
}

export class ChallengeSource extends createModelBase<ApiSchemas['ChallengeSource'], 'occurredAt'>() {
  @ToDate() occurredAt!: Date;
}

export class ChallengeMember extends createModelBase<ApiSchemas['ChallengeMember'], 'statusChangedAt'>() {
  @ToDate() statusChangedAt!: Date;
}

export class ChallengeImpact extends createModelBase<ApiSchemas['ChallengeImpact'], 'challenge'>() {
  @Transform(({ value }) => plainToInstance(Challenge, value as ApiSchemas['Challenge']))
  challenge!: Challenge;
}
