import sql from 'sql-template-tag';
import type { Executor } from '../common/database';
import { isMatchVisibleTo, isResultVisibleTo, type MatchRow, selectMatchColumns } from './match.sql';

export function findVisibleMatch(
  executor: Executor,
  viewerId: string,
  matchId: string,
): Promise<MatchRow | undefined> {
  return executor.queryFirst(sql`
    SELECT ${selectMatchColumns(viewerId, 'm')} FROM matches m
    WHERE m.id = ${matchId} AND ${isMatchVisibleTo(viewerId, 'm')}`);
}

/** Loads the results that another feature's records attach, leaving out those that the viewer may not see. */
export function listVisibleResults(
  executor: Executor,
  viewerId: string,
  matchIds: string[],
): Promise<MatchRow[]> {
  return executor.queryRows(sql`
    SELECT ${selectMatchColumns(viewerId, 'm')} FROM matches m
    WHERE m.id = ANY (${matchIds}) AND ${isResultVisibleTo(viewerId, 'm')}`);
}
