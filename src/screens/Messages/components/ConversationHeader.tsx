import { formatCount } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { Column, Divider, Header, Icon, IconButton, Row, Text, Touchable } from '../../../components/ui';
import { useOpenAthlete } from '../../../hooks/useOpenAthlete';
import type { Conversation } from '../../../models/message.model';
import { colors, heights, spacing } from '../../../theme';
import { formatDayAndTime } from '../../../utils/dates';
import { ConversationAvatar } from './ConversationAvatar';

/** The title opens the match or the other athlete. */
export function ConversationHeader({ conversation }: { conversation: Conversation }) {
  const navigation = useNavigation();
  const openAthlete = useOpenAthlete();
  const { match, otherMembers, memberIds, title } = conversation;
  if (conversation.hasDeletedPartner) return <Header title={title} />;

  const openSubject = () => {
    if (match) navigation.navigate('MatchDetail', { matchId: match.id });
    else if (otherMembers[0]) openAthlete(otherMembers[0].id);
  };
  return (
    <>
      <Row gap={spacing.md} style={{ paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm }}>
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        <Touchable
          onPress={openSubject}
          style={{
            flex: 1,
            minHeight: heights.touchTarget,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 10,
          }}
        >
          <ConversationAvatar conversation={conversation} size={40} />
          <Column flex={1}>
            <Text variant="section" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="secondary" numberOfLines={1}>
              {match
                ? `${formatDayAndTime(new Date(match.scheduledAt))} · ${formatCount(memberIds.length, 'player')}`
                : 'View profile'}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
        </Touchable>
      </Row>
      <Divider />
    </>
  );
}
