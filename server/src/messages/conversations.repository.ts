import type { Sport } from '@outdo/domain';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Executor, Transaction } from '../common/database';
import { type InstantCursor, PAGE_QUERY_LIMIT } from '../common/pagination';
import { isNotBlocked } from '../common/visibility.sql';
import { selectUserSummary, type UserSummaryRow } from '../users/user.sql';
import { isConversationVisibleTo, isUnreadBy, selectMemberIds, selectPlayerIds } from './conversation.sql';
import type { ConversationDto } from './dto/message.dto';

export interface ConversationRow extends Pick<
  ConversationDto,
  'id' | 'lastMessage' | 'lastMessageAt' | 'unreadCount'
> {
  otherMembers: { user: UserSummaryRow; lastReadSequenceNumber: number }[];
  match: { id: string; sport: Sport; scheduledAt: string } | null;
}

/** The columns of `ConversationRow`, for conversation `c` and the viewer's `member` row. */
function selectConversationColumns(viewerId: string): Sql {
  return sql`c.id, member.last_message_at,
    (SELECT coalesce(json_agg(json_build_object('user', ${selectUserSummary('u')},
        'lastReadSequenceNumber', coalesce(other.last_read_sequence_number, 0)) ORDER BY u.search_name, u.id), '[]')
      FROM users u LEFT JOIN conversation_members other ON other.conversation_id = c.id AND other.user_id = u.id
      WHERE u.id = ANY (ARRAY(${selectMemberIds})) AND u.id <> ${viewerId} AND ${isNotBlocked(viewerId, 'u.id')}) AS other_members,
    (SELECT json_build_object('id', id, 'sport', sport, 'scheduledAt', scheduled_at) FROM matches WHERE id = c.match_id) AS match,
    (SELECT json_build_object('senderId', m.sender_id, 'text', m.text,
        'senderName', (SELECT display_name FROM users WHERE id = m.sender_id))
      FROM messages m WHERE m.conversation_id = c.id AND ${isNotBlocked(viewerId, 'm.sender_id')}
      ORDER BY m.sequence_number DESC LIMIT 1) AS last_message,
    (SELECT count(*) FROM messages m WHERE ${isUnreadBy(viewerId)}) AS unread_count`;
}

export function findConversation(
  executor: Executor,
  viewerId: string,
  conversationId: string,
): Promise<ConversationRow | undefined> {
  return executor.queryFirst(sql`
    SELECT ${selectConversationColumns(viewerId)} FROM conversations c
    LEFT JOIN conversation_members member ON member.conversation_id = c.id AND member.user_id = ${viewerId}
    WHERE c.id = ${conversationId} AND ${isConversationVisibleTo(viewerId)}`);
}

export function listConversations(
  executor: Executor,
  viewerId: string,
  cursor: InstantCursor,
): Promise<ConversationRow[]> {
  return executor.queryRows(sql`
    SELECT ${selectConversationColumns(viewerId)}
    FROM conversation_members member JOIN conversations c ON c.id = member.conversation_id
    WHERE member.user_id = ${viewerId} AND member.last_message_at IS NOT NULL AND ${isConversationVisibleTo(viewerId)}
      ${cursor ? sql`AND (member.last_message_at, member.conversation_id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY member.last_message_at DESC, member.conversation_id DESC LIMIT ${PAGE_QUERY_LIMIT}`);
}

export function countUnreadMessages(executor: Executor, viewerId: string): Promise<{ unreadCount: number }> {
  return executor.queryOne(sql`
    SELECT coalesce(sum((SELECT count(*) FROM messages m WHERE ${isUnreadBy(viewerId)})), 0)::integer AS unread_count
    FROM conversation_members member JOIN conversations c ON c.id = member.conversation_id
    WHERE member.user_id = ${viewerId} AND member.last_message_at IS NOT NULL
      AND c.last_sequence_number > member.last_read_sequence_number AND ${isConversationVisibleTo(viewerId)}`);
}

// The no-op updates make RETURNING yield the row that a concurrent request inserted.

export function upsertDirectConversation(
  executor: Executor,
  userId: string,
  otherUserId: string,
): Promise<{ id: string }> {
  return executor.queryOne(sql`
    INSERT INTO conversations AS c (lower_user_id, higher_user_id)
    VALUES (least(${userId}::uuid, ${otherUserId}::uuid), greatest(${userId}::uuid, ${otherUserId}::uuid))
    ON CONFLICT (lower_user_id, higher_user_id) DO UPDATE SET last_sequence_number = c.last_sequence_number RETURNING id`);
}

/** Returns undefined unless the user plays in the match. */
export function upsertMatchConversation(
  executor: Executor,
  userId: string,
  matchId: string,
): Promise<{ id: string } | undefined> {
  return executor.queryFirst(sql`
    INSERT INTO conversations AS c (match_id)
    SELECT id FROM matches WHERE id = ${matchId} AND ${userId} IN (${selectPlayerIds('matches.id')})
    ON CONFLICT (match_id) DO UPDATE SET last_sequence_number = c.last_sequence_number RETURNING id`);
}

interface ConversationAccess {
  /** The viewer is a member and no block closes the conversation. */
  isVisible: boolean;
  isInPair: boolean;
  /** The conversation is direct, and one of its two accounts is deleted. */
  hasDeletedPartner: boolean;
  lastSequenceNumber: number;
  /** The members without a block to the viewer, and the viewer. */
  audienceIds: string[];
}

function selectAccess(viewerId: string, conversationId: string): Sql {
  return sql`SELECT c.last_sequence_number, ${isConversationVisibleTo(viewerId)} AS is_visible,
      coalesce(${viewerId}::uuid IN (c.lower_user_id, c.higher_user_id), false) AS is_in_pair,
      num_nulls(c.lower_user_id, c.higher_user_id) = 1 AS has_deleted_partner,
      ARRAY(SELECT user_id FROM (${selectMemberIds}) members WHERE ${isNotBlocked(viewerId, 'members.user_id')}) AS audience_ids
    FROM conversations c WHERE c.id = ${conversationId}`;
}

export function findAccess(
  executor: Executor,
  viewerId: string,
  conversationId: string,
): Promise<ConversationAccess | undefined> {
  return executor.queryFirst(selectAccess(viewerId, conversationId));
}

/** The row lock makes sequence numbers commit in order, so that a catch-up skips no message. */
export function lockConversation(
  transaction: Transaction,
  viewerId: string,
  conversationId: string,
): Promise<ConversationAccess | undefined> {
  return transaction.queryFirst(sql`${selectAccess(viewerId, conversationId)} FOR NO KEY UPDATE OF c`);
}

export async function recordLastMessage(
  transaction: Transaction,
  message: { conversationId: string; sequenceNumber: number; sentAt: Date },
  memberIds: string[],
): Promise<void> {
  await transaction.execute(sql`
    WITH updated AS (UPDATE conversations SET last_sequence_number = ${message.sequenceNumber} WHERE id = ${message.conversationId})
    INSERT INTO conversation_members (conversation_id, user_id, last_message_at)
    SELECT ${message.conversationId}, unnest(${memberIds}::uuid[]), ${message.sentAt}
    ON CONFLICT (conversation_id, user_id) DO UPDATE SET last_message_at = excluded.last_message_at`);
}

/** Returns whether the position moved. It never moves back. */
export async function advanceReadPosition(
  executor: Executor,
  position: { conversationId: string; userId: string; sequenceNumber: number },
): Promise<boolean> {
  const rowCount = await executor.execute(sql`
    INSERT INTO conversation_members AS member (conversation_id, user_id, last_read_sequence_number)
    VALUES (${position.conversationId}, ${position.userId}, ${position.sequenceNumber})
    ON CONFLICT (conversation_id, user_id) DO UPDATE SET last_read_sequence_number = excluded.last_read_sequence_number
    WHERE member.last_read_sequence_number < excluded.last_read_sequence_number`);
  return rowCount > 0;
}

/** Clears the user's side of each direct conversation, and returns the ids of those conversations. */
export async function removeUserFromPairs(executor: Executor, userId: string): Promise<string[]> {
  const rows = await executor.queryRows<{ id: string }>(sql`
    UPDATE conversations
    SET lower_user_id = nullif(lower_user_id, ${userId}), higher_user_id = nullif(higher_user_id, ${userId})
    WHERE lower_user_id = ${userId} OR higher_user_id = ${userId} RETURNING id`);
  return rows.map(({ id }) => id);
}

export async function deleteEmptyConversations(executor: Executor, conversationIds: string[]): Promise<void> {
  await executor.execute(sql`
    DELETE FROM conversations c
    WHERE c.id = ANY (${conversationIds}) AND NOT EXISTS (SELECT FROM messages WHERE conversation_id = c.id)`);
}
