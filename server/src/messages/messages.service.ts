import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import { ConflictError, ForbiddenError, NotFoundError } from '../common/errors';
import { createPage, type Page } from '../common/pagination';
import type { MediaService } from '../media/media.service';
import {
  deleteEmptyConversations,
  findAccess,
  lockConversation,
  recordLastMessage,
  removeUserFromPairs,
} from './conversations.repository';
import type { MessageDto, MessageQuery, NewMessage } from './dto/message.dto';
import { toMessage } from './message.mapper';
import {
  deleteUserMessages,
  findMessage,
  insertMessage,
  listMessages,
  listReadPositions,
} from './messages.repository';

export class MessagesService {
  constructor(
    private readonly context: Context,
    private readonly media: MediaService,
  ) {}

  async listMessages(
    viewerId: string,
    conversationId: string,
    query: MessageQuery,
  ): Promise<Page<MessageDto>> {
    const { database, mediaUrls } = this.context;
    const access = await findAccess(database, viewerId, conversationId);
    if (!access?.isVisible) throw new NotFoundError('conversation', conversationId);
    const [rows, readPositions] = await Promise.all([
      listMessages(database, viewerId, conversationId, query),
      listReadPositions(database, conversationId, access.audienceIds),
    ]);
    return createPage(
      rows,
      (row) => row.sequenceNumber,
      (row) => toMessage(row, readPositions, mediaUrls),
    );
  }

  sendMessage(
    senderId: string,
    conversationId: string,
    { id, text, mediaId = null }: NewMessage,
  ): Promise<{ message: MessageDto; isNew: boolean }> {
    const { database, clock, mediaUrls, realtime } = this.context;
    return database.runTransaction(async (transaction) => {
      const access = await lockConversation(transaction, senderId, conversationId);
      if (!access?.isVisible && !access?.isInPair) throw new NotFoundError('conversation', conversationId);

      const storedRow = await findMessage(transaction, id);
      if (storedRow?.senderId === senderId && storedRow.conversationId === conversationId) {
        const readPositions = await listReadPositions(transaction, conversationId, access.audienceIds);
        return { message: toMessage(storedRow, readPositions, mediaUrls), isNew: false };
      }
      if (!access.isVisible || access.hasDeletedPartner) {
        throw new ForbiddenError('conversation_closed', `conversation ${conversationId} accepts no messages`);
      }

      if (mediaId) await this.media.attachPhoto(transaction, senderId, mediaId);
      const sequenceNumber = access.lastSequenceNumber + 1;
      const row = await insertMessage(transaction, {
        id,
        conversationId,
        sequenceNumber,
        senderId,
        text,
        mediaId,
        sentAt: clock.getCurrentDate(),
      });
      if (!row) throw new ConflictError('message_id_taken', `id ${id} belongs to another message`);
      await recordLastMessage(transaction, row, access.audienceIds);

      const message = toMessage(row, [], mediaUrls);
      realtime.emitToUsers(transaction, access.audienceIds, 'message:new', message);
      return { message, isNew: true };
    });
  }

  /** Other athletes keep the messages that they wrote. A direct conversation without any is deleted. */
  async deleteUserMessages(transaction: Transaction, userId: string): Promise<void> {
    const conversationIds = await removeUserFromPairs(transaction, userId);
    const mediaIds = await deleteUserMessages(transaction, userId);
    await deleteEmptyConversations(transaction, conversationIds);
    await this.media.deleteMedia(transaction, mediaIds);
  }
}
