import { getFirstName } from '@outdo/domain';
import { Column, CountBadge, Row, Text, Touchable } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useOutboxEntries } from '../../../hooks/useMessages';
import type { Conversation } from '../../../models/message.model';
import type { OutboxEntry } from '../../../store/messageOutbox.store';
import { colors, spacing } from '../../../theme';
import { formatTimeAgo } from '../../../utils/dates';
import { ConversationAvatar } from './ConversationAvatar';

function createPreview(
  { lastMessage, match }: Conversation,
  unsentEntry: OutboxEntry | undefined,
  viewerId: string,
): string {
  if (unsentEntry)
    return `${unsentEntry.refusalReason ? 'Not sent' : 'Sending'}: ${unsentEntry.text || 'Photo'}`;
  if (!lastMessage) return 'No messages';
  const text = lastMessage.text || 'Photo';
  if (lastMessage.senderId === viewerId) return `You: ${text}`;
  return match ? `${getFirstName(lastMessage.senderName)}: ${text}` : text;
}

export function ConversationRow({
  conversation,
  onPress,
}: {
  conversation: Conversation;
  onPress: () => void;
}) {
  const { title, unreadCount, lastMessageAt } = conversation;
  const unsentEntry = useOutboxEntries(conversation.id).at(-1);
  const preview = createPreview(conversation, unsentEntry, useAccount().userId);
  const isUnread = unreadCount > 0;
  const previewColor = isUnread ? colors.text : colors.textSecondary;
  return (
    <Touchable
      aria-label={isUnread ? `${title}, ${unreadCount} unread, ${preview}` : `${title}, ${preview}`}
      onPress={onPress}
    >
      <Row gap={spacing.md} style={{ paddingVertical: 10 }}>
        <ConversationAvatar conversation={conversation} size={52} />
        <Column flex={1} gap={2}>
          <Row gap={spacing.sm}>
            <Text variant="bodyStrong" numberOfLines={1} style={{ flex: 1 }}>
              {title}
            </Text>
            {lastMessageAt && (
              <Text variant="secondary" color={isUnread ? colors.accent : undefined}>
                {formatTimeAgo(lastMessageAt)}
              </Text>
            )}
          </Row>
          <Row gap={spacing.sm}>
            <Text
              variant={isUnread ? 'secondaryStrong' : 'secondary'}
              color={unsentEntry?.refusalReason ? colors.error : previewColor}
              numberOfLines={1}
              style={{ flex: 1 }}
            >
              {preview}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}
