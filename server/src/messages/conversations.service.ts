import type { Context } from '../common/context';
import { NotFoundError, ValidationError } from '../common/errors';
import { createPage, type InstantCursor, type Page } from '../common/pagination';
import type { UsersService } from '../users/users.service';
import {
  advanceReadPosition,
  countUnreadMessages,
  findAccess,
  findConversation,
  listConversations,
  upsertDirectConversation,
  upsertMatchConversation,
} from './conversations.repository';
import type { ConversationDto, ConversationTarget } from './dto/message.dto';
import { toConversation } from './message.mapper';

export class ConversationsService {
  constructor(
    private readonly context: Context,
    private readonly users: UsersService,
  ) {}

  async openConversation(userId: string, target: ConversationTarget): Promise<ConversationDto> {
    const { id } =
      'userId' in target
        ? await this.openDirectConversation(userId, target.userId)
        : await this.openMatchConversation(userId, target.matchId);
    return this.getConversation(userId, id);
  }

  async getConversation(viewerId: string, conversationId: string): Promise<ConversationDto> {
    const row = await findConversation(this.context.database, viewerId, conversationId);
    if (!row) throw new NotFoundError('conversation', conversationId);
    return toConversation(row, viewerId, this.context.mediaUrls);
  }

  async listConversations(viewerId: string, cursor: InstantCursor): Promise<Page<ConversationDto>> {
    return createPage(
      await listConversations(this.context.database, viewerId, cursor),
      (row) => [row.lastMessageAt, row.id],
      (row) => toConversation(row, viewerId, this.context.mediaUrls),
    );
  }

  countUnread(userId: string): Promise<{ unreadCount: number }> {
    return countUnreadMessages(this.context.database, userId);
  }

  /** A `sequenceNumber` beyond the last message marks only the existing ones. */
  async markRead(userId: string, conversationId: string, sequenceNumber: number): Promise<void> {
    await this.context.database.runTransaction(async (transaction) => {
      const access = await findAccess(transaction, userId, conversationId);
      if (!access?.isVisible) throw new NotFoundError('conversation', conversationId);
      const position = {
        conversationId,
        userId,
        sequenceNumber: Math.min(sequenceNumber, access.lastSequenceNumber),
      };
      if (await advanceReadPosition(transaction, position)) {
        this.context.realtime.emitToUsers(transaction, access.audienceIds, 'message:read', position);
      }
    });
  }

  private async openDirectConversation(userId: string, otherUserId: string): Promise<{ id: string }> {
    if (userId === otherUserId) throw new ValidationError({ userId: 'must not be the own user id' });
    await this.users.getVisibleUser(userId, otherUserId);
    return upsertDirectConversation(this.context.database, userId, otherUserId);
  }

  private async openMatchConversation(userId: string, matchId: string): Promise<{ id: string }> {
    const conversation = await upsertMatchConversation(this.context.database, userId, matchId);
    if (!conversation) throw new NotFoundError('match', matchId);
    return conversation;
  }
}
