import { ConversationListScreen } from '../../screens/Messages/ConversationListScreen';
import { ConversationScreen } from '../../screens/Messages/ConversationScreen';
import type { ScreenDefinitions } from './ScreenDefinitions';

export const messageScreens: ScreenDefinitions = {
  ConversationList: { component: ConversationListScreen, path: 'messages' },
  Conversation: { component: ConversationScreen, path: 'messages/:conversationId' },
};
