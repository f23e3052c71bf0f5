import { Conversation, ConversationMember } from './conversation.entity';
import { Message } from './message.entity';

export const messageEntities = [Conversation, ConversationMember, Message];
