import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useAccount, useService } from '../../hooks/useAccount';
import { useGateways, useOpenPath, useToast } from '../../hooks/useAppContext';
import { useMediaService } from '../../hooks/useMedia';
import { MessageOutboxContext } from '../../hooks/useMessages';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { useSubscription } from '../../hooks/useSubscription';
import type { ApiSchemas } from '../../services/api.types';
import { messageKeys, receiveMessage } from '../../services/messageCache';
import { createMessagesService } from '../../services/messages.service';
import { MessageOutbox } from '../../store/messageOutbox.store';

/** Runs the account's outbox, and keeps the cached conversations current from the socket. */
export function MessagesProvider({ children }: PropsWithChildren) {
  const { socket } = useAccount();
  const queryClient = useQueryClient();
  const outbox = useRunningOutbox();
  const refreshConversations = () =>
    void queryClient.invalidateQueries({ queryKey: messageKeys.conversations });

  useSocketEvent<ApiSchemas['Message']>(
    'message:new',
    (message) => void receiveMessage(queryClient, message),
  );
  useSocketEvent('message:read', refreshConversations);
  // Also the first connection can follow a screen's request, and a message can arrive in between.
  useSubscription(socket.connect$, () => {
    void outbox.flushEntries();
    void queryClient.invalidateQueries({ queryKey: messageKeys.threads });
    refreshConversations();
  });

  return <MessageOutboxContext value={outbox}>{children}</MessageOutboxContext>;
}

function useRunningOutbox(): MessageOutbox {
  const { userId } = useAccount();
  const { storage } = useGateways();
  const { uploadMedia } = useMediaService();
  const { sendMessage } = useService(createMessagesService);
  const queryClient = useQueryClient();
  const showToast = useToast();
  const openPath = useOpenPath();
  const [outbox] = useState(
    () =>
      new MessageOutbox({
        userId,
        storage,
        uploadMedia,
        sendMessage,
        isOnline: () => onlineManager.isOnline(),
        onSent: (message) => void receiveMessage(queryClient, message),
        onRefused: ({ conversationId }) => {
          void queryClient.invalidateQueries({ queryKey: messageKeys.conversations });
          const isThreadOpen = queryClient
            .getQueryCache()
            .find({ queryKey: messageKeys.getThreadKey(conversationId) })
            ?.isActive();
          if (isThreadOpen) return;
          showToast({
            message: "A message wasn't sent.",
            tone: 'error',
            action: { label: 'View', onPress: () => openPath(`/messages/${conversationId}`) },
          });
        },
      }),
  );

  useEffect(() => {
    outbox.start();
    const unsubscribe = onlineManager.subscribe(() => void outbox.flushEntries());
    return () => {
      unsubscribe();
      outbox.stop();
    };
  }, [outbox]);
  return outbox;
}
