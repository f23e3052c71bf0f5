import { MINUTE_MS } from '@outdo/domain';
import type { Conversation, Message } from '../../models/message.model';
import type { UserSummary } from '../../models/user.model';
import type { OutboxEntry } from '../../store/messageOutbox.store';
import { formatDay } from '../../utils/dates';

/** Messages of one sender form a group while each follows the last within this time. */
const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

type Delivery =
  | { state: 'sending' }
  | { state: 'refused'; reason: string }
  | { state: 'stored'; label: string; isRead: boolean };

interface ThreadMessage {
  id: string;
  /** Null for the viewer's own message. */
  sender: UserSummary | null;
  text: string;
  image: { url: string; aspectRatio: number } | null;
  sentAt: Date;
  /** Null for a received message. */
  delivery: Delivery | null;
}

export interface ThreadRow extends ThreadMessage {
  /** Set on the first message of each day. */
  dayLabel: string | null;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

function convertMessage(message: Message, conversation: Conversation, viewerId: string): ThreadMessage {
  const { id, text, sentAt, imageUrl, imageAspectRatio } = message;
  const isOwn = message.senderId === viewerId;
  return {
    id,
    text,
    sentAt,
    sender: isOwn ? null : message.sender,
    image: imageUrl ? { url: imageUrl, aspectRatio: imageAspectRatio ?? 1 } : null,
    delivery: isOwn ? { state: 'stored', ...conversation.getReceipt(message.sequenceNumber) } : null,
  };
}

function convertOutboxEntry({ id, text, image, createdAtMs, refusalReason }: OutboxEntry): ThreadMessage {
  return {
    id,
    text,
    sentAt: new Date(createdAtMs),
    sender: null,
    image: image && { url: image.uri, aspectRatio: 1 },
    delivery: refusalReason ? { state: 'refused', reason: refusalReason } : { state: 'sending' },
  };
}

function isSameGroup(earlier: ThreadMessage | undefined, later: ThreadMessage | undefined): boolean {
  if (!earlier || !later) return false;
  return (
    earlier.sender?.id === later.sender?.id &&
    earlier.delivery?.state !== 'refused' &&
    JSON.stringify(earlier.delivery) === JSON.stringify(later.delivery) &&
    isSameDay(earlier.sentAt, later.sentAt) &&
    later.sentAt.getTime() - earlier.sentAt.getTime() <= GROUP_INTERVAL_MS
  );
}

function isSameDay(left: Date, right: Date): boolean {
  return left.toDateString() === right.toDateString();
}

/** Returns the stored messages and then the unsent ones, oldest first. */
export function createThreadRows(
  conversation: Conversation,
  messages: Message[],
  outboxEntries: OutboxEntry[],
  viewerId: string,
): ThreadRow[] {
  // The socket can deliver a message before its request is acknowledged.
  const storedIds = new Set(messages.map(({ id }) => id));
  const threadMessages = [
    ...messages.map((message) => convertMessage(message, conversation, viewerId)),
    ...outboxEntries.filter(({ id }) => !storedIds.has(id)).map(convertOutboxEntry),
  ];
  return threadMessages.map((message, index) => {
    const previousMessage = threadMessages[index - 1];
    return {
      ...message,
      dayLabel:
        previousMessage && isSameDay(previousMessage.sentAt, message.sentAt)
          ? null
          : formatDay(message.sentAt),
      isFirstInGroup: !isSameGroup(previousMessage, message),
      isLastInGroup: !isSameGroup(message, threadMessages[index + 1]),
    };
  });
}
