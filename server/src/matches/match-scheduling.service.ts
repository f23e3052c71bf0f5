import { randomUUID } from 'node:crypto';
import { MATCH_LIMITS } from '@outdo/domain';
import { DAY_MS } from '../common/clock';
import type { Context } from '../common/context';
import type { Executor, Transaction } from '../common/database';
import { ValidationError } from '../common/errors';
import { findUser, lockUsers } from '../users/users.repository';
import type { MatchChanges, NewMatch } from './dto/match-input.dto';
import type { MatchNotification } from './match-notifier';
import { hasVenue } from './match-reads.repository';
import { listUserIds, NO_PROPOSAL } from './match-state';
import {
  insertMatch,
  insertParticipants,
  refreshParticipantCities,
  replaceAcceptances,
  updateMatch,
} from './match-writes.repository';
import type { MatchRow } from './match.sql';
import type { MatchesService } from './matches.service';

/** Creates and cancels matches, and changes their date and location. */
export class MatchSchedulingService {
  constructor(
    private readonly context: Context,
    private readonly matches: MatchesService,
  ) {}

  /** Returns the id of the new match. */
  async createMatch(organiserId: string, { teams, ...columns }: NewMatch): Promise<string> {
    const participants = teams.flatMap(({ memberIds }, teamIndex) =>
      memberIds.map((userId) => ({ userId, teamIndex })),
    );
    if (!participants.some(({ userId }) => userId === organiserId)) {
      throw new ValidationError({ teams: `must include the organiser ${organiserId}` });
    }
    this.assertDateInRange(columns.scheduledAt, { isPastAllowed: columns.access === 'invite' });

    const id = randomUUID();
    await this.context.database.runTransaction(async (transaction) => {
      // The lock keeps a concurrent block or account deletion from missing this match.
      await lockUsers(
        transaction,
        participants.map(({ userId }) => userId),
      );
      await assertVenueExists(transaction, columns.venueId);
      await insertMatch(transaction, {
        ...columns,
        id,
        organiserId,
        state: 'scheduled',
        teamNames: teams.map(({ name }) => name ?? null),
        cityId: (await findUser(transaction, organiserId))?.cityId,
        createdAt: this.context.clock.getCurrentDate(),
      });
      if ((await insertParticipants(transaction, id, organiserId, participants)) < participants.length) {
        throw new ValidationError({ teams: 'must list only existing users' }, 'unknown_match_member');
      }
      await this.matches.publishChange(transaction, id, [{ type: 'matchInvited', actorId: organiserId }]);
    });
    return id;
  }

  editMatch(userId: string, matchId: string, { scheduledAt, ...details }: MatchChanges): Promise<void> {
    return this.matches.runAction(userId, matchId, 'edit', async (transaction, match) => {
      await assertVenueExists(transaction, details.venueId);
      await updateMatch(transaction, matchId, details);
      if (!scheduledAt || scheduledAt.getTime() === match.scheduledAt.getTime()) {
        return [{ type: 'matchChanged', actorId: userId }];
      }
      this.assertDateInRange(scheduledAt, { isPastAllowed: false });
      return [await rescheduleMatch(transaction, match, scheduledAt, [userId])];
    });
  }

  cancelMatch(userId: string, matchId: string): Promise<void> {
    return this.matches.runAction(userId, matchId, 'cancel', async (transaction, match) => {
      await this.matches.markCancelled(transaction, match, 'organiser');
      return [{ type: 'matchCancelled', actorId: userId }];
    });
  }

  /** Replaces any earlier proposal. */
  proposeTime(userId: string, matchId: string, proposedScheduledAt: Date): Promise<void> {
    return this.matches.runAction(userId, matchId, 'proposeTime', async (transaction, { organiserId }) => {
      this.assertDateInRange(proposedScheduledAt, { isPastAllowed: false });
      await updateMatch(transaction, matchId, { proposedScheduledAt, proposedBy: userId });
      return [{ type: 'matchTimeProposed', actorId: userId, userIds: organiserId ? [organiserId] : [] }];
    });
  }

  answerProposal(userId: string, matchId: string, answer: 'accept' | 'decline'): Promise<void> {
    return this.matches.runAction(userId, matchId, 'answerProposal', async (transaction, match) => {
      const proposerIds = match.proposedBy ? [match.proposedBy] : [];
      if (answer === 'decline' || !match.proposedScheduledAt) {
        await updateMatch(transaction, matchId, NO_PROPOSAL);
        return [{ type: 'matchProposalDeclined', actorId: userId, userIds: proposerIds }];
      }

      return [
        await rescheduleMatch(transaction, match, match.proposedScheduledAt, [userId, ...proposerIds]),
        { type: 'matchProposalAccepted', actorId: userId, userIds: proposerIds },
      ];
    });
  }

  private assertDateInRange(scheduledAt: Date, { isPastAllowed }: { isPastAllowed: boolean }): void {
    const offsetMs = scheduledAt.getTime() - this.context.clock.getCurrentDate().getTime();
    if (offsetMs <= 0 && !isPastAllowed) {
      throw new ValidationError({ scheduledAt: 'must be in the future' }, 'match_date_in_past');
    }
    if (Math.abs(offsetMs) > MATCH_LIMITS.scheduleRangeDays * DAY_MS) {
      const rule = `must be within ${MATCH_LIMITS.scheduleRangeDays} days of the current time`;
      throw new ValidationError({ scheduledAt: rule }, 'match_date_out_of_range');
    }
  }
}

async function assertVenueExists(executor: Executor, venueId: string | null | undefined): Promise<void> {
  if (venueId && !(await hasVenue(executor, venueId))) {
    throw new ValidationError({ venueId: `${venueId} is not the id of a venue` });
  }
}

/** Everyone outside `agreedUserIds` accepted another date, and is therefore asked again. */
async function rescheduleMatch(
  transaction: Transaction,
  match: MatchRow,
  scheduledAt: Date,
  agreedUserIds: string[],
): Promise<MatchNotification> {
  await updateMatch(transaction, match.id, { scheduledAt, ...NO_PROPOSAL });
  await replaceAcceptances(transaction, match.id, agreedUserIds);
  await refreshParticipantCities(transaction, match.id);
  return {
    type: 'matchRescheduled',
    actorId: match.organiserId ?? undefined,
    userIds: listUserIds(match.participants).filter((userId) => !agreedUserIds.includes(userId)),
  };
}
