import type { QueryClient } from '@tanstack/react-query';
import type { ApiSchemas } from './api.types';
import type { MessagesService } from './messages.service';

/** Older threads load again, because image URLs expire. */
const MAX_THREAD_AGE_MS = 3600_000;

type MessageJson = ApiSchemas['Message'];

/** The loaded part of a conversation. It misses no message between its first and its last. */
export interface ThreadJson {
  /** Oldest first. */
  messages: MessageJson[];
  olderCursor: string | null;
  loadedAtMs: number;
  /** The conversation's members at `loadedAtMs`. */
  memberIds: string[];
}

export const messageKeys = {
  conversations: ['conversations'],
  conversationList: ['conversations', 'list'],
  unreadCount: ['conversations', 'unreadCount'],
  threads: ['messages'],
  getConversationKey: (target: object) => ['conversations', 'detail', target],
  getThreadKey: (conversationId: string) => ['messages', conversationId],
};

function getLastSequenceNumber(thread: ThreadJson): number {
  return thread.messages.at(-1)?.sequenceNumber ?? 0;
}

function mergeMessages(thread: ThreadJson, newMessages: MessageJson[]): ThreadJson {
  const messagesById = new Map([...thread.messages, ...newMessages].map((message) => [message.id, message]));
  return {
    ...thread,
    messages: [...messagesById.values()].sort((left, right) => left.sequenceNumber - right.sequenceNumber),
  };
}

/** A block or an account deletion takes a member out of the conversation, with their messages. */
export function hasSameMembers(thread: Pick<ThreadJson, 'memberIds'>, memberIds: string[]): boolean {
  return (
    thread.memberIds.length === memberIds.length && memberIds.every((id) => thread.memberIds.includes(id))
  );
}

/** Fetches the messages after the last cached one, or the newest page if there is no recent cache. */
export async function fetchThread(
  queryClient: QueryClient,
  service: MessagesService,
  { id: conversationId, memberIds }: Pick<ApiSchemas['Conversation'], 'id' | 'memberIds'>,
): Promise<ThreadJson> {
  const getCachedThread = () =>
    queryClient.getQueryData<ThreadJson>(messageKeys.getThreadKey(conversationId));
  const cachedThread = getCachedThread();
  if (!cachedThread || Date.now() - cachedThread.loadedAtMs > MAX_THREAD_AGE_MS) {
    const { items, nextCursor } = await service.listMessages(conversationId, {});
    return mergeMessages({ messages: [], olderCursor: nextCursor, loadedAtMs: Date.now(), memberIds }, items);
  }

  const afterSequenceNumber = getLastSequenceNumber(cachedThread);
  const missedMessages: MessageJson[] = [];
  let cursor: string | undefined;
  do {
    const page = await service.listMessages(conversationId, { afterSequenceNumber, cursor });
    missedMessages.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  // The socket or an older page may have extended the cache during the requests.
  return mergeMessages(getCachedThread() ?? cachedThread, missedMessages);
}

export async function fetchOlderMessages(
  queryClient: QueryClient,
  service: MessagesService,
  conversationId: string,
  cursor: string,
): Promise<void> {
  const { items, nextCursor } = await service.listMessages(conversationId, { cursor });
  queryClient.setQueryData<ThreadJson>(messageKeys.getThreadKey(conversationId), (thread) =>
    thread?.olderCursor === cursor ? { ...mergeMessages(thread, items), olderCursor: nextCursor } : thread,
  );
}

/** Appends a message that directly follows the cached ones. After a gap, the thread catches up instead. */
export async function receiveMessage(queryClient: QueryClient, message: MessageJson): Promise<void> {
  const queryKey = messageKeys.getThreadKey(message.conversationId);
  const state = queryClient.getQueryState<ThreadJson>(queryKey);
  void queryClient.invalidateQueries({ queryKey: messageKeys.conversations });

  if (state?.data && message.sequenceNumber <= getLastSequenceNumber(state.data) + 1) {
    queryClient.setQueryData(queryKey, mergeMessages(state.data, [message]));
    if (!state.isInvalidated && state.fetchStatus === 'idle') return;
  }
  // A request in flight may predate the message, and invalidation alone does not restart a first load.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
