import sql, { empty } from 'sql-template-tag';
import type { Executor } from '../common/database';
import { PAGE_QUERY_LIMIT } from '../common/pagination';
import { isNotBlocked } from '../common/visibility.sql';
import { type MediaRow, selectMedia } from '../media/media.sql';
import { selectUserSummary, type UserSummaryRow } from '../users/user.sql';
import type { MessageQuery } from './dto/message.dto';
import type { Message } from './entities/message.entity';

export type MessageRow = Message & { sender: UserSummaryRow; image: MediaRow | null };

export interface ReadPosition {
  userId: string;
  lastReadSequenceNumber: number;
}

const messageColumns = sql`m.*,
  (SELECT ${selectUserSummary('sender')} FROM users sender WHERE sender.id = m.sender_id) AS sender,
  (SELECT ${selectMedia('media')} FROM media WHERE media.id = m.media_id) AS image`;

export function findMessage(executor: Executor, messageId: string): Promise<MessageRow | undefined> {
  return executor.queryFirst(sql`SELECT ${messageColumns} FROM messages m WHERE m.id = ${messageId}`);
}

/** Returns undefined if the id is taken. */
export function insertMessage(executor: Executor, message: Message): Promise<MessageRow | undefined> {
  const { id, conversationId, sequenceNumber, senderId, text, mediaId, sentAt } = message;
  return executor.queryFirst(sql`
    INSERT INTO messages AS m (id, conversation_id, sequence_number, sender_id, text, media_id, sent_at)
    VALUES (${id}, ${conversationId}, ${sequenceNumber}, ${senderId}, ${text}, ${mediaId}, ${sentAt})
    ON CONFLICT (id) DO NOTHING RETURNING ${messageColumns}`);
}

export function listMessages(
  executor: Executor,
  viewerId: string,
  conversationId: string,
  { afterSequenceNumber, cursor }: MessageQuery,
): Promise<MessageRow[]> {
  const range =
    afterSequenceNumber === undefined
      ? sql`${cursor === undefined ? empty : sql`AND m.sequence_number < ${cursor}`} ORDER BY m.sequence_number DESC`
      : sql`AND m.sequence_number > ${cursor ?? afterSequenceNumber} ORDER BY m.sequence_number`;
  return executor.queryRows(sql`
    SELECT ${messageColumns} FROM messages m
    WHERE m.conversation_id = ${conversationId} AND ${isNotBlocked(viewerId, 'm.sender_id')}
    ${range} LIMIT ${PAGE_QUERY_LIMIT}`);
}

export function listReadPositions(
  executor: Executor,
  conversationId: string,
  userIds: string[],
): Promise<ReadPosition[]> {
  return executor.queryRows(sql`
    SELECT user_id, last_read_sequence_number FROM conversation_members
    WHERE conversation_id = ${conversationId} AND user_id = ANY (${userIds})`);
}

/** Deletes the messages that the user sent. Returns the ids of their images. */
export async function deleteUserMessages(executor: Executor, userId: string): Promise<string[]> {
  const rows = await executor.queryRows<{ mediaId: string }>(sql`
    WITH deleted AS (DELETE FROM messages WHERE sender_id = ${userId} RETURNING media_id)
    SELECT media_id FROM deleted WHERE media_id IS NOT NULL`);
  return rows.map(({ mediaId }) => mediaId);
}
