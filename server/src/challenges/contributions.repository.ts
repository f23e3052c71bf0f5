import type { ChallengeContribution as CountedValue } from '@outdo/domain';
import sql, { empty } from 'sql-template-tag';
import type { Executor, Transaction } from '../common/database';
import { selectVisibleUserSummary, type UserSummaryRow } from '../users/user.sql';
import { getLeaderboardKey } from './challenge-keys';
import type { ChallengeContribution } from './entities/challenge-contribution.entity';
import type { MemberKey } from './members.repository';

export type CountedSource = CountedValue & { id: string };

interface RivalRow {
  userId: string;
  user: UserSummaryRow | null;
  value: number | null;
  sourceCount: number;
}

export function listContributions(
  executor: Executor,
  { challengeId, userId }: MemberKey,
): Promise<ChallengeContribution[]> {
  return executor.queryRows(
    sql`SELECT * FROM challenge_contributions WHERE challenge_id = ${challengeId} AND user_id = ${userId}`,
  );
}

/** Makes `sources` the participant's only contributions. */
export async function replaceContributions(
  transaction: Transaction,
  { challengeId, userId }: MemberKey,
  sources: CountedSource[],
): Promise<void> {
  await transaction.execute(sql`
    WITH source AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(sources)}) AS source (id uuid, "occurredAt" timestamptz, value float8)),
    deleted AS (
      DELETE FROM challenge_contributions
      WHERE challenge_id = ${challengeId} AND user_id = ${userId} AND source_id NOT IN (SELECT id FROM source))
    INSERT INTO challenge_contributions AS k (challenge_id, user_id, source_id, occurred_at, value)
    SELECT ${challengeId}, ${userId}, id, "occurredAt", value FROM source
    ON CONFLICT (challenge_id, user_id, source_id) DO UPDATE SET value = excluded.value WHERE k.value <> excluded.value`);
}

export async function deleteChallengeContributions(
  transaction: Transaction,
  challengeId: string,
): Promise<void> {
  await transaction.execute(sql`DELETE FROM challenge_contributions WHERE challenge_id = ${challengeId}`);
}

export async function updateContributionRanks(
  transaction: Transaction,
  ranks: Omit<ChallengeContribution, 'occurredAt' | 'value'>,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE challenge_contributions SET rank_before = ${ranks.rankBefore}, rank_after = ${ranks.rankAfter}
    WHERE challenge_id = ${ranks.challengeId} AND user_id = ${ranks.userId} AND source_id = ${ranks.sourceId}`);
}

/** Returns the best entry other than the viewer's. */
export function findRival(
  executor: Executor,
  viewerId: string,
  challengeId: string,
): Promise<RivalRow | undefined> {
  return executor.queryFirst(sql`
    SELECT e.user_id, e.value, e.source_count,
      ${selectVisibleUserSummary(viewerId, 'e.user_id')} AS user
    FROM leaderboard_entries e
    WHERE e.leaderboard_id = (SELECT id FROM leaderboards WHERE key = ${getLeaderboardKey(challengeId)}) AND e.user_id <> ${viewerId}
    ORDER BY e.sort_key, e.user_id LIMIT 1`);
}

/** Lists the closest participants who are now behind the user and were not at `previousValue`. */
export async function listOvertakenIds(
  transaction: Transaction,
  { challengeId, userId }: MemberKey,
  previousValue: number | null,
  maxCount: number,
): Promise<string[]> {
  const rows = await transaction.queryRows<MemberKey>(sql`
    SELECT behind.user_id FROM leaderboard_entries own, LATERAL (
      SELECT user_id, value FROM leaderboard_entries
      WHERE leaderboard_id = own.leaderboard_id AND sort_key > own.sort_key ORDER BY sort_key, user_id LIMIT ${maxCount}) behind
    WHERE own.leaderboard_id = (SELECT id FROM leaderboards WHERE key = ${getLeaderboardKey(challengeId)})
      AND own.user_id = ${userId} AND behind.value IS NOT NULL
      ${previousValue === null ? empty : sql`AND behind.value BETWEEN SYMMETRIC own.value AND ${previousValue}`}`);
  return rows.map((row) => row.userId);
}
