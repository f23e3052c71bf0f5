import type { Sport } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';

import { Button, IconButton, Row } from '../../../components/ui';
import { useScreenSize } from '../../../hooks/useScreenSize';
import type { OpponentSuggestion } from '../../../models/opponent.model';
import { heights, spacing } from '../../../theme';

export interface SuggestionProps {
  sport: Sport;
  suggestion: OpponentSuggestion;
}

export interface SuggestionActionsProps extends SuggestionProps {
  onSkip: () => void;
  onInvite: () => void;
}

export function SuggestionActions({
  sport,
  suggestion: { user },
  onSkip,
  onInvite,
  isInList,
}: SuggestionActionsProps & { isInList?: boolean }) {
  const navigation = useNavigation();
  const { isNarrow } = useScreenSize();
  const isSmall = isInList || isNarrow;
  const iconButtonStyle = { height: isSmall ? heights.touchTarget : heights.button };
  return (
    <Row gap={spacing.sm}>
      <IconButton icon="close" label={`Skip ${user.displayName}`} style={iconButtonStyle} onPress={onSkip} />
      <IconButton
        icon="chatbubble-outline"
        label={`Message ${user.displayName}`}
        style={iconButtonStyle}
        onPress={() => navigation.navigate('Conversation', { userId: user.id })}
      />
      <IconButton
        icon="trophy-outline"
        label={`Challenge ${user.displayName}`}
        style={iconButtonStyle}
        onPress={() => navigation.navigate('ChallengeForm', { opponent: user, sport })}
      />
      <Button
        flex={1}
        label={isInList && isNarrow ? 'Invite' : 'Invite to play'}
        icon={isSmall ? undefined : 'flash'}
        variant={isInList ? 'secondary' : 'primary'}
        isSmall={isSmall}
        onPress={onInvite}
      />
    </Row>
  );
}
