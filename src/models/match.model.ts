import { isRaceFormat, type MatchResult } from '@outdo/domain';
import type { ApiSchemas } from '../services/api.types';
import { createModelBase, ToDate } from './model';
import type { UserSummary } from './user.model';

export type MatchTeam = ApiSchemas['MatchTeam'];
export type MatchMember = MatchTeam['members'][number];
type MatchAction = ApiSchemas['Match']['viewerActions'][number];

type MatchDateField = 'scheduledAt' | 'proposedScheduledAt' | 'playedAt' | 'submittedAt' | 'responseDeadline';

export class Match extends createModelBase<ApiSchemas['Match'], MatchDateField>() {
  @ToDate() scheduledAt!: Date;
  @ToDate() proposedScheduledAt!: Date | null;
  @ToDate() playedAt!: Date | null;
  @ToDate() submittedAt!: Date | null;
  @ToDate() responseDeadline!: Date | null;

  get members(): MatchMember[] {
    return this.teams.flatMap((team) => team.members);
  }

  get vacancyCount(): number {
    return this.participantCapacity - this.members.length;
  }

  get isRace(): boolean {
    return isRaceFormat(this.format);
  }

  get isViewerParticipant(): boolean {
    return this.viewerTeamIndex !== null;
  }

  get viewerResult(): MatchResult | null {
    return this.teams[this.viewerTeamIndex ?? -1]?.result ?? null;
  }

  hasStarted(): boolean {
    return this.scheduledAt.getTime() <= Date.now();
  }

  allowsAction(action: MatchAction): boolean {
    return this.viewerActions.includes(action);
  }

  findMember(userId: string | null): MatchMember | undefined {
    return this.members.find(({ user }) => user?.id === userId);
  }

  /** Whether the user has an invitation to this match that they can still answer. */
  hasInvitationFor(userId: string): boolean {
    return this.state === 'scheduled' && this.findMember(userId)?.hasAccepted === false;
  }

  /** Returns -1 for a user who does not take part. */
  findTeamIndex(userId: string): number {
    return this.teams.findIndex(({ memberIds }) => memberIds.includes(userId));
  }

  listOpposingTeams(teamIndex: number): MatchTeam[] {
    return this.teams.filter((team, index) => index !== teamIndex && team.members.length > 0);
  }
}

export function listMemberUsers(members: MatchMember[]): UserSummary[] {
  return members.flatMap(({ user }) => user ?? []);
}

export class RecentOpponent extends createModelBase<ApiSchemas['RecentOpponent'], 'playedAt'>() {
  @ToDate() playedAt!: Date;
}
