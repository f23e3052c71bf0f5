import type { Sport, Visibility } from '@outdo/domain';
import sql from 'sql-template-tag';
import type { Executor } from '../common/database';
import type { OpponentCandidate } from './entities/opponent-candidate.entity';

export interface ActivityTotalsRow {
  sport: Sport;
  visibility: Visibility;
  distanceM: number;
  movingS: number;
  lastStartedAt: Date;
}

/** Sums the counted activities that started after `startDate`, by sport and visibility. */
export function listActivityTotals(
  executor: Executor,
  userId: string,
  startDate: Date,
): Promise<ActivityTotalsRow[]> {
  return executor.queryRows(sql`
    SELECT sport, visibility, sum(distance_m) AS distance_m, sum(moving_s) AS moving_s, max(started_at) AS last_started_at
    FROM activities
    WHERE user_id = ${userId} AND started_at > ${startDate} AND exclusion_reason IS NULL
      AND distance_m > 0 AND moving_s > 0
    GROUP BY sport, visibility`);
}

export async function replaceCandidates(
  executor: Executor,
  userId: string,
  candidates: OpponentCandidate[],
): Promise<void> {
  await executor.execute(sql`DELETE FROM opponent_candidates WHERE user_id = ${userId}`);
  await executor.execute(sql`
    INSERT INTO opponent_candidates (user_id, sport, city_id, is_open_to_play, strength, level, availability_mask,
      rating, deviation, match_count, last_active_at, training_by_audience)
    SELECT * FROM json_to_recordset(${JSON.stringify(candidates)}) AS candidate ("userId" uuid, sport text,
      "cityId" integer, "isOpenToPlay" boolean, strength integer, level text, "availabilityMask" integer,
      rating integer, deviation integer, "matchCount" integer, "lastActiveAt" timestamptz, "trainingByAudience" json)`);
}
