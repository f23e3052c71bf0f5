import type { MediaUrls } from '../common/media-urls';
import { toUserSummary } from '../users/user.mapper';
import type { ConversationRow } from './conversations.repository';
import type { ConversationDto, MessageDto } from './dto/message.dto';
import type { MessageRow, ReadPosition } from './messages.repository';

export function toConversation(
  row: ConversationRow,
  viewerId: string,
  mediaUrls: MediaUrls,
): ConversationDto {
  return {
    ...row,
    memberIds: [viewerId, ...row.otherMembers.map(({ user }) => user.id)],
    otherMembers: row.otherMembers.map(({ user, lastReadSequenceNumber }) => ({
      ...toUserSummary(user, mediaUrls),
      lastReadSequenceNumber,
    })),
    match: row.match && { ...row.match, scheduledAt: new Date(row.match.scheduledAt) },
  };
}

export function toMessage(row: MessageRow, readPositions: ReadPosition[], mediaUrls: MediaUrls): MessageDto {
  const { id, conversationId, sequenceNumber, senderId, text, sentAt, image } = row;
  return {
    id,
    conversationId,
    sequenceNumber,
    senderId,
    text,
    sentAt,
    sender: toUserSummary(row.sender, mediaUrls),
    imageUrl: image && mediaUrls.createUrl(image.id, 'display'),
    imageAspectRatio: image && image.width / image.height,
    readBy: readPositions
      .filter((position) => position.userId !== senderId && position.lastReadSequenceNumber >= sequenceNumber)
      .map(({ userId }) => userId),
  };
}
