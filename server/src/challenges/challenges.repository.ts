import { normalizeSearchText, type Sport } from '@outdo/domain';
import sql, { empty, raw } from 'sql-template-tag';
import type { Executor, Transaction } from '../common/database';
import { isNotBlocked } from '../common/visibility.sql';
import { isChallengeVisibleTo } from './challenge.sql';
import type { MemberStatus } from './entities/challenge-member.entity';
import { Challenge } from './entities/challenge.entity';

/** Scoring and joining take `KEY SHARE`, so that they exclude only the `UPDATE` of an edit, cancellation or finalization. */
export type LockMode = 'KEY SHARE' | 'UPDATE';

export type ViewedChallenge = Challenge & { viewerStatus: MemberStatus | null; inviterId: string | null };

export async function insertChallenge(
  transaction: Transaction,
  challenge: Omit<Challenge, 'searchTitle'>,
): Promise<Challenge> {
  const row = { ...challenge, searchTitle: normalizeSearchText(challenge.title) };
  await transaction.manager.insert(Challenge, row);
  return row;
}

export async function updateChallenge(
  transaction: Transaction,
  challengeId: string,
  changes: Partial<Challenge>,
): Promise<void> {
  const searchTitle = changes.title && normalizeSearchText(changes.title);
  await transaction.manager.update(Challenge, challengeId, { ...changes, id: challengeId, searchTitle });
}

export async function deleteChallenge(transaction: Transaction, challengeId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM challenges WHERE id = ${challengeId}`);
}

export function findChallenge(executor: Executor, challengeId: string): Promise<Challenge | undefined> {
  return executor.queryFirst(sql`SELECT * FROM challenges WHERE id = ${challengeId}`);
}

export function lockChallenge(transaction: Transaction, challengeId: string): Promise<Challenge | undefined> {
  return transaction.queryFirst(sql`SELECT * FROM challenges WHERE id = ${challengeId} FOR UPDATE`);
}

export function findVisibleChallenge(
  executor: Executor,
  viewerId: string,
  challengeId: string,
  lockMode?: LockMode,
): Promise<ViewedChallenge | undefined> {
  return executor.queryFirst(sql`
    SELECT c.*, m.status AS viewer_status, m.inviter_id
    FROM challenges c LEFT JOIN challenge_members m ON m.challenge_id = c.id AND m.user_id = ${viewerId}
    WHERE c.id = ${challengeId} AND ${isChallengeVisibleTo(viewerId, 'c')}
    ${lockMode ? raw(`FOR ${lockMode} OF c`) : empty}`);
}

/** Returns undefined also when a block exists between the viewer and the owner. */
export function findChallengeByCode(
  transaction: Transaction,
  viewerId: string,
  inviteCode: string,
): Promise<Challenge | undefined> {
  return transaction.queryFirst(sql`
    SELECT * FROM challenges c WHERE c.invite_code = ${inviteCode}
      AND (c.owner_id IS NULL OR ${isNotBlocked(viewerId, 'c.owner_id')}) FOR KEY SHARE`);
}

export function findInvitePageChallenge(
  executor: Executor,
  inviteCode: string,
): Promise<(Challenge & { participantCount: number }) | undefined> {
  return executor.queryFirst(sql`
    SELECT c.*, l.entry_count AS participant_count
    FROM challenges c JOIN leaderboards l ON l.key = 'challenge:' || c.id WHERE c.invite_code = ${inviteCode}`);
}

export interface SourceScope {
  sport: Sport;
  occurredAt: Date;
  kind: 'activity' | 'match';
}

/** Lists the user's challenges in which a source of one of these scopes can count. */
export function listAffectedChallenges(
  executor: Executor,
  userId: string,
  scopes: SourceScope[],
  lockMode?: LockMode,
): Promise<Challenge[]> {
  // A final challenge keeps an activity whose sport has changed, so it is listed for every sport.
  return executor.queryRows(sql`
    SELECT c.* FROM challenge_members m JOIN challenges c ON c.id = m.challenge_id
    WHERE m.user_id = ${userId} AND m.status = 'joined' AND EXISTS (
      SELECT FROM json_to_recordset(${JSON.stringify(scopes)}) AS scope (sport text, "occurredAt" timestamptz, kind text)
      WHERE scope."occurredAt" >= c.starts_at AND scope."occurredAt" < c.ends_at
        AND (scope.kind = 'match') = (c.type = 'matchWins') AND (scope.sport = c.sport OR c.finalized_at IS NOT NULL))
    ORDER BY c.ends_at, c.id ${lockMode ? raw(`FOR ${lockMode} OF c`) : empty}`);
}

/** Makes the longest-standing participant the owner of each challenge of `ownerId` that they have left. */
export function transferOwnership(transaction: Transaction, ownerId: string): Promise<Challenge[]> {
  return transaction.queryRows(sql`
    UPDATE challenges c SET owner_id = (
      SELECT user_id FROM challenge_members WHERE challenge_id = c.id AND status = 'joined'
      ORDER BY status_changed_at, user_id LIMIT 1)
    WHERE c.owner_id = ${ownerId} AND NOT EXISTS (
      SELECT FROM challenge_members WHERE challenge_id = c.id AND user_id = ${ownerId} AND status = 'joined')
    RETURNING c.*`);
}

export async function claimOwnership(
  transaction: Transaction,
  challengeId: string,
  userId: string,
): Promise<void> {
  await transaction.execute(
    sql`UPDATE challenges SET owner_id = ${userId} WHERE id = ${challengeId} AND owner_id IS NULL`,
  );
}
