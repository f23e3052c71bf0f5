import type { Sport } from '@outdo/domain';
import sql from 'sql-template-tag';
import { matchAnyOf } from '../common/array.sql';
import type { Executor } from '../common/database';
import type { MatchRecord } from './dto/opponent.dto';

export const EMPTY_RECORD: MatchRecord = { winCount: 0, drawCount: 0, lossCount: 0 };

interface MatchRecordRow extends MatchRecord {
  opponentId: string;
  sport: Sport;
}

/** Counts the viewer's counted matches against each opponent. A race that a third side won counts for neither. */
export function listMatchRecords(
  executor: Executor,
  viewerId: string,
  opponentIds: string[],
): Promise<MatchRecordRow[]> {
  // OFFSET 0 fixes the join order: the viewer's matches, their opponents, then only the matches that are left.
  return executor.queryRows(sql`
    SELECT opponent.user_id AS opponent_id, m.sport,
      count(*) FILTER (WHERE own.result = 'win') AS win_count,
      count(*) FILTER (WHERE own.result = 'draw' AND opponent.result = 'draw') AS draw_count,
      count(*) FILTER (WHERE opponent.result = 'win') AS loss_count
    FROM match_participants own
    CROSS JOIN LATERAL (SELECT match_id, user_id, result FROM match_participants
      WHERE match_id = own.match_id AND team_index <> own.team_index OFFSET 0) opponent
    CROSS JOIN LATERAL (SELECT sport FROM matches WHERE id = opponent.match_id AND is_counted OFFSET 0) m
    WHERE own.user_id = ${viewerId} AND opponent.user_id = ${matchAnyOf(opponentIds)}
    GROUP BY opponent.user_id, m.sport`);
}
