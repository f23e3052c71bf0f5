import { useIsFocused } from '@react-navigation/native';
import { focusManager, type InfiniteData, useMutation, useQueryClient } from '@tanstack/react-query';
import { plainToInstance } from 'class-transformer';
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Conversation, Message } from '../models/message.model';
import type { ApiSchemas, Page } from '../services/api.types';
import {
  fetchOlderMessages,
  fetchThread,
  hasSameMembers,
  messageKeys,
  type ThreadJson,
} from '../services/messageCache';
import { createMessagesService } from '../services/messages.service';
import type { MessageOutbox, OutboxEntry } from '../store/messageOutbox.store';
import { createRequiredContext } from './createRequiredContext';
import { useService } from './useAccount';
import { useApiMutation, useModelQuery, useScreenQuery } from './useApi';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery } from './usePagedQuery';

export const [MessageOutboxContext, useMessageOutbox] =
  createRequiredContext<MessageOutbox>('MessageOutboxContext');

export function useOutboxEntries(conversationId: string): OutboxEntry[] {
  return useStore(
    useMessageOutbox().store,
    useShallow(({ entries }) => entries.filter((entry) => entry.conversationId === conversationId)),
  );
}

export function useUnreadMessageCount(): number {
  const service = useService(createMessagesService);
  return (
    useScreenQuery({ queryKey: messageKeys.unreadCount, queryFn: service.countUnread }).data?.unreadCount ?? 0
  );
}

export function useConversationList() {
  return usePagedQuery(Conversation, {
    queryKey: messageKeys.conversationList,
    fetchPage: useService(createMessagesService).listConversations,
  });
}

type ConversationReference = { conversationId: string } | ApiSchemas['ConversationTarget'];

function matchesReference(
  conversation: ApiSchemas['Conversation'],
  reference: ConversationReference,
): boolean {
  if ('conversationId' in reference) return conversation.id === reference.conversationId;
  if ('matchId' in reference) return conversation.match?.id === reference.matchId;
  return !conversation.match && conversation.otherMembers[0]?.id === reference.userId;
}

/** Starts from the cached list's copy, so that a listed conversation also opens offline. */
export function useConversation(reference: ConversationReference) {
  const queryClient = useQueryClient();
  const service = useService(createMessagesService);
  const queryKey = messageKeys.getConversationKey(reference);
  return useModelQuery(Conversation, {
    queryKey,
    queryFn: () => {
      if ('conversationId' in reference) return service.getConversation(reference.conversationId);
      const knownId = queryClient.getQueryData<ApiSchemas['Conversation']>(queryKey)?.id;
      return knownId ? service.getConversation(knownId) : service.openConversation(reference);
    },
    initialData: () =>
      queryClient
        .getQueryData<InfiniteData<Page<ApiSchemas['Conversation']>>>(messageKeys.conversationList)
        ?.pages.flatMap((page) => page.items)
        .find((conversation) => matchesReference(conversation, reference)),
    staleTime: 0,
  });
}

function selectThread({ messages, olderCursor, memberIds }: ThreadJson) {
  return { messages: plainToInstance(Message, messages), olderCursor, memberIds };
}

export function useThread(conversation: Conversation) {
  const conversationId = conversation.id;
  const queryClient = useQueryClient();
  const service = useService(createMessagesService);
  const query = useScreenQuery({
    queryKey: messageKeys.getThreadKey(conversationId),
    queryFn: () => fetchThread(queryClient, service, conversation),
    select: selectThread,
    staleTime: 0,
  });
  const isOutdated = query.data !== undefined && !hasSameMembers(query.data, conversation.memberIds);
  useEffect(() => {
    if (isOutdated) void queryClient.resetQueries({ queryKey: messageKeys.getThreadKey(conversationId) });
  }, [isOutdated, queryClient, conversationId]);

  const olderPage = useMutation({
    mutationFn: (cursor: string) => fetchOlderMessages(queryClient, service, conversationId, cursor),
  });
  const loadOlderMessages = () => {
    if (query.data?.olderCursor && !olderPage.isPending) olderPage.mutate(query.data.olderCursor);
  };
  return { query, olderPage, loadOlderMessages };
}

const subscribeToAppFocus = (listener: () => void) => focusManager.subscribe(listener);

/** Reports the messages up to `sequenceNumber` as read while the screen is in front of the athlete. */
export function useReadReceipt(conversationId: string, sequenceNumber: number | undefined): void {
  const service = useService(createMessagesService);
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const canReport = useIsOnline() && isScreenFocused && isAppFocused;
  const { mutate: markRead } = useApiMutation({
    mutationFn: (readSequenceNumber: number) => service.markRead(conversationId, readSequenceNumber),
    invalidatedKeys: [messageKeys.conversations],
    hasInlineError: true,
  });
  useEffect(() => {
    if (canReport && sequenceNumber !== undefined) markRead(sequenceNumber);
  }, [canReport, markRead, sequenceNumber]);
}
