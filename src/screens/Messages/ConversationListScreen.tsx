import { useState } from 'react';
import { EmptyState, Header, IconButton, PagedList, Screen } from '../../components/ui';
import { useConversationList } from '../../hooks/useMessages';
import type { ScreenProps } from '../../routes';
import { ConversationRow } from './components/ConversationRow';
import { RecipientSheet } from './components/RecipientSheet';

export function ConversationListScreen({ navigation }: ScreenProps<'ConversationList'>) {
  const conversations = useConversationList();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  return (
    <Screen
      header={
        <Header title="Messages">
          <IconButton icon="create-outline" label="New message" onPress={openPicker} />
        </Header>
      }
    >
      <PagedList
        query={conversations}
        getKey={({ id }) => id}
        renderItem={(conversation) => (
          <ConversationRow
            conversation={conversation}
            onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
          />
        )}
        empty={
          <EmptyState
            icon="chatbubbles"
            sports={['tennis', 'run', 'padel']}
            title="No messages yet"
            message="Fix a time for a game, or find company for a long run."
            action={{ label: 'Write a message', icon: 'create-outline', onPress: openPicker }}
          />
        }
      />
      <RecipientSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(userId) => navigation.navigate('Conversation', { userId })}
      />
    </Screen>
  );
}
