import { getFirstName } from '@outdo/domain';
import { useMemo, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { MediaViewer } from '../../components/media';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  Header,
  Notice,
  QueryView,
  Screen,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useConversation, useOutboxEntries, useReadReceipt, useThread } from '../../hooks/useMessages';
import type { Media } from '../../models/media.model';
import type { Conversation } from '../../models/message.model';
import type { ScreenProps } from '../../routes';
import { hasErrorCode } from '../../services/ApiError';
import { colors, spacing } from '../../theme';
import { ConversationHeader } from './components/ConversationHeader';
import { MessageComposer } from './components/MessageComposer';
import { MessageList } from './components/MessageList';
import { ThreadSkeleton } from './components/ThreadSkeleton';
import { createThreadRows, type ThreadRow } from './threadRows';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { data: conversation, error, refetch } = useConversation(route.params);
  if (!conversation) {
    return (
      <Screen header={<Header />}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ThreadSkeleton />}
      </Screen>
    );
  }
  // A closed conversation stays on screen from the cache, so that a refused message shows its reason.
  const isRemoved = hasErrorCode(error, 'not_found');
  const isClosed = conversation.hasDeletedPartner || isRemoved;
  const footer = isClosed ? (
    <Column flex={1}>
      <Notice icon="lock-closed" message="This conversation is closed." />
    </Column>
  ) : (
    <MessageComposer conversationId={conversation.id} />
  );
  return (
    <Screen key={conversation.id} header={<ConversationHeader conversation={conversation} />} footer={footer}>
      <Thread conversation={conversation} isRemoved={isRemoved} />
    </Screen>
  );
}

/** @param isRemoved The server no longer has the conversation for the viewer, so its cached messages are hidden. */
function Thread({ conversation, isRemoved }: { conversation: Conversation; isRemoved: boolean }) {
  const { userId } = useAccount();
  const { query, olderPage, loadOlderMessages } = useThread(conversation);
  const outboxEntries = useOutboxEntries(conversation.id);
  const [openedMedia, setOpenedMedia] = useState<Media[]>([]);
  const messages = isRemoved ? undefined : query.data?.messages;
  const rows = useMemo(
    () => createThreadRows(conversation, messages ?? [], outboxEntries, userId),
    [conversation, messages, outboxEntries, userId],
  );
  useReadReceipt(
    conversation.id,
    messages?.filter(({ senderId }) => senderId !== userId).at(-1)?.sequenceNumber,
  );

  if (rows.length === 0) {
    return (
      <QueryView query={query} skeleton={<ThreadSkeleton />}>
        {() => <EmptyThread conversation={conversation} />}
      </QueryView>
    );
  }
  const header = (
    <Column justify="center" style={{ minHeight: spacing.xxl }}>
      {olderPage.isPending && <ActivityIndicator aria-label="Loading" color={colors.accent} />}
      {olderPage.isError && (
        <Button
          label="Couldn't load earlier messages. Retry"
          variant="text"
          isSmall
          onPress={loadOlderMessages}
        />
      )}
    </Column>
  );
  return (
    <>
      <MessageList
        rows={rows}
        header={header}
        isSenderShown={conversation.match !== null}
        onStartReached={loadOlderMessages}
        onOpenImage={(row) => setOpenedMedia(listRowMedia(row))}
      />
      <MediaViewer
        media={openedMedia}
        initialIndex={openedMedia.length > 0 ? 0 : null}
        onClose={() => setOpenedMedia([])}
      />
    </>
  );
}

function listRowMedia({ id, image }: ThreadRow): Media[] {
  if (!image) return [];
  return [
    {
      id,
      type: 'photo',
      url: image.url,
      thumbnailUrl: image.url,
      w: image.aspectRatio,
      h: 1,
      durationS: null,
    },
  ];
}

function EmptyThread({ conversation: { match, title } }: { conversation: Conversation }) {
  return (
    <EmptyState
      isCompact
      icon="chatbubbles"
      title={match ? 'Plan the game' : `Say hi to ${getFirstName(title)}`}
      message={
        match ? 'Everyone in this match sees what you write here.' : 'Only the two of you see these messages.'
      }
    />
  );
}
