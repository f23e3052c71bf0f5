import type { AttachmentType } from '@outdo/domain';
import sql, { type Sql } from 'sql-template-tag';
import { isChallengeVisibleTo } from '../challenges/challenge.sql';
import { matchAnyOf } from '../common/array.sql';
import type { Executor, Transaction } from '../common/database';
import {
  hasMatchParticipant,
  isResultVisibleTo,
  type MatchRow,
  selectMatchColumns,
} from '../matches/match.sql';

const SHAREABLE_QUERIES: Record<AttachmentType, (authorId: string, id: string) => Sql> = {
  activity: (authorId, id) => sql`SELECT FROM activities WHERE id = ${id} AND user_id = ${authorId}`,
  match: (authorId, id) => sql`
    SELECT FROM matches m WHERE m.id = ${id} AND m.state = 'confirmed' AND ${hasMatchParticipant(authorId, 'm')}`,
  challenge: (authorId, id) => sql`
    SELECT FROM challenges c WHERE c.id = ${id} AND ${isChallengeVisibleTo(authorId, 'c')}`,
};

/** Returns whether the author may attach the record, and locks it against deletion. */
export async function lockShareableRecord(
  transaction: Transaction,
  authorId: string,
  type: AttachmentType,
  id: string,
): Promise<boolean> {
  return (await transaction.execute(sql`${SHAREABLE_QUERIES[type](authorId, id)} FOR KEY SHARE`)) > 0;
}

export async function listVisibleMatches(
  executor: Executor,
  viewerId: string,
  matchIds: string[],
): Promise<MatchRow[]> {
  if (matchIds.length === 0) return [];
  // The subquery hides the array's length, for which PostgreSQL would plan the statement on every call.
  return executor.queryRows(sql`
    SELECT ${selectMatchColumns(viewerId, 'm')} FROM matches m
    WHERE m.id = ${matchAnyOf(matchIds)} AND ${isResultVisibleTo(viewerId, 'm')}`);
}
