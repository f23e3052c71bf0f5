import sql, { empty, raw } from 'sql-template-tag';
import type { Executor } from '../common/database';
import { type InstantCursor, PAGE_QUERY_LIMIT } from '../common/pagination';
import { isUserVisibleTo } from '../common/visibility.sql';
import { type AthleteRow, selectAthleteColumns } from '../users/user.sql';
import type { Block } from './entities/block.entity';
import type { Follow } from './entities/follow.entity';

type FollowTable = 'follows' | 'follow_requests';
export type FollowPair = Pick<Follow, 'followerId' | 'followeeId'>;

const RELATIONS = {
  followers: { table: 'follows', ownerColumn: 'followee_id', athleteColumn: 'follower_id' },
  following: { table: 'follows', ownerColumn: 'follower_id', athleteColumn: 'followee_id' },
  requests: { table: 'follow_requests', ownerColumn: 'followee_id', athleteColumn: 'follower_id' },
  blocked: { table: 'blocks', ownerColumn: 'blocker_id', athleteColumn: 'blocked_id' },
};
export type Relation = keyof typeof RELATIONS;

/** Returns whether the row is new. */
export async function insertFollow(executor: Executor, table: FollowTable, follow: Follow): Promise<boolean> {
  const rowCount = await executor.execute(sql`
    INSERT INTO ${raw(table)} (follower_id, followee_id, created_at)
    VALUES (${follow.followerId}, ${follow.followeeId}, ${follow.createdAt}) ON CONFLICT DO NOTHING`);
  return rowCount > 0;
}

/** Returns whether the row existed. */
export async function deleteFollow(
  executor: Executor,
  table: FollowTable,
  pair: FollowPair,
): Promise<boolean> {
  const rowCount = await executor.execute(sql`
    DELETE FROM ${raw(table)} WHERE follower_id = ${pair.followerId} AND followee_id = ${pair.followeeId}`);
  return rowCount > 0;
}

export async function hasFollow(executor: Executor, pair: FollowPair): Promise<boolean> {
  const rowCount = await executor.execute(sql`
    SELECT FROM follows WHERE follower_id = ${pair.followerId} AND followee_id = ${pair.followeeId}`);
  return rowCount > 0;
}

export async function deleteUserFollows(executor: Executor, userId: string): Promise<void> {
  await executor.execute(sql`DELETE FROM follows WHERE follower_id = ${userId} OR followee_id = ${userId}`);
}

export async function insertBlock(executor: Executor, block: Block): Promise<void> {
  await executor.execute(sql`
    INSERT INTO blocks (blocker_id, blocked_id, created_at)
    VALUES (${block.blockerId}, ${block.blockedId}, ${block.createdAt}) ON CONFLICT DO NOTHING`);
}

export async function deleteBlock(executor: Executor, blockerId: string, blockedId: string): Promise<void> {
  await executor.execute(
    sql`DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`,
  );
}

export function listRelatedAthletes(
  executor: Executor,
  viewerId: string,
  list: { ownerId: string; relation: Relation; cursor: InstantCursor },
): Promise<(AthleteRow & { createdAt: Date })[]> {
  const { ownerId, relation, cursor } = list;
  const { table, ownerColumn, athleteColumn } = RELATIONS[relation];
  const athleteId = raw(`link.${athleteColumn}`);
  return executor.queryRows(sql`
    SELECT ${selectAthleteColumns(viewerId, 'u')}, link.created_at
    FROM ${raw(table)} link JOIN users u ON u.id = ${athleteId}
    WHERE link.${raw(ownerColumn)} = ${ownerId}
      AND ${relation === 'blocked' ? sql`u.deleted_at IS NULL` : isUserVisibleTo(viewerId, 'u')}
      ${cursor ? sql`AND (link.created_at, ${athleteId}) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY link.created_at DESC, ${athleteId} DESC LIMIT ${PAGE_QUERY_LIMIT}`);
}
