import type { Context } from '../common/context';
import type { MediaModule } from '../media/media.module';
import type { UsersModule } from '../users/users.module';
import { ConversationsService } from './conversations.service';
import { createMessageRoutes } from './messages.controller';
import { MessagesService } from './messages.service';

export function createMessagesModule(
  context: Context,
  { users, media }: { users: UsersModule; media: MediaModule },
) {
  const conversations = new ConversationsService(context, users.service);
  const service = new MessagesService(context, media.service);
  users.service.onUserDeactivated.addHandler((transaction, { userId }) =>
    service.deleteUserMessages(transaction, userId),
  );
  return { service, conversations, routes: createMessageRoutes(conversations, service) };
}
