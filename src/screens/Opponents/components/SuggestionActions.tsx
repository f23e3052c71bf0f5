import type { Sport } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton, Row } from '../../../components/ui';
import type { OpponentSuggestion } from '../../../models/opponent.model';
import { heights, spacing } from '../../../theme';

/** Below this width, the main button has no room for its icon beside three full-size buttons. */
const MIN_FULL_SIZE_WIDTH = 375;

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
  const isNarrow = useWindowDimensions().width < MIN_FULL_SIZE_WIDTH;
  const isSmall = isInList || isNarrow;
  const size = isSmall ? heights.touchTarget : heights.button;
  return (
    <Row gap={spacing.sm}>
      <IconButton icon="close" label={`Skip ${user.displayName}`} size={size} onPress={onSkip} />
      <IconButton
        icon="chatbubble-outline"
        label={`Message ${user.displayName}`}
        size={size}
        onPress={() => navigation.navigate('Conversation', { userId: user.id })}
      />
      <IconButton
        icon="trophy-outline"
        label={`Challenge ${user.displayName}`}
        size={size}
        onPress={() => navigation.navigate('ChallengeForm', { opponent: user, sport })}
      />
      <Button
        flex={1}
        label={isInList && isNarrow ? 'Invite' : 'Invite to play'}
        icon={isNarrow ? undefined : 'flash'}
        variant={isInList ? 'secondary' : 'primary'}
        isSmall={isSmall}
        onPress={onInvite}
      />
    </Row>
  );
}
