import { type ChallengeState, normalizeSearchText } from '@outdo/domain';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { matchAnyOf } from '../common/array.sql';
import type { Executor } from '../common/database';
import { PAGE_QUERY_LIMIT } from '../common/pagination';
import { hasWordPrefixes } from '../common/search.sql';
import { isNotBlocked } from '../common/visibility.sql';
import { selectUserSummary, selectVisibleUserSummary, type UserSummaryRow } from '../users/user.sql';
import { isChallengeVisibleTo } from './challenge.sql';
import type { ChallengeAttachment, ChallengeListQuery } from './dto/challenge.dto';
import type { MemberStatus } from './entities/challenge-member.entity';
import type { Challenge } from './entities/challenge.entity';

const LEADER_COUNT = 3;
const MAX_WINNER_COUNT = 10;

export interface ChallengeRow extends Challenge {
  viewerStatus: MemberStatus | null;
  isWinner: boolean;
  participantCount: number;
  inviter: UserSummaryRow | null;
  leaders: UserSummaryRow[];
}

interface ChallengeDetailRow extends ChallengeRow {
  isMuted: boolean;
  owner: UserSummaryRow | null;
  winners: UserSummaryRow[];
  winnerCount: number;
  invitationCount: number;
}

type ChallengeListRow = ChallengeRow & { groupIndex: number; sortKey: number };
export type AttachmentRow = Challenge &
  Pick<ChallengeAttachment, 'participantCount' | 'authorEntry'> & { authorId: string };

export interface AttachmentReference {
  challengeId: string;
  authorId: string;
}

/** The columns of `ChallengeRow`, for `challenges c` with the joins of `joinViewerState`. */
function selectChallengeColumns(viewerId: string): Sql {
  return sql`c.*, m.status AS viewer_status, m.is_winner IS TRUE AS is_winner, l.entry_count AS participant_count,
    CASE WHEN m.status = 'invited' THEN ${selectVisibleUserSummary(viewerId, 'm.inviter_id')} END AS inviter,
    to_json(ARRAY(SELECT (SELECT ${selectUserSummary('u')} FROM users u WHERE u.id = e.user_id)
      FROM leaderboard_entries e WHERE e.leaderboard_id = l.id AND ${isNotBlocked(viewerId, 'e.user_id')}
      ORDER BY e.sort_key, e.user_id LIMIT ${raw(String(LEADER_COUNT))})) AS leaders`;
}

function joinViewerState(viewerId: string): Sql {
  return sql`JOIN leaderboards l ON l.key = 'challenge:' || c.id
    LEFT JOIN challenge_members m ON m.challenge_id = c.id AND m.user_id = ${viewerId}`;
}

export function findChallengeDetail(
  executor: Executor,
  viewerId: string,
  challengeId: string,
): Promise<ChallengeDetailRow | undefined> {
  return executor.queryFirst(sql`
    SELECT ${selectChallengeColumns(viewerId)}, m.is_muted IS TRUE AS is_muted,
      ${selectVisibleUserSummary(viewerId, 'c.owner_id')} AS owner,
      to_json(ARRAY(SELECT ${selectUserSummary('u')} FROM challenge_members w JOIN users u ON u.id = w.user_id
        WHERE w.challenge_id = c.id AND w.is_winner AND ${isNotBlocked(viewerId, 'u.id')}
        ORDER BY w.user_id LIMIT ${MAX_WINNER_COUNT})) AS winners,
      (SELECT count(*) FROM challenge_members WHERE challenge_id = c.id AND is_winner) AS winner_count,
      (SELECT count(*) FROM challenge_members i WHERE i.challenge_id = c.id AND i.status = 'invited'
        AND ${viewerId} IN (c.owner_id, i.inviter_id) AND ${isNotBlocked(viewerId, 'i.user_id')}) AS invitation_count
    FROM challenges c ${joinViewerState(viewerId)}
    WHERE c.id = ${challengeId} AND ${isChallengeVisibleTo(viewerId, 'c')}`);
}

/** The caller has checked that the viewer may see these challenges. */
export function listChallengeRows(
  executor: Executor,
  viewerId: string,
  challengeIds: string[],
): Promise<ChallengeRow[]> {
  return executor.queryRows(sql`
    SELECT ${selectChallengeColumns(viewerId)} FROM challenges c ${joinViewerState(viewerId)}
    WHERE c.id = ${matchAnyOf(challengeIds)} ORDER BY c.ends_at, c.id`);
}

/** Lists invitations, then active and upcoming challenges by their next deadline, then finished ones, latest first. */
export function listOwnChallenges(
  executor: Executor,
  viewerId: string,
  query: ChallengeListQuery,
  now: Date,
): Promise<ChallengeListRow[]> {
  const { membership, cursor } = query;
  return listPageRows(
    executor,
    viewerId,
    sql`SELECT * FROM (
      SELECT c.id,
        CASE WHEN m.status = 'invited' THEN 0 WHEN c.ends_at <= ${now} THEN 3 WHEN c.starts_at > ${now} THEN 2 ELSE 1 END AS group_index,
        CASE WHEN c.ends_at <= ${now} THEN -${toEpochMs('c.ends_at')} WHEN c.starts_at > ${now} THEN ${toEpochMs('c.starts_at')}
          ELSE ${toEpochMs('c.ends_at')} END AS sort_key
      FROM challenge_members m JOIN challenges c ON c.id = m.challenge_id
      WHERE m.user_id = ${viewerId} AND (m.status = 'joined' OR (m.status = 'invited' AND c.ends_at > ${now}))
        ${membership ? sql`AND m.status = ${membership}` : empty} ${matchFilters(query, now)}) own
    ${cursor ? sql`WHERE (group_index, sort_key, id) > (${cursor[0]}, ${cursor[1]}, ${cursor[2]})` : empty}
    ORDER BY group_index, sort_key, id`,
    sql`page.group_index, page.sort_key, page.id`,
  );
}

/** Lists joinable public challenges, newest first within each group: own sports and city, own sports, own city, others. */
export function listPublicChallenges(
  executor: Executor,
  viewerId: string,
  query: ChallengeListQuery,
  now: Date,
): Promise<ChallengeListRow[]> {
  const { cursor } = query;
  const isOwnSport = sql`c.sport = ANY (ARRAY(SELECT sport FROM user_sports WHERE user_id = ${viewerId}))`;
  const isOwnCity = sql`c.city_id = (SELECT city_id FROM users WHERE id = ${viewerId})`;
  const groupConditions = [
    sql`${isOwnSport} AND ${isOwnCity}`,
    sql`${isOwnSport} AND (${isOwnCity}) IS NOT TRUE`,
    sql`NOT (${isOwnSport}) AND ${isOwnCity}`,
    sql`NOT (${isOwnSport}) AND (${isOwnCity}) IS NOT TRUE`,
  ];
  // Each group is one index scan, and PostgreSQL starts a later one only while the page has room.
  const groupQueries = groupConditions.map(
    (condition, groupIndex) => sql`(
      SELECT c.id, ${raw(String(groupIndex))} AS group_index, ${toEpochMs('c.created_at')} AS sort_key FROM challenges c
      WHERE ${groupIndex < (cursor?.[0] ?? 0) ? sql`false` : condition}
        AND c.access = 'public' AND c.finalized_at IS NULL AND c.ends_at > ${now}
        AND c.owner_id IS NOT NULL AND ${isNotBlocked(viewerId, 'c.owner_id')}
        AND c.id <> ALL (ARRAY(SELECT challenge_id FROM challenge_members
          WHERE user_id = ${viewerId} AND status IN ('joined', 'removed')))
        ${matchFilters(query, now)}
        ${cursor?.[0] === groupIndex ? sql`AND (c.created_at, c.id) < (${new Date(Math.abs(cursor[1]))}, ${cursor[2]})` : empty}
      ORDER BY c.created_at DESC, c.id DESC LIMIT ${raw(String(PAGE_QUERY_LIMIT))})`,
  );
  return listPageRows(
    executor,
    viewerId,
    join(groupQueries, ' UNION ALL '),
    sql`page.group_index, page.sort_key DESC, page.id DESC`,
  );
}

/** Omits the challenges that the viewer may not see. */
export function listAttachments(
  executor: Executor,
  viewerId: string,
  references: AttachmentReference[],
): Promise<AttachmentRow[]> {
  return executor.queryRows(sql`
    SELECT c.*, reference."authorId" AS author_id, l.entry_count AS participant_count,
      (SELECT json_build_object('value', e.value, 'rank',
          1 + (SELECT count(*) FROM leaderboard_entries WHERE leaderboard_id = l.id AND sort_key < e.sort_key))
        FROM leaderboard_entries e
        WHERE e.leaderboard_id = l.id AND e.user_id = reference."authorId" AND e.value IS NOT NULL) AS author_entry
    FROM json_to_recordset(${JSON.stringify(references)}) AS reference ("challengeId" uuid, "authorId" uuid)
    JOIN challenges c ON c.id = reference."challengeId" JOIN leaderboards l ON l.key = 'challenge:' || c.id
    WHERE ${isChallengeVisibleTo(viewerId, 'c')}`);
}

/** @param idQuery Selects `id`, `group_index` and `sort_key` in list order. */
function listPageRows(
  executor: Executor,
  viewerId: string,
  idQuery: Sql,
  order: Sql,
): Promise<ChallengeListRow[]> {
  return executor.queryRows(sql`
    SELECT ${selectChallengeColumns(viewerId)}, page.group_index, page.sort_key
    FROM (${idQuery} LIMIT ${raw(String(PAGE_QUERY_LIMIT))}) page
    JOIN challenges c ON c.id = page.id ${joinViewerState(viewerId)} ORDER BY ${order}`);
}

function toEpochMs(column: string): Sql {
  return raw(`round(date_part('epoch', ${column}) * 1000)`);
}

function matchFilters({ state, sport, type, cityId, query }: ChallengeListQuery, now: Date): Sql {
  const searchText = normalizeSearchText(query);
  const stateConditions: Record<ChallengeState, Sql> = {
    upcoming: sql`AND c.starts_at > ${now}`,
    active: sql`AND c.starts_at <= ${now} AND c.ends_at > ${now}`,
    finished: sql`AND c.ends_at <= ${now}`,
  };
  return sql`${state ? stateConditions[state] : empty}
    ${sport ? sql`AND c.sport = ${sport}` : empty}
    ${type ? sql`AND c.type = ${type}` : empty}
    ${cityId ? sql`AND c.city_id = ${cityId}` : empty}
    ${searchText ? sql`AND ${hasWordPrefixes('c.search_title', searchText)}` : empty}`;
}
