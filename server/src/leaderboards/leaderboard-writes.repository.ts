import sql from 'sql-template-tag';
import type { Transaction } from '../common/database';
import type { LeaderboardEntry } from './entities/leaderboard-entry.entity';
import type { Leaderboard } from './entities/leaderboard.entity';

type NewEntry = Omit<LeaderboardEntry, 'leaderboardId' | 'dayStartRank'>;

export function findLeaderboard(transaction: Transaction, key: string): Promise<Leaderboard | undefined> {
  return transaction.queryFirst(sql`SELECT * FROM leaderboards WHERE key = ${key}`);
}

export function insertLeaderboard(
  transaction: Transaction,
  key: string,
  snapshotExpiresAt: Date,
): Promise<Leaderboard> {
  // The no-op update makes RETURNING yield the row that a concurrent transaction inserted.
  return transaction.queryOne(sql`
    INSERT INTO leaderboards (key, snapshot_expires_at) VALUES (${key}, ${snapshotExpiresAt})
    ON CONFLICT (key) DO UPDATE SET key = excluded.key RETURNING *`);
}

export async function deleteLeaderboard(transaction: Transaction, key: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM leaderboards WHERE key = ${key}`);
}

/** Stores the current ranks as the day's starting ranks. Of concurrent callers, only the first does. */
export async function snapshotRanks(
  transaction: Transaction,
  leaderboardId: number,
  expiresAt: Date,
): Promise<void> {
  const claimedCount = await transaction.execute(sql`
    UPDATE leaderboards SET snapshot_expires_at = ${expiresAt}
    WHERE id = ${leaderboardId} AND snapshot_expires_at < ${expiresAt}`);
  if (claimedCount === 0) return;
  await transaction.execute(sql`
    UPDATE leaderboard_entries e SET day_start_rank = ranked.rank
    FROM (SELECT user_id, CASE WHEN value IS NOT NULL THEN rank() OVER (ORDER BY sort_key) END AS rank
      FROM leaderboard_entries WHERE leaderboard_id = ${leaderboardId}) ranked
    WHERE e.leaderboard_id = ${leaderboardId} AND e.user_id = ranked.user_id
      AND e.day_start_rank IS DISTINCT FROM ranked.rank`);
}

/** Returns the number of entries that were added or changed. */
export async function upsertEntries(
  transaction: Transaction,
  leaderboardId: number,
  entries: NewEntry[],
): Promise<number> {
  // xmax is 0 on a row that this statement inserted.
  const rows = await transaction.queryRows<{ isInserted: boolean }>(sql`
    INSERT INTO leaderboard_entries AS e (leaderboard_id, user_id, value, sort_key, source_count, win_count)
    SELECT ${leaderboardId}, entry.* FROM json_to_recordset(${JSON.stringify(entries)})
      AS entry ("userId" uuid, value integer, "sortKey" integer, "sourceCount" integer, "winCount" integer)
    ON CONFLICT (leaderboard_id, user_id) DO UPDATE
    SET value = excluded.value, sort_key = excluded.sort_key, source_count = excluded.source_count, win_count = excluded.win_count
    WHERE (e.sort_key, e.source_count, e.win_count) <> (excluded.sort_key, excluded.source_count, excluded.win_count)
    RETURNING xmax = 0 AS is_inserted`);
  await changeEntryCount(transaction, leaderboardId, rows.filter((row) => row.isInserted).length);
  return rows.length;
}

/** Returns the number of deleted entries. */
export async function deleteEntries(
  transaction: Transaction,
  leaderboardId: number,
  userIds: string[],
): Promise<number> {
  const deletedCount = await transaction.execute(sql`
    DELETE FROM leaderboard_entries WHERE leaderboard_id = ${leaderboardId} AND user_id = ANY (${userIds})`);
  await changeEntryCount(transaction, leaderboardId, -deletedCount);
  return deletedCount;
}

export function listUserLeaderboards(transaction: Transaction, userId: string): Promise<Leaderboard[]> {
  return transaction.queryRows(sql`
    SELECT l.* FROM leaderboards l JOIN leaderboard_entries e ON e.leaderboard_id = l.id
    WHERE e.user_id = ${userId} ORDER BY l.id`);
}

async function changeEntryCount(
  transaction: Transaction,
  leaderboardId: number,
  difference: number,
): Promise<void> {
  if (difference === 0) return;
  await transaction.execute(
    sql`UPDATE leaderboards SET entry_count = entry_count + ${difference} WHERE id = ${leaderboardId}`,
  );
}
