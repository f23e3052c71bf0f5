import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import { NotFoundError } from '../common/errors';
import { TransactionHook } from '../common/transaction-hook';
import { lockUsers } from '../users/users.repository';
import type { MatchDto } from './dto/match.dto';
import type { MatchParticipant } from './entities/match-participant.entity';
import type { CancellationReason, Match } from './entities/match.entity';
import type { MatchNotification, MatchNotifier } from './match-notifier';
import { assertActionAllowed, type MatchAction } from './match-permissions';
import { findMatch, findVisibleMatch } from './match-reads.repository';
import { excludeWithheldUsers, listUserIds, NO_PROPOSAL } from './match-state';
import {
  lockMatch,
  settleParticipants,
  updateListing,
  updateMatch,
  updateWithheldInvitations,
} from './match-writes.repository';
import { listTeamResults, toMatch } from './match.mapper';
import type { MatchRow } from './match.sql';

export interface MatchEvent {
  match: Match;
  participants: MatchParticipant[];
}

/** Writes to a locked match, and returns the notifications that describe the change. */
export type MatchChange = (transaction: Transaction, match: MatchRow) => Promise<MatchNotification[]>;

/** Runs every change of a match under its lock, and publishes it to participants and other features. */
export class MatchesService {
  /** Runs once per match, when `isCounted` becomes true, with the participants locked by `lockUsers`. */
  readonly onMatchCounted = new TransactionHook<MatchEvent>();
  /** Runs on every confirmation or cancellation, after `onMatchCounted` and under the same locks. */
  readonly onMatchSettled = new TransactionHook<MatchEvent>();

  constructor(
    private readonly context: Context,
    private readonly notifier: MatchNotifier,
  ) {}

  async getMatch(viewerId: string, matchId: string): Promise<MatchDto> {
    const row = await findVisibleMatch(this.context.database, viewerId, matchId);
    if (!row) throw new NotFoundError('match', matchId);
    return toMatch(row, viewerId, this.context);
  }

  /**
   * Applies `change` if the user may see the match and take `action`.
   *
   * @param addedUserId The user whom `change` adds. Their lock excludes a concurrent block or account deletion.
   */
  runAction(
    userId: string,
    matchId: string,
    action: MatchAction,
    change: MatchChange,
    addedUserId?: string,
  ): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      if (addedUserId) await lockUsers(transaction, [addedUserId]);
      await lockMatch(transaction, matchId);
      const match = await findVisibleMatch(transaction, userId, matchId);
      if (!match) throw new NotFoundError('match', matchId);
      assertActionAllowed(action, match, userId, this.context.clock.getCurrentDate());
      await this.notifier.markAnswered(transaction, matchId, userId);
      const notifications = await change(transaction, match);
      await this.publishChange(transaction, matchId, notifications, match);
    });
  }

  /** Applies `change` on behalf of a job or a hook, if `isApplicable` still holds under the lock. */
  async runSystemChange(
    transaction: Transaction,
    matchId: string,
    isApplicable: (match: MatchRow) => boolean,
    change: MatchChange,
  ): Promise<void> {
    await lockMatch(transaction, matchId);
    const match = await findMatch(transaction, matchId);
    if (!match || !isApplicable(match)) return;
    const notifications = await change(transaction, match);
    await this.publishChange(transaction, matchId, notifications, match);
  }

  /** @param previous The match before the change. Its participants also receive `match:update`. */
  async publishChange(
    transaction: Transaction,
    matchId: string,
    notifications: MatchNotification[],
    previous?: MatchRow,
  ): Promise<void> {
    await updateListing(transaction, matchId);
    const releasedUserIds = await updateWithheldInvitations(transaction, matchId);
    const match = await findMatch(transaction, matchId);
    if (!match) throw new NotFoundError('match', matchId);
    if (previous) await this.notifier.withdrawObsoleteRequests(transaction, previous, match);
    for (const notification of notifications)
      await this.notifier.sendNotification(transaction, match, notification, previous);
    if (releasedUserIds.length > 0 && match.state === 'scheduled') {
      await this.notifier.sendNotification(transaction, match, {
        type: 'matchInvited',
        actorId: match.organiserId ?? undefined,
        userIds: releasedUserIds,
      });
    }
    const userIds = listUserIds([...(previous?.participants ?? []), ...match.participants]);
    this.context.realtime.emitToUsers(transaction, excludeWithheldUsers(match, userIds), 'match:update', {
      id: matchId,
      matchId,
      state: match.state,
    });
  }

  markConfirmed(transaction: Transaction, match: MatchRow, isVerified: boolean): Promise<void> {
    return this.settleMatch(transaction, match, {
      state: 'confirmed',
      confirmedAt: this.context.clock.getCurrentDate(),
      isVerified,
      isCounted: isVerified && match.mode === 'competitive' && match.outcome !== 'unfinished',
    });
  }

  markCancelled(
    transaction: Transaction,
    match: MatchRow,
    cancellationReason: CancellationReason,
  ): Promise<void> {
    return this.settleMatch(transaction, match, {
      state: 'cancelled',
      cancellationReason,
      ...NO_PROPOSAL,
    });
  }

  private async settleMatch(
    transaction: Transaction,
    previous: MatchRow,
    changes: Partial<Match>,
  ): Promise<void> {
    const match: Match = { ...previous, ...changes };
    await lockUsers(transaction, listUserIds(previous.participants));
    await updateMatch(transaction, match.id, changes);
    const teamResults = match.isVerified ? listTeamResults(match) : [];
    const participants = await settleParticipants(
      transaction,
      match.id,
      match.playedAt ?? match.scheduledAt,
      teamResults,
    );
    if (match.isCounted) await this.onMatchCounted.runHandlers(transaction, { match, participants });
    await this.onMatchSettled.runHandlers(transaction, { match, participants });
  }
}
