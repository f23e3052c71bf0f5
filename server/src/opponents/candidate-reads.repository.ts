import {
  CANDIDATE_SCAN_LIMIT,
  DEFAULT_LEVEL,
  INITIAL_DEVIATION,
  LEVEL_RATINGS,
  type Sport,
  type TrainingSummary,
} from '@outdo/domain';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { NearbyCity } from '../cities/cities.repository';
import type { Executor } from '../common/database';
import { isFollowedBy, isNotBlocked } from '../common/visibility.sql';
import type { OpponentSearch } from './dto/opponent.dto';
import type { OpponentCandidate } from './entities/opponent-candidate.entity';

export interface CompetitorRow extends Pick<
  OpponentCandidate,
  'userId' | 'level' | 'availabilityMask' | 'rating' | 'deviation' | 'matchCount' | 'lastActiveAt'
> {
  training: TrainingSummary | null;
}

export interface ViewerRow extends CompetitorRow {
  cityId: number;
  skippedCount: number;
}

export interface CandidateRow extends CompetitorRow {
  /** The distance between the two home cities, or null for the viewer's own. */
  cityDistanceM: number | null;
}

interface CandidateScan extends Pick<OpponentSearch, 'sport' | 'level' | 'availabilityMask'> {
  viewerId: string;
  cityId: number;
  strength: number;
  now: Date;
}

/** Returns undefined before onboarding. In a sport that is not theirs, the viewer has the default level. */
export function findViewer(
  executor: Executor,
  viewerId: string,
  sport: Sport,
  now: Date,
): Promise<ViewerRow | undefined> {
  return executor.queryFirst(sql`
    SELECT u.id AS user_id, u.city_id, coalesce(p.availability_mask, 0) AS availability_mask,
      coalesce(c.level, ${DEFAULT_LEVEL}) AS level, coalesce(c.rating, ${LEVEL_RATINGS[DEFAULT_LEVEL]}) AS rating,
      coalesce(c.deviation, ${INITIAL_DEVIATION}) AS deviation, coalesce(c.match_count, 0) AS match_count,
      c.last_active_at, c.training_by_audience -> 'private' AS training,
      (SELECT count(*) FROM opponent_skips s
        JOIN opponent_candidates skipped ON skipped.user_id = s.skipped_user_id AND skipped.sport = ${sport}
        WHERE s.user_id = u.id AND s.expires_at > ${now}) AS skipped_count
    FROM users u
    LEFT JOIN playing_profiles p ON p.user_id = u.id
    LEFT JOIN opponent_candidates c ON c.user_id = u.id AND c.sport = ${sport}
    WHERE u.id = ${viewerId} AND u.city_id IS NOT NULL`);
}

export function listCityCandidates(executor: Executor, scan: CandidateScan): Promise<CandidateRow[]> {
  return executor.queryRows(sql`
    SELECT ${selectCompetitorColumns(scan.viewerId)}, NULL AS city_distance_m
    FROM (${selectClosestCandidates(scan, sql`${scan.cityId}`)}) c`);
}

export function listNearbyCandidates(
  executor: Executor,
  scan: CandidateScan,
  cities: NearbyCity[],
): Promise<CandidateRow[]> {
  return executor.queryRows(sql`
    SELECT ${selectCompetitorColumns(scan.viewerId)}, city."distanceM" AS city_distance_m
    FROM json_to_recordset(${JSON.stringify(cities)}) AS city (id integer, "distanceM" double precision)
    CROSS JOIN LATERAL (${selectClosestCandidates(scan, raw('city.id'))}) c
    ORDER BY abs(c.strength - ${scan.strength}), city."distanceM", c.user_id
    LIMIT ${raw(String(2 * CANDIDATE_SCAN_LIMIT))}`);
}

/**
 * Scans one city's index up and down from the viewer's strength, so the cost does not grow with the city.
 * Among equal strengths the scan starts at the viewer's id, which shows different viewers different athletes.
 */
function selectClosestCandidates(scan: CandidateScan, cityId: Sql): Sql {
  const { viewerId, sport, level, availabilityMask, strength, now } = scan;
  const selectDirection = (operator: '>' | '<', order: 'ASC' | 'DESC') => sql`(
    SELECT user_id, strength, level, availability_mask, rating, deviation, match_count, last_active_at,
      training_by_audience
    FROM opponent_candidates
    WHERE is_open_to_play AND sport = ${sport} AND city_id = ${cityId}
      AND (strength, user_id) ${raw(operator)} (${strength}, ${viewerId})
      ${level ? sql`AND level = ${level}` : empty}
      ${availabilityMask ? sql`AND availability_mask & ${availabilityMask} <> 0` : empty}
      AND user_id <> ${viewerId} AND ${isNotBlocked(viewerId, 'user_id')}
      AND user_id NOT IN (SELECT skipped_user_id FROM opponent_skips s WHERE s.user_id = ${viewerId} AND expires_at > ${now})
    ORDER BY strength ${raw(order)}, user_id ${raw(order)} LIMIT ${raw(String(CANDIDATE_SCAN_LIMIT))})`;
  return sql`${selectDirection('>', 'ASC')} UNION ALL ${selectDirection('<', 'DESC')}`;
}

function selectCompetitorColumns(viewerId: string): Sql {
  return sql`c.user_id, c.level, c.availability_mask, c.rating, c.deviation, c.match_count, c.last_active_at,
    CASE WHEN c.training_by_audience IS NULL THEN NULL
      WHEN ${isFollowedBy(viewerId, 'c.user_id')} THEN c.training_by_audience -> 'followers'
      ELSE c.training_by_audience -> 'public' END AS training`;
}
