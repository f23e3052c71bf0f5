import sql, { empty } from 'sql-template-tag';
import { matchAnyOf } from '../common/array.sql';
import type { Executor } from '../common/database';
import { PAGE_QUERY_LIMIT } from '../common/pagination';
import { selectVisibleUserSummary, type UserSummaryRow } from '../users/user.sql';
import type { LeaderboardQuery } from './dto/leaderboard.dto';
import type { LeaderboardEntry } from './entities/leaderboard-entry.entity';
import type { Leaderboard } from './entities/leaderboard.entity';

type EntryCursor = LeaderboardQuery['cursor'];
export type EntryRow = LeaderboardEntry & { user: UserSummaryRow | null };

export interface StandingRow extends Leaderboard {
  entry: Omit<EntryRow, 'leaderboardId' | 'userId'> | null;
  betterCount: number;
  nextEntry: { value: number; tieCount: number; user: UserSummaryRow | null } | null;
}

/** Reads, for each key, the leaderboard with the viewer's entry and the closest better entry. */
export function listStandings(executor: Executor, viewerId: string, keys: string[]): Promise<StandingRow[]> {
  return executor.queryRows(sql`
    SELECT l.*,
      CASE WHEN e.user_id IS NOT NULL THEN json_build_object('value', e.value, 'sortKey', e.sort_key,
        'sourceCount', e.source_count, 'winCount', e.win_count, 'dayStartRank', e.day_start_rank,
        'user', ${selectVisibleUserSummary(viewerId, 'e.user_id')}) END AS entry,
      CASE WHEN e.value IS NULL THEN 0 ELSE
        (SELECT count(*) FROM leaderboard_entries WHERE leaderboard_id = l.id AND sort_key < e.sort_key) END AS better_count,
      (SELECT json_build_object('value', next.value, 'user', ${selectVisibleUserSummary(viewerId, 'next.user_id')},
          'tieCount', (SELECT count(*) FROM leaderboard_entries WHERE leaderboard_id = l.id AND sort_key = next.sort_key))
        FROM leaderboard_entries next
        WHERE next.leaderboard_id = l.id AND next.sort_key < e.sort_key AND e.value IS NOT NULL
        ORDER BY next.sort_key DESC, next.user_id DESC LIMIT 1) AS next_entry
    FROM leaderboards l LEFT JOIN leaderboard_entries e ON e.leaderboard_id = l.id AND e.user_id = ${viewerId}
    WHERE l.key = ${matchAnyOf(keys, 'text')}`);
}

const selectLeaderboardId = (key: string) => sql`(SELECT id FROM leaderboards WHERE key = ${key})`;
const isAfterCursor = (cursor: EntryCursor) =>
  cursor ? sql`AND (e.sort_key, e.user_id) > (${cursor[0]}, ${cursor[1]})` : empty;

export function listEntries(
  executor: Executor,
  viewerId: string,
  key: string,
  cursor: EntryCursor,
): Promise<EntryRow[]> {
  return executor.queryRows(sql`
    SELECT e.*, ${selectVisibleUserSummary(viewerId, 'e.user_id')} AS user FROM leaderboard_entries e
    WHERE e.leaderboard_id = ${selectLeaderboardId(key)} ${isAfterCursor(cursor)}
    ORDER BY e.sort_key, e.user_id LIMIT ${PAGE_QUERY_LIMIT}`);
}

/** Lists the entries of the viewer and of those they follow, each with its rank among everyone. */
export function listFollowedEntries(
  executor: Executor,
  viewerId: string,
  key: string,
  cursor: EntryCursor,
): Promise<(EntryRow & { rank: number })[]> {
  // Each row counts the entries between its predecessor and itself, so the index is scanned once in all.
  return executor.queryRows(sql`
    SELECT page.*, ${selectVisibleUserSummary(viewerId, 'page.user_id')} AS user,
      1 + sum((SELECT count(*) FROM leaderboard_entries WHERE leaderboard_id = page.leaderboard_id
        AND sort_key >= page.previous_sort_key AND sort_key < page.sort_key)) OVER (ORDER BY page.sort_key)::integer AS rank
    FROM (
      SELECT e.*, lag(e.sort_key, 1, -2147483647) OVER (ORDER BY e.sort_key, e.user_id) AS previous_sort_key
      FROM (SELECT followee_id AS id FROM follows WHERE follower_id = ${viewerId} UNION ALL SELECT ${viewerId}::uuid) followed,
        LATERAL (SELECT * FROM leaderboard_entries
          WHERE leaderboard_id = ${selectLeaderboardId(key)} AND user_id = followed.id LIMIT 1) e
      WHERE true ${isAfterCursor(cursor)}
      ORDER BY e.sort_key, e.user_id LIMIT ${PAGE_QUERY_LIMIT}) page
    ORDER BY page.sort_key, page.user_id`);
}

/** Counts the entries before this one: those with a better value, and those that tie with it. */
export function countPrecedingEntries(
  executor: Executor,
  entry: LeaderboardEntry,
): Promise<{ betterCount: number; tieCount: number }> {
  const countEntries = sql`SELECT count(*) FROM leaderboard_entries WHERE leaderboard_id = ${entry.leaderboardId}`;
  return executor.queryOne(sql`
    SELECT (${countEntries} AND sort_key < ${entry.sortKey}) AS better_count,
      (${countEntries} AND sort_key = ${entry.sortKey} AND user_id < ${entry.userId}) AS tie_count`);
}

/** Returns the cursor of a page that has `precedingCount` entries before the user's, unless that is the first page. */
export async function findCursorBeforeUser(
  executor: Executor,
  key: string,
  userId: string,
  precedingCount: number,
): Promise<EntryCursor> {
  const row = await executor.queryFirst<LeaderboardEntry>(sql`
    SELECT preceding.* FROM leaderboard_entries own, LATERAL (
      SELECT * FROM leaderboard_entries e
      WHERE e.leaderboard_id = own.leaderboard_id AND (e.sort_key, e.user_id) < (own.sort_key, own.user_id)
      ORDER BY e.sort_key DESC, e.user_id DESC OFFSET ${precedingCount} LIMIT 1) preceding
    WHERE own.leaderboard_id = ${selectLeaderboardId(key)} AND own.user_id = ${userId}`);
  return row && [row.sortKey, row.userId];
}
