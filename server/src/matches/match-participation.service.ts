import type { Transaction } from '../common/database';
import { ConflictError, NotFoundError, ValidationError } from '../common/errors';
import type { MatchNotification } from './match-notifier';
import { listScheduledMatchIds } from './match-reads.repository';
import {
  countVacancies,
  findParticipant,
  hasOpposingTeams,
  listTeamMembers,
  listUserIds,
  NO_PROPOSAL,
} from './match-state';
import {
  anonymiseParticipant,
  deleteParticipant,
  insertParticipants,
  insertRemoval,
  markAccepted,
  updateMatch,
} from './match-writes.repository';
import type { MatchRow } from './match.sql';
import type { MatchChange, MatchesService } from './matches.service';

const MATCH_LIST_PATH = '/compete/matches';

/** Changes who takes part in a scheduled match. */
export class MatchParticipationService {
  constructor(private readonly matches: MatchesService) {}

  acceptInvitation(userId: string, matchId: string): Promise<void> {
    return this.matches.runAction(userId, matchId, 'accept', async (transaction, match) => {
      await withdrawProposal(transaction, match, userId);
      if (findParticipant(match, userId)?.hasAccepted) return [];
      await markAccepted(transaction, matchId, userId);
      const isLastToAccept = match.participants.every(
        (other) => other.hasAccepted || other.user?.id === userId,
      );
      if (match.access === 'public' && countVacancies(match) === 0 && isLastToAccept)
        return [{ type: 'matchFilled' }];
      return [
        { type: 'matchAccepted', actorId: userId, userIds: match.organiserId ? [match.organiserId] : [] },
      ];
    });
  }

  /** Without `requestedTeamIndex`, the user joins the smallest team. */
  joinMatch(userId: string, matchId: string, requestedTeamIndex?: number): Promise<void> {
    const addUser: MatchChange = async (transaction, match) => {
      const teamIndex = selectTeamIndex(match, requestedTeamIndex);
      await insertParticipants(transaction, matchId, userId, [{ userId, teamIndex }]);
      return [
        countVacancies(match) === 1 ? { type: 'matchFilled' } : { type: 'matchJoined', actorId: userId },
      ];
    };
    return this.matches.runAction(userId, matchId, 'join', addUser, userId);
  }

  inviteUser(
    userId: string,
    matchId: string,
    invitee: { userId: string; teamIndex?: number },
  ): Promise<void> {
    const addInvitee: MatchChange = async (transaction, match) => {
      if (findParticipant(match, invitee.userId)) {
        throw new ConflictError(
          'already_match_participant',
          `user ${invitee.userId} is already a participant`,
        );
      }
      const participant = { userId: invitee.userId, teamIndex: selectTeamIndex(match, invitee.teamIndex) };
      if ((await insertParticipants(transaction, matchId, userId, [participant])) === 0) {
        throw new NotFoundError('user', invitee.userId);
      }
      return [{ type: 'matchInvited', actorId: userId, userIds: [invitee.userId] }];
    };
    return this.matches.runAction(userId, matchId, 'invite', addInvitee, invitee.userId);
  }

  /** Also declines an invitation. */
  leaveMatch(userId: string, matchId: string): Promise<void> {
    return this.matches.runAction(userId, matchId, 'leave', async (transaction, match) => {
      await this.releaseParticipant(transaction, match, userId);
      return [{ type: 'matchLeft', actorId: userId }];
    });
  }

  removeParticipant(userId: string, matchId: string, removedId: string): Promise<void> {
    return this.matches.runAction(userId, matchId, 'removeParticipant', async (transaction, match) => {
      if (removedId === userId) throw new ValidationError({ userId: 'must not be the organiser' });
      if (!findParticipant(match, removedId)) throw new NotFoundError('participant', removedId);
      await insertRemoval(transaction, matchId, removedId);
      return [
        { ...(await this.releaseParticipant(transaction, match, removedId)), actorId: userId },
        { type: 'matchRemoved', actorId: userId, userIds: [removedId], path: MATCH_LIST_PATH },
      ];
    });
  }

  /** Separates two users in their scheduled matches. The blocker leaves, unless they are the organiser. */
  async handleUserBlocked(transaction: Transaction, blockerId: string, blockedId: string): Promise<void> {
    for (const matchId of await listScheduledMatchIds(transaction, [blockerId, blockedId])) {
      await this.matches.runSystemChange(transaction, matchId, isScheduled, async (_transaction, match) => [
        await this.releaseParticipant(
          transaction,
          match,
          match.organiserId === blockerId ? blockedId : blockerId,
        ),
      ]);
    }
  }

  /** Releases a deleted account from its scheduled matches, and anonymises it in all others. */
  async removeDeletedUser(transaction: Transaction, userId: string): Promise<void> {
    for (const matchId of await listScheduledMatchIds(transaction, [userId])) {
      await this.matches.runSystemChange(transaction, matchId, isScheduled, async (_transaction, match) => [
        await this.releaseParticipant(transaction, match, userId),
      ]);
    }
    await anonymiseParticipant(transaction, userId);
  }

  /**
   * Frees the user's position, and passes on the organiser role if they hold it. A match that cannot go on
   * is cancelled with its teams unchanged. Returns the notification for the remaining participants.
   */
  private async releaseParticipant(
    transaction: Transaction,
    match: MatchRow,
    userId: string,
  ): Promise<MatchNotification> {
    const remaining = match.participants.filter(({ user }) => user?.id !== userId);
    const userIds = listUserIds(remaining);
    const isOrganiser = match.organiserId === userId;
    const [successorId] = listUserIds(remaining.filter(({ hasAccepted }) => hasAccepted));

    if ((match.access === 'invite' && !hasOpposingTeams(remaining)) || (isOrganiser && !successorId)) {
      await this.matches.markCancelled(transaction, match, 'noOpponent');
      return { type: 'matchCancelled', userIds };
    }
    await deleteParticipant(transaction, match.id, userId);
    await withdrawProposal(transaction, match, userId);
    if (isOrganiser) await updateMatch(transaction, match.id, { organiserId: successorId, note: null });
    return { type: 'matchVacated', userIds };
  }
}

function isScheduled(match: MatchRow): boolean {
  return match.state === 'scheduled';
}

async function withdrawProposal(transaction: Transaction, match: MatchRow, userId: string): Promise<void> {
  if (match.proposedBy !== userId) return;
  await updateMatch(transaction, match.id, NO_PROPOSAL);
}

function selectTeamIndex(match: MatchRow, requestedTeamIndex: number | undefined): number {
  const memberCounts = match.teamNames.map((_name, teamIndex) => listTeamMembers(match, teamIndex).length);
  const teamIndex = requestedTeamIndex ?? memberCounts.indexOf(Math.min(...memberCounts));
  const memberCount = memberCounts[teamIndex];
  if (memberCount === undefined)
    throw new ValidationError({ teamIndex: `must be below ${memberCounts.length}` });
  if (memberCount >= match.teamSize) {
    throw new ConflictError('team_full', `team ${teamIndex} has reached teamSize ${match.teamSize}`);
  }
  return teamIndex;
}
