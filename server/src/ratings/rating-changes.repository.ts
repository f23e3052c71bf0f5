import type { MatchResult, Sport } from '@outdo/domain';
import sql from 'sql-template-tag';
import type { Executor } from '../common/database';
import { isResultVisibleTo } from '../matches/match.sql';
import { selectUserSummary, type UserSummaryRow } from '../users/user.sql';
import type { RatingChange } from './entities/rating-change.entity';

const HISTORY_LENGTH = 50;

interface RatingChangeRow extends Pick<RatingChange, 'playedAt' | 'ratingBefore' | 'ratingAfter'> {
  match: { id: string; result: MatchResult; opponents: UserSummaryRow[] } | null;
}

export async function insertRatingChange(
  executor: Executor,
  change: Omit<RatingChange, 'id'>,
): Promise<void> {
  await executor.execute(sql`
    INSERT INTO rating_changes (user_id, sport, match_id, team_index, result, played_at, rating_before, rating_after)
    VALUES (${change.userId}, ${change.sport}, ${change.matchId}, ${change.teamIndex}, ${change.result},
      ${change.playedAt}, ${change.ratingBefore}, ${change.ratingAfter})`);
}

export function findRatingChange(
  executor: Executor,
  matchId: string,
  userId: string,
): Promise<RatingChange | undefined> {
  return executor.queryFirst(
    sql`SELECT * FROM rating_changes WHERE match_id = ${matchId} AND user_id = ${userId}`,
  );
}

/** Lists the latest changes, oldest first. */
export function listRatingChanges(
  executor: Executor,
  viewerId: string,
  { userId, sport }: { userId: string; sport: Sport },
): Promise<RatingChangeRow[]> {
  return executor.queryRows(sql`
    SELECT change.played_at, change.rating_before, change.rating_after,
      (SELECT json_build_object('id', m.id, 'result', change.result, 'opponents',
          (SELECT coalesce(json_agg(${selectUserSummary('u')} ORDER BY opponent.id), '[]')
            FROM match_participants opponent JOIN users u ON u.id = opponent.user_id
            WHERE opponent.match_id = m.id AND opponent.team_index <> change.team_index))
        FROM matches m WHERE m.id = change.match_id AND ${isResultVisibleTo(viewerId, 'm')}) AS match
    FROM (SELECT * FROM rating_changes WHERE user_id = ${userId} AND sport = ${sport}
      ORDER BY id DESC LIMIT ${HISTORY_LENGTH}) change
    ORDER BY change.id`);
}
