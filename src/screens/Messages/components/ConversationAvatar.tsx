import { Avatar, Column, SportIcon } from '../../../components/ui';
import type { Conversation } from '../../../models/message.model';
import { sportThemes } from '../../../theme';

export function ConversationAvatar({ conversation, size }: { conversation: Conversation; size: number }) {
  const { match, otherMembers } = conversation;
  if (!match) return <Avatar user={otherMembers[0] ?? null} size={size} />;
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        backgroundColor: sportThemes[match.sport].coverColor,
      }}
    >
      <SportIcon sport={match.sport} size={size * 0.54} />
    </Column>
  );
}
