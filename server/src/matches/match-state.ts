import { MATCH_LIMITS } from '@outdo/domain';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../common/clock';
import type { Match } from './entities/match.entity';
import type { MatchRow, ParticipantRow } from './match.sql';

export const NO_PROPOSAL = { proposedScheduledAt: null, proposedBy: null };

export function getMatchPath(matchId: string): string {
  return `/matches/${matchId}`;
}

export function findParticipant(match: MatchRow, userId: string | null): ParticipantRow | undefined {
  return match.participants.find(({ user }) => user?.id === userId);
}

export function listUserIds(participants: ParticipantRow[]): string[] {
  return participants.flatMap(({ user }) => (user ? [user.id] : []));
}

/** Removes the users whose invitation is withheld, who must not learn of the match. */
export function excludeWithheldUsers(match: MatchRow, userIds: string[]): string[] {
  return userIds.filter((userId) => !findParticipant(match, userId)?.isWithheld);
}

export function listTeamMembers(match: MatchRow, teamIndex: number): ParticipantRow[] {
  return match.participants.filter((participant) => participant.teamIndex === teamIndex);
}

/** The participants who may approve or dispute the submitted result. */
export function listSubmitterOpponents(match: MatchRow): ParticipantRow[] {
  return match.participants.filter(({ teamIndex }) => teamIndex !== match.submitterTeamIndex);
}

export function hasOpposingTeams(participants: ParticipantRow[]): boolean {
  return new Set(participants.map(({ teamIndex }) => teamIndex)).size >= 2;
}

/** A proposal lapses when its time passes. */
export function hasPendingProposal({ proposedScheduledAt }: Match, now: Date): boolean {
  return proposedScheduledAt !== null && proposedScheduledAt > now;
}

export function getParticipantCapacity(match: Match): number {
  return match.teamNames.length * match.teamSize;
}

export function countVacancies(match: MatchRow): number {
  return getParticipantCapacity(match) - match.participants.length;
}

export function calculateAutoConfirmationDate(submittedAt: Date): Date {
  return addMilliseconds(submittedAt, MATCH_LIMITS.autoConfirmationHours * HOUR_MS);
}

export function calculateDisputeExpiryDate(disputedAt: Date): Date {
  return addMilliseconds(disputedAt, MATCH_LIMITS.disputeExpiryDays * DAY_MS);
}

/** Returns when a submitted result confirms itself, or when a dispute cancels the match. */
export function getResponseDeadline({ state, submittedAt, disputedAt }: Match): Date | null {
  if (state === 'submitted' && submittedAt) return calculateAutoConfirmationDate(submittedAt);
  if (state === 'disputed' && disputedAt) return calculateDisputeExpiryDate(disputedAt);
  return null;
}
