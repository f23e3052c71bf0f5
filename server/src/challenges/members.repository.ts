import { LIMITS } from '@outdo/domain';
import sql, { empty } from 'sql-template-tag';
import type { Executor, Transaction } from '../common/database';
import { PAGE_QUERY_LIMIT } from '../common/pagination';
import { isNotBlocked, isUserVisibleTo } from '../common/visibility.sql';
import { selectUserSummary, type UserSummaryRow } from '../users/user.sql';
import { getLeaderboardKey } from './challenge-keys';
import type { MemberListQuery } from './dto/challenge.dto';
import type { ChallengeMember, MemberStatus } from './entities/challenge-member.entity';
import type { Challenge } from './entities/challenge.entity';

export type MemberKey = Pick<ChallengeMember, 'challengeId' | 'userId'>;

export function findMember(
  executor: Executor,
  { challengeId, userId }: MemberKey,
): Promise<ChallengeMember | undefined> {
  return executor.queryFirst(
    sql`SELECT * FROM challenge_members WHERE challenge_id = ${challengeId} AND user_id = ${userId}`,
  );
}

export async function saveMemberStatus(
  transaction: Transaction,
  { challengeId, userId }: MemberKey,
  status: MemberStatus,
  now: Date,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO challenge_members (challenge_id, user_id, status, status_changed_at)
    VALUES (${challengeId}, ${userId}, ${status}, ${now})
    ON CONFLICT (challenge_id, user_id) DO UPDATE SET status = excluded.status, status_changed_at = excluded.status_changed_at`);
}

/** Changes nothing for a participant, an invitee or a removed athlete. */
export async function insertCodeHolder(
  transaction: Transaction,
  { challengeId, userId }: MemberKey,
  now: Date,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO challenge_members AS m (challenge_id, user_id, status, status_changed_at)
    VALUES (${challengeId}, ${userId}, 'codeHolder', ${now})
    ON CONFLICT (challenge_id, user_id) DO UPDATE SET status = 'codeHolder', inviter_id = NULL WHERE m.status = 'declined'`);
}

/** Returns the ids of the newly invited users. Only the owner's invitation readmits a removed athlete. */
export async function insertInvitations(
  transaction: Transaction,
  challenge: Challenge,
  inviterId: string,
  userIds: string[],
  now: Date,
): Promise<string[]> {
  const replacedStatuses: MemberStatus[] = ['codeHolder', 'declined'];
  if (inviterId === challenge.ownerId) replacedStatuses.push('removed');
  const rows = await transaction.queryRows<MemberKey>(sql`
    INSERT INTO challenge_members AS m (challenge_id, user_id, status, inviter_id, status_changed_at)
    SELECT ${challenge.id}, u.id, 'invited', ${inviterId}, ${now} FROM users u
    WHERE u.id = ANY (${userIds}) AND ${isUserVisibleTo(inviterId, 'u')} ORDER BY u.id
    ON CONFLICT (challenge_id, user_id) DO UPDATE
    SET status = 'invited', inviter_id = excluded.inviter_id, status_changed_at = excluded.status_changed_at
    WHERE m.status = ANY (${replacedStatuses}) RETURNING user_id`);
  return rows.map(({ userId }) => userId);
}

export async function deleteMember(
  transaction: Transaction,
  { challengeId, userId }: MemberKey,
): Promise<void> {
  await transaction.execute(
    sql`DELETE FROM challenge_members WHERE challenge_id = ${challengeId} AND user_id = ${userId}`,
  );
}

export function deleteMembersByStatus(
  transaction: Transaction,
  challengeId: string,
  status: MemberStatus,
): Promise<MemberKey[]> {
  return transaction.queryRows(sql`
    DELETE FROM challenge_members WHERE challenge_id = ${challengeId} AND status = ${status} RETURNING challenge_id, user_id`);
}

/** Deletes each unanswered invitation from one of the two users to the other. */
export function deleteInvitationsBetween(
  transaction: Transaction,
  userIds: [string, string],
): Promise<MemberKey[]> {
  return transaction.queryRows(sql`
    DELETE FROM challenge_members WHERE status = 'invited' AND user_id = ANY (${userIds}) AND inviter_id = ANY (${userIds})
    RETURNING challenge_id, user_id`);
}

export async function deleteUserMemberships(transaction: Transaction, userId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM challenge_members WHERE user_id = ${userId}`);
}

export async function updateMuting(
  executor: Executor,
  { challengeId, userId }: MemberKey,
  isMuted: boolean,
): Promise<void> {
  await executor.execute(sql`
    UPDATE challenge_members SET is_muted = ${isMuted} WHERE challenge_id = ${challengeId} AND user_id = ${userId}`);
}

/** Marks the participants of rank 1 as winners, and returns them. */
export function markWinners(
  transaction: Transaction,
  challengeId: string,
): Promise<{ userId: string; value: number }[]> {
  return transaction.queryRows(sql`
    UPDATE challenge_members m SET is_winner = true
    FROM leaderboards l JOIN leaderboard_entries e ON e.leaderboard_id = l.id
    WHERE l.key = ${getLeaderboardKey(challengeId)} AND e.value IS NOT NULL
      AND e.sort_key = (SELECT min(sort_key) FROM leaderboard_entries WHERE leaderboard_id = l.id)
      AND m.challenge_id = ${challengeId} AND m.user_id = e.user_id
    RETURNING m.user_id, e.value`);
}

export async function listParticipantIds(
  executor: Executor,
  challengeId: string,
  filter: { userIds?: string[]; isUnmuted?: boolean } = {},
): Promise<string[]> {
  const rows = await executor.queryRows<MemberKey>(sql`
    SELECT user_id FROM challenge_members WHERE challenge_id = ${challengeId} AND status = 'joined'
      ${filter.userIds ? sql`AND user_id = ANY (${filter.userIds})` : empty}
      ${filter.isUnmuted ? sql`AND NOT is_muted` : empty}`);
  return rows.map(({ userId }) => userId);
}

/** Lists the other participants, in the order in which they joined, up to the limit of one invitation request. */
export async function listReinvitableIds(
  executor: Executor,
  { challengeId, userId }: MemberKey,
): Promise<string[]> {
  const rows = await executor.queryRows<MemberKey>(sql`
    SELECT user_id FROM challenge_members WHERE challenge_id = ${challengeId} AND status = 'joined' AND user_id <> ${userId}
    ORDER BY status_changed_at, user_id LIMIT ${LIMITS.inviteeCount}`);
  return rows.map((row) => row.userId);
}

/** The owner lists every invitation; another viewer lists only those that they sent. */
export function listMembers(
  executor: Executor,
  viewerId: string,
  challenge: Challenge,
  { status, cursor }: MemberListQuery,
): Promise<{ user: UserSummaryRow; statusChangedAt: Date }[]> {
  const isLimitedToOwnInvitations = status !== 'joined' && viewerId !== challenge.ownerId;
  return executor.queryRows(sql`
    SELECT m.status_changed_at, (SELECT ${selectUserSummary('u')} FROM users u WHERE u.id = m.user_id) AS user
    FROM challenge_members m
    WHERE m.challenge_id = ${challenge.id} AND m.status = ${status} AND ${isNotBlocked(viewerId, 'm.user_id')}
      ${isLimitedToOwnInvitations ? sql`AND m.inviter_id = ${viewerId}` : empty}
      ${cursor ? sql`AND (m.status_changed_at, m.user_id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY m.status_changed_at, m.user_id LIMIT ${PAGE_QUERY_LIMIT}`);
}
