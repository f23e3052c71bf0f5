import { getSubmissionDeadline } from '@outdo/domain';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { Activity } from '../activities/entities/activity.entity';
import type { Executor } from '../common/database';
import type { InstantCursor } from '../common/pagination';
import { isUserVisibleTo } from '../common/visibility.sql';
import type { MatchParticipant } from '../matches/entities/match-participant.entity';
import type { Match } from '../matches/entities/match.entity';
import type { SourceScope } from './challenges.repository';
import type { Challenge } from './entities/challenge.entity';

/** Without a field, every source in the window is listed. */
export interface SourceFilter {
  sourceId?: string;
  cursor?: InstantCursor;
  limit?: number;
}

export interface SourceRow {
  id: string;
  title: string;
  occurredAt: Date;
  /** The value of the stored contribution, if the source counts now. */
  storedValue: number | null;
  rankBefore: number | null;
  rankAfter: number | null;
}

export type ActivitySourceRow = SourceRow &
  Pick<Activity, 'distanceM' | 'visibility' | 'exclusionReason' | 'createdAt'>;
export type MatchSourceRow = SourceRow &
  Pick<Match, 'mode' | 'state' | 'isVerified'> &
  Pick<MatchParticipant, 'result'> & { firstSubmittedAt: Date };

export function listActivitySources(
  executor: Executor,
  challenge: Challenge,
  userId: string,
  filter: SourceFilter,
): Promise<ActivitySourceRow[]> {
  const keptAfterSportChange = challenge.finalizedAt ? sql`OR k.source_id IS NOT NULL` : empty;
  return executor.queryRows(sql`
    SELECT s.id, s.title, s.started_at AS occurred_at, s.distance_m, s.visibility, s.exclusion_reason, s.created_at,
      k.value AS stored_value, k.rank_before, k.rank_after
    FROM activities s ${joinContribution(challenge, userId)}
    WHERE s.user_id = ${userId} AND (s.sport = ${challenge.sport} ${keptAfterSportChange})
      ${selectWindowRows(challenge, 's.started_at', filter)}`);
}

/** Lists the matches that have a result, confirmed or not. */
export function listMatchSources(
  executor: Executor,
  challenge: Challenge,
  userId: string,
  filter: SourceFilter,
): Promise<MatchSourceRow[]> {
  return executor.queryRows(sql`
    SELECT s.id, s.played_at AS occurred_at, s.mode, s.state, s.is_verified, s.first_submitted_at, own.result,
      k.value AS stored_value, k.rank_before, k.rank_after,
      coalesce((SELECT string_agg(u.display_name, ', ' ORDER BY other.id)
        FROM match_participants other JOIN users u ON u.id = other.user_id
        WHERE other.match_id = s.id AND other.team_index <> own.team_index AND ${isUserVisibleTo(userId, 'u')}), '') AS title
    FROM match_participants own JOIN matches s ON s.id = own.match_id ${joinContribution(challenge, userId)}
    WHERE own.user_id = ${userId} AND s.sport = ${challenge.sport} AND s.state IN ('submitted', 'disputed', 'confirmed')
      ${selectWindowRows(challenge, 's.played_at', filter)}`);
}

/** Lists the participants' competitive results that were submitted in time and can still be confirmed. */
export async function listUnconfirmedMatchIds(executor: Executor, challenge: Challenge): Promise<string[]> {
  if (challenge.type !== 'matchWins') return [];
  const rows = await executor.queryRows<{ id: string }>(sql`
    SELECT DISTINCT s.id FROM challenge_members m
    JOIN match_participants p ON p.user_id = m.user_id AND p.history_date IS NULL JOIN matches s ON s.id = p.match_id
    WHERE m.challenge_id = ${challenge.id} AND m.status = 'joined'
      AND s.sport = ${challenge.sport} AND s.mode = 'competitive' AND s.state IN ('submitted', 'disputed')
      AND s.played_at >= ${challenge.startsAt} AND s.played_at < ${challenge.endsAt}
      AND s.first_submitted_at < ${getSubmissionDeadline(challenge)}`);
  return rows.map(({ id }) => id);
}

/** Returns undefined unless the source is the user's own. */
export function findSourceScope(
  executor: Executor,
  userId: string,
  kind: SourceScope['kind'],
  sourceId: string,
): Promise<SourceScope | undefined> {
  return executor.queryFirst(
    kind === 'activity'
      ? sql`SELECT 'activity' AS kind, sport, started_at AS occurred_at FROM activities WHERE id = ${sourceId} AND user_id = ${userId}`
      : sql`SELECT 'match' AS kind, s.sport, s.played_at AS occurred_at
          FROM matches s JOIN match_participants p ON p.match_id = s.id WHERE s.id = ${sourceId} AND p.user_id = ${userId}`,
  );
}

function joinContribution(challenge: Challenge, userId: string): Sql {
  return sql`LEFT JOIN challenge_contributions k ON k.challenge_id = ${challenge.id} AND k.user_id = ${userId} AND k.source_id = s.id`;
}

function selectWindowRows(
  challenge: Challenge,
  timeColumn: string,
  { sourceId, cursor, limit }: SourceFilter,
): Sql {
  const time = raw(timeColumn);
  return sql`AND ${time} >= ${challenge.startsAt} AND ${time} < ${challenge.endsAt}
    ${sourceId ? sql`AND s.id = ${sourceId}` : empty}
    ${cursor ? sql`AND (${time}, s.id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY ${time} DESC, s.id DESC ${limit ? sql`LIMIT ${limit}` : empty}`;
}
