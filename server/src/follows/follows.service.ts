import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import { NotFoundError, ValidationError } from '../common/errors';
import { createPage, type InstantCursor, type Page } from '../common/pagination';
import { TransactionHook } from '../common/transaction-hook';
import {
  deleteNotificationByKey,
  deleteNotificationsByActor,
} from '../notifications/notifications.repository';
import type { NotificationsService } from '../notifications/notifications.service';
import type { Athlete, FollowState } from '../users/dto/user.dto';
import { toAthlete } from '../users/user.mapper';
import { findUser, findVisibleUser, lockUsers } from '../users/users.repository';
import type { UsersService } from '../users/users.service';
import {
  deleteBlock,
  deleteFollow,
  type FollowPair,
  hasFollow,
  insertBlock,
  insertFollow,
  listRelatedAthletes,
  type Relation,
} from './follows.repository';

const NOTIFICATION_PHRASES = {
  followStarted: 'started following you',
  followRequested: 'asked to follow you',
  followApproved: 'approved your follow request',
};
type NotificationType = keyof typeof NOTIFICATION_PHRASES;

export class FollowsService {
  readonly onUserBlocked = new TransactionHook<{ blockerId: string; blockedId: string }>();

  constructor(
    private readonly context: Context,
    private readonly users: UsersService,
    private readonly notifications: NotificationsService,
  ) {}

  followUser(followerId: string, followeeId: string): Promise<FollowState> {
    assertDifferentUsers(followerId, followeeId);
    const follow = { followerId, followeeId, createdAt: this.context.clock.getCurrentDate() };
    return this.context.database.runTransaction(async (transaction) => {
      // The lock keeps a concurrent block from missing this follow.
      await lockUsers(transaction, [followerId, followeeId]);
      const followee = await findVisibleUser(transaction, followerId, followeeId);
      if (!followee) throw new NotFoundError('user', followeeId);
      if (await hasFollow(transaction, follow)) return 'following';

      if (followee.defaultVisibility !== 'public') {
        await insertFollow(transaction, 'follow_requests', follow);
        await this.notifyUser(transaction, 'followRequested', followeeId, followerId);
        return 'requested';
      }
      await deleteRequest(transaction, follow);
      await insertFollow(transaction, 'follows', follow);
      await this.notifyUser(transaction, 'followStarted', followeeId, followerId);
      return 'following';
    });
  }

  async approveRequest(pair: FollowPair): Promise<void> {
    await this.context.database.runTransaction(async (transaction) => {
      await lockUsers(transaction, [pair.followerId, pair.followeeId]);
      if (!(await deleteRequest(transaction, pair))) {
        throw new NotFoundError('follow request from user', pair.followerId);
      }
      await insertFollow(transaction, 'follows', { ...pair, createdAt: this.context.clock.getCurrentDate() });
      await this.notifyUser(transaction, 'followApproved', pair.followerId, pair.followeeId);
    });
  }

  /** Ends a follow or a request, from either side. */
  endFollow(pair: FollowPair): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      // The lock keeps a concurrent approval from inserting the follow between the two deletions.
      await lockUsers(transaction, [pair.followerId, pair.followeeId]);
      await deleteFollowAndRequest(transaction, pair);
    });
  }

  async blockUser(blockerId: string, blockedId: string): Promise<void> {
    assertDifferentUsers(blockerId, blockedId);
    await this.context.database.runTransaction(async (transaction) => {
      await lockUsers(transaction, [blockerId, blockedId]);
      if (!(await findUser(transaction, blockedId))) throw new NotFoundError('user', blockedId);
      await insertBlock(transaction, {
        blockerId,
        blockedId,
        createdAt: this.context.clock.getCurrentDate(),
      });
      await deleteFollowAndRequest(transaction, { followerId: blockerId, followeeId: blockedId });
      await deleteFollowAndRequest(transaction, { followerId: blockedId, followeeId: blockerId });
      await deleteNotificationsByActor(transaction, blockerId, blockedId);
      await deleteNotificationsByActor(transaction, blockedId, blockerId);
      await this.onUserBlocked.runHandlers(transaction, { blockerId, blockedId });
    });
  }

  unblockUser(blockerId: string, blockedId: string): Promise<void> {
    return deleteBlock(this.context.database, blockerId, blockedId);
  }

  /** Another athlete's list is empty unless their default visibility includes the viewer. */
  async listAthletes(
    viewerId: string,
    ownerId: string,
    relation: Relation,
    cursor: InstantCursor,
  ): Promise<Page<Athlete>> {
    const isVisible =
      ownerId === viewerId || (await this.users.getAthleteProfile(viewerId, ownerId)).canViewRecords;
    const rows = isVisible
      ? await listRelatedAthletes(this.context.database, viewerId, { ownerId, relation, cursor })
      : [];
    return createPage(
      rows,
      (row) => [row.createdAt, row.id],
      (row) => toAthlete(row, this.context.mediaUrls),
    );
  }

  private async notifyUser(
    transaction: Transaction,
    type: NotificationType,
    userId: string,
    actorId: string,
  ): Promise<void> {
    const actor = await findUser(transaction, actorId);
    if (!actor) return;
    const isRequest = type === 'followRequested';
    await this.notifications.sendNotification(transaction, {
      userIds: [userId],
      actorId,
      category: 'follow',
      type,
      title: `${actor.displayName} ${NOTIFICATION_PHRASES[type]}`,
      body: isRequest ? 'Approve or decline the request.' : 'See their profile.',
      path: isRequest ? '/follow-requests' : `/athletes/${actorId}`,
      // Each approval answers a request of the recipient, so only the other two types can be repeated at will.
      deduplicationKey: type === 'followApproved' ? undefined : getDeduplicationKey(type, actorId),
      isEmailedWhenUnread: isRequest,
    });
  }
}

function assertDifferentUsers(viewerId: string, userId: string): void {
  if (viewerId === userId) throw new ValidationError({ id: 'must not be the own user id' });
}

function getDeduplicationKey(type: NotificationType, actorId: string): string {
  return `${type}:${actorId}`;
}

/** Deletes the request with its notification. Returns whether the request existed. */
async function deleteRequest(transaction: Transaction, pair: FollowPair): Promise<boolean> {
  await deleteNotificationByKey(
    transaction,
    pair.followeeId,
    getDeduplicationKey('followRequested', pair.followerId),
  );
  return deleteFollow(transaction, 'follow_requests', pair);
}

async function deleteFollowAndRequest(transaction: Transaction, pair: FollowPair): Promise<void> {
  await deleteFollow(transaction, 'follows', pair);
  await deleteRequest(transaction, pair);
}
