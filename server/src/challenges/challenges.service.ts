import { randomInt, randomUUID } from 'node:crypto';
import { calculateChallengeWindow, INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@outdo/domain';
import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import { ConflictError } from '../common/errors';
import type { LeaderboardsService } from '../leaderboards/leaderboards.service';
import { findOwnProfile, lockUsers } from '../users/users.repository';
import { assertChallengeNotEnded, getJoinedChallenge, lockOwnedChallenge } from './challenge-access';
import { getLeaderboardKey } from './challenge-keys';
import type { ChallengeNotificationsService } from './challenge-notifications.service';
import { assertValidRules, RULE_FIELDS } from './challenge-rules';
import {
  deleteChallenge,
  insertChallenge,
  transferOwnership,
  updateChallenge,
} from './challenges.repository';
import type { DeadlinesService } from './deadlines.service';
import type { ChallengeChanges, NewChallenge } from './dto/challenge.dto';
import type { Challenge } from './entities/challenge.entity';
import { deleteUserMemberships, listReinvitableIds } from './members.repository';
import type { MembershipsService } from './memberships.service';
import type { ScoringService } from './scoring.service';

interface Collaborators {
  leaderboards: LeaderboardsService;
  memberships: MembershipsService;
  scoring: ScoringService;
  deadlines: DeadlinesService;
  notifications: ChallengeNotificationsService;
}

/** Creating a challenge, and what only its owner may do. */
export class ChallengesService {
  constructor(
    private readonly context: Context,
    private readonly services: Collaborators,
  ) {}

  /** Returns the id of the new challenge. */
  createChallenge(ownerId: string, input: NewChallenge): Promise<string> {
    const { inviteeIds = [], previousChallengeId, description = '', targetValue = null, ...fields } = input;
    const { memberships, deadlines } = this.services;
    return this.context.database.runTransaction(async (transaction) => {
      const now = this.context.clock.getCurrentDate();
      await lockUsers(transaction, [ownerId]);
      const city = (await findOwnProfile(transaction, ownerId))?.city;
      const rules = { ...fields, targetValue, timeZone: fields.timeZone ?? city?.timeZone ?? 'UTC' };
      assertValidRules(rules, now);
      const previousIds = previousChallengeId
        ? await listPreviousParticipantIds(transaction, ownerId, previousChallengeId)
        : [];

      const challenge = await insertChallenge(transaction, {
        ...rules,
        ...calculateChallengeWindow(rules, rules.timeZone),
        id: randomUUID(),
        ownerId,
        description,
        inviteCode: generateInviteCode(),
        cityId: city?.id ?? null,
        finalizedAt: null,
        createdAt: now,
      });
      await memberships.addParticipant(transaction, challenge, ownerId);
      await memberships.addInvitations(transaction, challenge, ownerId, [...inviteeIds, ...previousIds]);
      await deadlines.scheduleDeadlines(transaction, challenge);
      return challenge.id;
    });
  }

  updateChallenge(ownerId: string, challengeId: string, changes: ChallengeChanges): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      const current = await lockOwnedChallenge(transaction, ownerId, challengeId);
      const edited = { ...current, ...changes };
      await updateChallenge(transaction, challengeId, changes);
      if (RULE_FIELDS.some((field) => edited[field] !== current[field])) {
        await this.applyRuleChanges(transaction, edited);
        await this.services.notifications.notifyRulesChanged(transaction, edited, ownerId);
      }
      this.services.scoring.emitUpdate(transaction, challengeId);
    });
  }

  cancelChallenge(ownerId: string, challengeId: string): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      const challenge = await lockOwnedChallenge(transaction, ownerId, challengeId);
      assertChallengeNotEnded(challenge, this.context.clock.getCurrentDate());
      await this.services.notifications.notifyCancelled(transaction, challenge, ownerId);
      await this.removeChallenge(transaction, challengeId);
    });
  }

  replaceInviteCode(ownerId: string, challengeId: string): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      const challenge = await lockOwnedChallenge(transaction, ownerId, challengeId);
      await updateChallenge(transaction, challengeId, { inviteCode: generateInviteCode() });
      await this.services.memberships.removeCodeHolders(transaction, challenge);
    });
  }

  /** The user's challenges go on under a new owner. One that has no other participant is deleted. */
  async removeUser(transaction: Transaction, userId: string): Promise<void> {
    await deleteUserMemberships(transaction, userId);
    for (const challenge of await transferOwnership(transaction, userId)) {
      if (challenge.ownerId === null) await this.removeChallenge(transaction, challenge.id);
    }
  }

  /** @param edited Has the new rules and still the previous window. */
  private async applyRuleChanges(transaction: Transaction, edited: Challenge): Promise<void> {
    const now = this.context.clock.getCurrentDate();
    if (now >= edited.startsAt) {
      throw new ConflictError(
        'challenge_started',
        `${RULE_FIELDS.join(', ')} cannot change after startsAt ${edited.startsAt.toISOString()}`,
      );
    }
    assertValidRules(edited, now);
    const window = calculateChallengeWindow(edited, edited.timeZone);
    const challenge = { ...edited, ...window };
    await updateChallenge(transaction, challenge.id, window);
    await this.services.scoring.recalculateAllEntries(transaction, challenge);
    await this.services.deadlines.scheduleDeadlines(transaction, challenge);
  }

  private async removeChallenge(transaction: Transaction, challengeId: string): Promise<void> {
    await this.services.memberships.withdrawInvitations(transaction, challengeId);
    await deleteChallenge(transaction, challengeId);
    await this.services.leaderboards.removeLeaderboard(transaction, getLeaderboardKey(challengeId));
  }
}

async function listPreviousParticipantIds(
  transaction: Transaction,
  userId: string,
  challengeId: string,
): Promise<string[]> {
  await getJoinedChallenge(transaction, userId, challengeId);
  return listReinvitableIds(transaction, { challengeId, userId });
}

function generateInviteCode(): string {
  const pickCharacter = () => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}
