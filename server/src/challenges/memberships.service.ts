import { parseInviteCode } from '@outdo/domain';
import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import { ConflictError, ForbiddenError, NotFoundError, ValidationError } from '../common/errors';
import { lockUsers } from '../users/users.repository';
import {
  assertChallengeNotEnded,
  getJoinedChallenge,
  getVisibleChallenge,
  lockOwnedChallenge,
} from './challenge-access';
import { getLeaderboardKey } from './challenge-keys';
import type { ChallengeNotificationsService } from './challenge-notifications.service';
import { claimOwnership, findChallengeByCode, transferOwnership } from './challenges.repository';
import type { Challenge } from './entities/challenge.entity';
import {
  deleteInvitationsBetween,
  deleteMember,
  deleteMembersByStatus,
  findMember,
  insertCodeHolder,
  insertInvitations,
  listParticipantIds,
  type MemberKey,
  saveMemberStatus,
  updateMuting,
} from './members.repository';
import type { ScoringService } from './scoring.service';

export class MembershipsService {
  constructor(
    private readonly context: Context,
    private readonly scoring: ScoringService,
    private readonly notifications: ChallengeNotificationsService,
  ) {}

  /** Lets the user see the challenge of the code until the owner replaces it. Returns the challenge's id. */
  redeemInviteCode(userId: string, text: string): Promise<string> {
    return this.context.database.runTransaction(async (transaction) => {
      const challengeId = await this.addCodeHolder(transaction, userId, text);
      if (!challengeId) throw new NotFoundError('challenge with inviteCode', text);
      return challengeId;
    });
  }

  joinChallenge(userId: string, challengeId: string, inviteCode?: string): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      await lockUsers(transaction, [userId]);
      if (inviteCode) await this.addCodeHolder(transaction, userId, inviteCode);
      const challenge = await getVisibleChallenge(transaction, userId, challengeId, 'KEY SHARE');
      if (challenge.viewerStatus === 'joined') return;
      assertChallengeNotEnded(challenge, this.context.clock.getCurrentDate());
      if (challenge.viewerStatus === 'removed') {
        throw new ForbiddenError(
          'challenge_member_removed',
          `user ${userId} was removed from challenge ${challengeId}`,
        );
      }

      await this.addParticipant(transaction, challenge, userId);
      await claimOwnership(transaction, challengeId, userId);
      await this.notifications.markInvitationRead(transaction, challengeId, userId);
      const inviterId = challenge.inviterId ?? (challenge.access === 'invite' ? challenge.ownerId : null);
      if (inviterId) await this.notifications.notifyAccepted(transaction, challenge, userId, inviterId);
    });
  }

  leaveChallenge(userId: string, challengeId: string): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      await lockUsers(transaction, [userId]);
      // The exclusive lock keeps the ownership from passing to a participant who is leaving too.
      const challenge = await getVisibleChallenge(transaction, userId, challengeId, 'UPDATE');
      if (challenge.viewerStatus !== 'joined') return;
      assertChallengeNotEnded(challenge, this.context.clock.getCurrentDate());
      await deleteMember(transaction, { challengeId, userId });
      await this.removeParticipantEntry(transaction, challenge, userId);
      await transferOwnership(transaction, userId);
    });
  }

  /** Skips the users who are unknown, blocked, already invited or already participants. */
  inviteUsers(inviterId: string, challengeId: string, userIds: string[]): Promise<{ invitedCount: number }> {
    return this.context.database.runTransaction(async (transaction) => {
      // The lock keeps a concurrent block from missing these invitations.
      await lockUsers(transaction, [inviterId]);
      const challenge = await getJoinedChallenge(transaction, inviterId, challengeId, 'KEY SHARE');
      assertChallengeNotEnded(challenge, this.context.clock.getCurrentDate());
      return { invitedCount: await this.addInvitations(transaction, challenge, inviterId, userIds) };
    });
  }

  declineInvitation(userId: string, challengeId: string): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      await lockUsers(transaction, [userId]);
      const challenge = await getVisibleChallenge(transaction, userId, challengeId, 'KEY SHARE');
      if (challenge.viewerStatus !== 'invited')
        throw new NotFoundError('invitation to challenge', challengeId);
      await saveMemberStatus(
        transaction,
        { challengeId, userId },
        'declined',
        this.context.clock.getCurrentDate(),
      );
      await this.endInvitation(transaction, { challengeId, userId });
      this.scoring.emitUpdate(transaction, challengeId);
      // Only an inviter without any opponent is waiting for the answer.
      if (challenge.access === 'invite' && (await listParticipantIds(transaction, challengeId)).length === 1)
        await this.notifications.notifyDeclined(transaction, challenge, userId);
    });
  }

  /** Removes a participant, or withdraws an unanswered invitation. */
  async removeMember(ownerId: string, member: MemberKey): Promise<void> {
    const { challengeId, userId } = member;
    if (userId === ownerId) throw new ValidationError({ userId: 'must not be the own user id' });
    await this.context.database.runTransaction(async (transaction) => {
      const now = this.context.clock.getCurrentDate();
      await lockUsers(transaction, [userId]);
      const challenge = await lockOwnedChallenge(transaction, ownerId, challengeId);
      assertChallengeNotEnded(challenge, now);
      const status = (await findMember(transaction, member))?.status;
      if (status === 'invited') {
        await deleteMember(transaction, member);
        return this.endInvitation(transaction, member);
      }
      if (status !== 'joined') throw new NotFoundError('participant', userId);
      if ((await listParticipantIds(transaction, challengeId)).length <= 2) {
        throw new ConflictError(
          'challenge_too_small',
          `challenge ${challengeId} must have more than 2 participants`,
        );
      }
      await saveMemberStatus(transaction, member, 'removed', now);
      await this.removeParticipantEntry(transaction, challenge, userId);
      await this.notifications.notifyRemoved(transaction, challenge, userId);
    });
  }

  async setMuted(userId: string, challengeId: string, isMuted: boolean): Promise<void> {
    await getJoinedChallenge(this.context.database, userId, challengeId);
    await updateMuting(this.context.database, { challengeId, userId }, isMuted);
  }

  /** The caller holds the user's lock. */
  async addParticipant(transaction: Transaction, challenge: Challenge, userId: string): Promise<void> {
    await saveMemberStatus(
      transaction,
      { challengeId: challenge.id, userId },
      'joined',
      this.context.clock.getCurrentDate(),
    );
    await this.scoring.recalculateEntry(transaction, challenge, userId);
  }

  /** Returns the number of new invitations. */
  async addInvitations(
    transaction: Transaction,
    challenge: Challenge,
    inviterId: string,
    userIds: string[],
  ): Promise<number> {
    const invitedIds = await insertInvitations(
      transaction,
      challenge,
      inviterId,
      userIds,
      this.context.clock.getCurrentDate(),
    );
    await this.notifications.notifyInvited(transaction, challenge, inviterId, invitedIds);
    return invitedIds.length;
  }

  async removeCodeHolders(transaction: Transaction, challenge: Challenge): Promise<void> {
    const codeHolders = await deleteMembersByStatus(transaction, challenge.id, 'codeHolder');
    if (challenge.access === 'invite')
      codeHolders.forEach((member) => this.unsubscribeMember(transaction, member));
  }

  async withdrawInvitations(transaction: Transaction, challengeId: string): Promise<void> {
    for (const member of await deleteMembersByStatus(transaction, challengeId, 'invited')) {
      await this.endInvitation(transaction, member);
    }
  }

  async removeInvitationsBetween(transaction: Transaction, userIds: [string, string]): Promise<void> {
    for (const member of await deleteInvitationsBetween(transaction, userIds))
      this.unsubscribeMember(transaction, member);
  }

  private async addCodeHolder(
    transaction: Transaction,
    userId: string,
    text: string,
  ): Promise<string | undefined> {
    const inviteCode = parseInviteCode(text);
    const challenge = inviteCode ? await findChallengeByCode(transaction, userId, inviteCode) : undefined;
    if (!challenge) return undefined;
    await insertCodeHolder(
      transaction,
      { challengeId: challenge.id, userId },
      this.context.clock.getCurrentDate(),
    );
    return challenge.id;
  }

  private async removeParticipantEntry(
    transaction: Transaction,
    challenge: Challenge,
    userId: string,
  ): Promise<void> {
    if (challenge.access === 'invite')
      this.unsubscribeMember(transaction, { challengeId: challenge.id, userId });
    await this.scoring.removeEntry(transaction, challenge, userId);
  }

  private async endInvitation(transaction: Transaction, member: MemberKey): Promise<void> {
    this.unsubscribeMember(transaction, member);
    await this.notifications.markInvitationRead(transaction, member.challengeId, member.userId);
  }

  private unsubscribeMember(transaction: Transaction, { challengeId, userId }: MemberKey): void {
    this.context.realtime.unsubscribeUser(transaction, userId, getLeaderboardKey(challengeId));
  }
}
