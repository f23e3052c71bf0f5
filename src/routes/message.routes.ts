export type MessageRoutes = {
  ConversationList: undefined;
  Conversation: { conversationId: string } | { userId: string } | { matchId: string };
};
