import type { MatchResult } from '@outdo/domain';
import sql from 'sql-template-tag';
import type { Executor, Transaction } from '../common/database';
import { isUserVisibleTo } from '../common/visibility.sql';
import type { MatchParticipant } from './entities/match-participant.entity';
import { Match } from './entities/match.entity';

interface NewParticipant {
  userId: string;
  teamIndex: number;
}

/** Serialises the changes of one match. Read the match afterwards, in a statement of its own. */
export async function lockMatch(transaction: Transaction, matchId: string): Promise<void> {
  await transaction.execute(sql`SELECT FROM matches WHERE id = ${matchId} FOR NO KEY UPDATE`);
}

export async function insertMatch(
  executor: Executor,
  match: Partial<Match> & Pick<Match, 'id'>,
): Promise<void> {
  await executor.manager.insert(Match, match);
}

export async function updateMatch(
  executor: Executor,
  matchId: string,
  changes: Partial<Match>,
): Promise<void> {
  await executor.manager.update(Match, matchId, { ...changes, id: matchId });
}

export async function updateListing(executor: Executor, matchId: string): Promise<void> {
  await executor.execute(sql`
    UPDATE matches m SET is_listed = m.state = 'scheduled'
      AND (SELECT count(*) FROM match_participants WHERE match_id = m.id) < cardinality(m.team_names) * m.team_size
    WHERE m.id = ${matchId} AND m.access = 'public'`);
}

/**
 * Adds the actor as accepted and anyone else as invited, and returns the number of inserted rows.
 * It skips a user whom the actor may not see.
 */
export function insertParticipants(
  executor: Executor,
  matchId: string,
  actorId: string,
  participants: NewParticipant[],
): Promise<number> {
  return executor.execute(sql`
    INSERT INTO match_participants (match_id, user_id, team_index, has_accepted, city_id)
    SELECT ${matchId}, u.id, added.team_index, u.id = ${actorId}, u.city_id
    FROM unnest(${participants.map(({ userId }) => userId)}::uuid[], ${participants.map(({ teamIndex }) => teamIndex)}::integer[])
      WITH ORDINALITY AS added (user_id, team_index, sort_index)
    JOIN users u ON u.id = added.user_id AND ${isUserVisibleTo(actorId, 'u')}
    ORDER BY added.sort_index`);
}

/**
 * Withholds each unanswered invitation whose user has a block with an earlier participant, until a result
 * is submitted. Returns the ids of the users whose invitation is no longer withheld.
 */
export async function updateWithheldInvitations(executor: Executor, matchId: string): Promise<string[]> {
  const changedRows = await executor.queryRows<{ userId: string; isWithheld: boolean }>(sql`
    UPDATE match_participants p SET is_withheld = NOT p.is_withheld FROM matches m
    WHERE m.id = ${matchId} AND p.match_id = m.id AND p.user_id IS NOT NULL
      AND p.is_withheld <> (m.submitted_at IS NULL AND NOT p.has_accepted AND EXISTS (
        SELECT FROM match_participants earlier JOIN blocks b
          ON (b.blocker_id, b.blocked_id) IN ((earlier.user_id, p.user_id), (p.user_id, earlier.user_id))
        WHERE earlier.match_id = m.id AND earlier.id < p.id OFFSET 0))
    RETURNING p.user_id, p.is_withheld`);
  return changedRows.filter(({ isWithheld }) => !isWithheld).map(({ userId }) => userId);
}

export async function markAccepted(executor: Executor, matchId: string, userId: string): Promise<void> {
  await executor.execute(sql`
    UPDATE match_participants SET has_accepted = true WHERE match_id = ${matchId} AND user_id = ${userId}`);
}

export async function markSubmitted(executor: Executor, matchId: string, userId: string): Promise<void> {
  await executor.execute(sql`
    UPDATE match_participants SET has_accepted = true, has_submitted = true
    WHERE match_id = ${matchId} AND user_id = ${userId}`);
}

/** Marks exactly the given users as accepted, and the other participants as invited. */
export async function replaceAcceptances(
  executor: Executor,
  matchId: string,
  userIds: string[],
): Promise<void> {
  await executor.execute(sql`
    UPDATE match_participants SET has_accepted = user_id = ANY (${userIds}) WHERE match_id = ${matchId}`);
}

export async function deleteParticipant(executor: Executor, matchId: string, userId: string): Promise<void> {
  await executor.execute(
    sql`DELETE FROM match_participants WHERE match_id = ${matchId} AND user_id = ${userId}`,
  );
}

export async function insertRemoval(executor: Executor, matchId: string, userId: string): Promise<void> {
  await executor.execute(sql`
    INSERT INTO match_removals (match_id, user_id) VALUES (${matchId}, ${userId}) ON CONFLICT DO NOTHING`);
}

/** Moves the match into its participants' history and returns them. `teamResults` is indexed by team. */
export function settleParticipants(
  executor: Executor,
  matchId: string,
  historyDate: Date,
  teamResults: (MatchResult | null)[],
): Promise<MatchParticipant[]> {
  return executor.queryRows(sql`
    UPDATE match_participants SET history_date = ${historyDate}, result = (${teamResults}::text[])[team_index + 1]
    WHERE match_id = ${matchId} RETURNING *`);
}

/** Applies a new home city to the matches that lie ahead, and to unsettled ones that have no city. */
export async function updateParticipantCity(
  executor: Executor,
  userId: string,
  cityId: number,
  now: Date,
): Promise<void> {
  await executor.execute(sql`
    UPDATE match_participants own SET city_id = ${cityId} FROM matches m
    WHERE own.user_id = ${userId} AND own.history_date IS NULL AND m.id = own.match_id
      AND (own.city_id IS NULL OR (m.state = 'scheduled' AND m.scheduled_at > ${now}))`);
}

/** For a match that moves into the future: a participant may have moved since its previous date. */
export async function refreshParticipantCities(executor: Executor, matchId: string): Promise<void> {
  await executor.execute(sql`
    UPDATE match_participants p SET city_id = u.city_id FROM users u WHERE p.match_id = ${matchId} AND u.id = p.user_id`);
}

/** Removes the user's id from every match, together with the text that they wrote. */
export async function anonymiseParticipant(executor: Executor, userId: string): Promise<void> {
  await executor.execute(
    sql`UPDATE matches SET organiser_id = NULL, note = NULL WHERE organiser_id = ${userId}`,
  );
  await executor.execute(sql`UPDATE matches SET submitted_by = NULL WHERE submitted_by = ${userId}`);
  await executor.execute(
    sql`UPDATE matches SET disputed_by = NULL, dispute_reason = NULL WHERE disputed_by = ${userId}`,
  );
  await executor.execute(sql`UPDATE match_participants SET user_id = NULL WHERE user_id = ${userId}`);
}
