import { useNavigation } from '@react-navigation/native';
import { FollowButton } from '../../../components/athletes';
import { Button, Row } from '../../../components/ui';
import type { AthleteProfile } from '../../../models/user.model';
import { spacing } from '../../../theme';

/** Follow and Message, under another athlete's header. */
export function SocialActions({ athlete }: { athlete: AthleteProfile }) {
  const navigation = useNavigation();
  return (
    <Row gap={spacing.sm}>
      <FollowButton athlete={athlete} flex={1} />
      <Button
        label="Message"
        icon="chatbubble-outline"
        variant="secondary"
        isSmall
        flex={1}
        onPress={() => navigation.navigate('Conversation', { userId: athlete.id })}
      />
    </Row>
  );
}

/** Challenge and Invite to play, for the screen's footer. */
export function CompetitionActions({ athlete: { id, displayName, avatarUrl } }: { athlete: AthleteProfile }) {
  const navigation = useNavigation();
  const opponent = { id, displayName, avatarUrl };
  return (
    <>
      <Button
        label="Challenge"
        variant="secondary"
        flex={1}
        onPress={() => navigation.navigate('ChallengeForm', { opponent })}
      />
      <Button
        label="Invite to play"
        icon="flash"
        flex={1.45}
        onPress={() => navigation.navigate('MatchForm', { opponent })}
      />
    </>
  );
}
