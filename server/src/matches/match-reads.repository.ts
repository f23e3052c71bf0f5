import { LEVELS, PAGE_SIZE, type Sport } from '@outdo/domain';
import sql, { empty, type Sql } from 'sql-template-tag';
import { addMilliseconds, DAY_MS } from '../common/clock';
import type { Executor } from '../common/database';
import { PAGE_QUERY_LIMIT } from '../common/pagination';
import { isUserVisibleTo } from '../common/visibility.sql';
import { selectUserSummary, type UserSummaryRow } from '../users/user.sql';
import type { ActiveMatchQuery, MatchHistoryQuery, PublicMatchQuery } from './dto/match-input.dto';
import {
  hasNoBlockedParticipant,
  isMatchVisibleTo,
  isResultVisibleTo,
  type MatchRow,
  selectMatchColumns,
} from './match.sql';

/** How long a match without a result, or an unverified result, stays in the `actionRequired` scope. */
const ACTION_REMINDER_MS = 30 * DAY_MS;
const RECENT_MATCH_COUNT = 50;

/** Reads a match without a visibility check. */
export function findMatch(executor: Executor, matchId: string): Promise<MatchRow | undefined> {
  return executor.queryFirst(
    sql`SELECT ${selectMatchColumns(null, 'm')} FROM matches m WHERE m.id = ${matchId}`,
  );
}

export function findVisibleMatch(
  executor: Executor,
  viewerId: string,
  matchId: string,
): Promise<MatchRow | undefined> {
  return executor.queryFirst(sql`
    SELECT ${selectMatchColumns(viewerId, 'm')} FROM matches m
    WHERE m.id = ${matchId} AND ${isMatchVisibleTo(viewerId, 'm')}`);
}

/** The condition on the match `m` and the viewer's participant row `own`. */
function createScopeCondition(scope: ActiveMatchQuery['scope'], now: Date): Sql {
  const reminderStart = addMilliseconds(now, -ACTION_REMINDER_MS);
  const hasOwnProposal = sql`(m.proposed_by = own.user_id AND m.proposed_scheduled_at > ${now})`;
  const opposesSubmitter = sql`own.team_index <> m.submitter_team_index`;
  const mayCorrectResult = sql`(own.has_submitted OR own.user_id IS NOT DISTINCT FROM m.organiser_id)`;
  switch (scope) {
    case 'upcoming':
      return sql`m.state = 'scheduled' AND m.scheduled_at > ${now} AND own.has_accepted`;
    case 'awaitingOpponent':
      return sql`CASE m.state
        WHEN 'scheduled' THEN ${hasOwnProposal} AND NOT own.has_accepted
        WHEN 'submitted' THEN NOT ${opposesSubmitter}
        WHEN 'disputed' THEN NOT ${mayCorrectResult} END`;
    case 'actionRequired':
      return sql`CASE
        WHEN m.state = 'scheduled' AND m.organiser_id = own.user_id AND m.proposed_scheduled_at > ${now} THEN true
        WHEN m.state = 'scheduled' AND m.scheduled_at > ${now}
          THEN NOT own.has_accepted AND ${hasOwnProposal} IS NOT TRUE
        WHEN m.state = 'scheduled' THEN own.has_accepted AND m.scheduled_at > ${reminderStart}
          AND EXISTS (SELECT FROM match_participants WHERE match_id = m.id AND team_index <> own.team_index OFFSET 0)
        WHEN m.state = 'submitted' THEN ${opposesSubmitter}
        WHEN m.state = 'disputed' THEN ${mayCorrectResult}
        WHEN m.state = 'confirmed' THEN ${opposesSubmitter} AND NOT m.is_verified AND m.confirmed_at > ${reminderStart} END`;
  }
}

export function listActiveMatches(
  executor: Executor,
  viewerId: string,
  { scope, cursor }: ActiveMatchQuery,
  now: Date,
): Promise<MatchRow[]> {
  return executor.queryRows(sql`
    SELECT ${selectMatchColumns(viewerId, 'm')}
    FROM match_participants own JOIN matches m ON m.id = own.match_id
    WHERE own.user_id = ${viewerId} AND (own.history_date IS NULL OR NOT own.has_accepted)
      AND NOT own.is_withheld AND ${createScopeCondition(scope, now)}
      ${cursor ? sql`AND (m.scheduled_at, m.id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY m.scheduled_at, m.id LIMIT ${PAGE_QUERY_LIMIT}`);
}

export function listMatchHistory(
  executor: Executor,
  viewerId: string,
  userId: string,
  { sport, opponentId, cursor }: MatchHistoryQuery,
): Promise<MatchRow[]> {
  return executor.queryRows(sql`
    SELECT ${selectMatchColumns(viewerId, 'm')}
    FROM match_participants own JOIN matches m ON m.id = own.match_id
    WHERE own.user_id = ${userId} AND own.history_date IS NOT NULL AND ${isResultVisibleTo(viewerId, 'm')}
      ${sport ? sql`AND m.sport = ${sport}` : empty}
      ${
        opponentId
          ? sql`AND EXISTS (SELECT FROM match_participants
        WHERE match_id = m.id AND user_id = ${opponentId} AND team_index <> own.team_index)`
          : empty
      }
      ${cursor ? sql`AND (own.history_date, own.match_id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY own.history_date DESC, own.match_id DESC LIMIT ${PAGE_QUERY_LIMIT}`);
}

export function listRecentOpponents(
  executor: Executor,
  viewerId: string,
): Promise<{ user: UserSummaryRow; sport: Sport; playedAt: Date }[]> {
  return executor.queryRows(sql`
    SELECT * FROM (
      SELECT DISTINCT ON (u.id) ${selectUserSummary('u')} AS "user", recent.sport, recent.played_at
      FROM (SELECT m.id, m.sport, m.played_at, own.team_index
        FROM match_participants own JOIN matches m ON m.id = own.match_id
        WHERE own.user_id = ${viewerId} AND own.history_date IS NOT NULL AND m.is_verified
        ORDER BY own.history_date DESC LIMIT ${RECENT_MATCH_COUNT}) recent
      JOIN match_participants opponent ON opponent.match_id = recent.id AND opponent.team_index <> recent.team_index
      JOIN users u ON u.id = opponent.user_id AND ${isUserVisibleTo(viewerId, 'u')}
      ORDER BY u.id, recent.played_at DESC) opponents
    ORDER BY played_at DESC LIMIT ${PAGE_SIZE}`);
}

function isLevelInRange(level: Sql): Sql {
  const toIndex = (value: Sql) => sql`array_position(${[...LEVELS]}::text[], ${value})`;
  // A null bound or level makes its comparison null, which does not exclude the match.
  return sql`(${toIndex(level)} BETWEEN ${toIndex(sql`m.min_level`)} AND ${toIndex(sql`m.max_level`)}) IS NOT FALSE`;
}

function createPublicMatchCondition(viewerId: string, query: PublicMatchQuery, now: Date): Sql {
  const { sport, level, isOwnSport, isOwnLevel, scheduledFrom, scheduledBefore, cursor } = query;
  const ownLevel = sql`(SELECT level FROM user_sports WHERE user_id = ${viewerId} AND sport = m.sport)`;
  return sql`m.is_listed AND m.scheduled_at > ${now}
    ${sport ? sql`AND m.sport = ${sport}` : empty}
    ${isOwnSport ? sql`AND m.sport = ANY (ARRAY(SELECT sport FROM user_sports WHERE user_id = ${viewerId}))` : empty}
    ${level ? sql`AND ${isLevelInRange(sql`${level}::text`)}` : empty}
    ${isOwnLevel ? sql`AND ${isLevelInRange(ownLevel)}` : empty}
    ${scheduledFrom ? sql`AND m.scheduled_at >= ${scheduledFrom}` : empty}
    ${scheduledBefore ? sql`AND m.scheduled_at < ${scheduledBefore}` : empty}
    ${cursor ? sql`AND (m.scheduled_at, m.id) > (${cursor[0]}, ${cursor[1]})` : empty}
    AND ${hasNoBlockedParticipant(viewerId, 'm')}`;
}

/** Lists the matches at `query.venueId` or, without it, in `cityIds`. It reads at most one page per city. */
export function listPublicMatches(
  executor: Executor,
  viewerId: string,
  query: PublicMatchQuery & { cityIds: number[] },
  now: Date,
): Promise<MatchRow[]> {
  const selectPage = (locationCondition: Sql) => sql`(SELECT m.* FROM matches m
    WHERE ${locationCondition} AND ${createPublicMatchCondition(viewerId, query, now)}
    ORDER BY m.scheduled_at, m.id LIMIT ${PAGE_QUERY_LIMIT})`;
  const candidates = query.venueId
    ? selectPage(sql`m.venue_id = ${query.venueId}`)
    : sql`unnest(${query.cityIds}::integer[]) AS city (city_id), LATERAL ${selectPage(sql`m.city_id = city.city_id`)}`;
  return executor.queryRows(sql`
    SELECT ${selectMatchColumns(viewerId, 'm')} FROM ${candidates} m
    ORDER BY m.scheduled_at, m.id LIMIT ${PAGE_QUERY_LIMIT}`);
}

/** Lists the scheduled matches in which all of the users take part. */
export async function listScheduledMatchIds(executor: Executor, userIds: string[]): Promise<string[]> {
  const rows = await executor.queryRows<{ id: string }>(sql`
    SELECT m.id FROM match_participants own JOIN matches m ON m.id = own.match_id
    WHERE own.user_id = ANY (${userIds}) AND own.history_date IS NULL AND m.state = 'scheduled'
    GROUP BY m.id HAVING count(*) = ${userIds.length} ORDER BY m.id`);
  return rows.map(({ id }) => id);
}

export async function hasVenue(executor: Executor, venueId: string): Promise<boolean> {
  return (await executor.execute(sql`SELECT FROM venues WHERE id = ${venueId}`)) > 0;
}
