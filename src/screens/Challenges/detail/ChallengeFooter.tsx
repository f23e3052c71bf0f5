import { isActivitySport } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/ui';
import { useJoinChallenge } from '../../../hooks/useChallengeActions';
import type { ChallengeDetail } from '../../../models/challenge.model';
import type { UserSummary } from '../../../models/user.model';
import { useDeclineInvitation } from '../useDeclineInvitation';

export function hasFooter({ isJoined, hasEnded, membership }: ChallengeDetail): boolean {
  return isJoined || (!hasEnded && membership !== 'removed');
}

interface ChallengeFooterProps {
  challenge: ChallengeDetail;
  /** Prefills the match of a head-to-head challenge. */
  opponent?: UserSummary;
}

/** The main action for the viewer's membership and the challenge's state. */
export function ChallengeFooter({ challenge, opponent }: ChallengeFooterProps) {
  const navigation = useNavigation();
  const { id: challengeId, sport, type, state } = challenge;
  if (!challenge.isJoined) return <JoinButtons challenge={challenge} />;
  if (state === 'finished') {
    return (
      <Button
        label="Run it again"
        icon="repeat"
        flex={1}
        onPress={() => navigation.navigate('ChallengeRepeat', { challengeId })}
      />
    );
  }
  if (state === 'upcoming') {
    return (
      <Button
        label="Invite more athletes"
        icon="person-add"
        flex={1}
        onPress={() => navigation.navigate('ChallengeInvite', { challengeId })}
      />
    );
  }
  if (type !== 'matchWins' && isActivitySport(sport)) {
    return (
      <Button
        label={`Record a ${sport}`}
        icon="play"
        flex={1}
        onPress={() => navigation.navigate('Record', { sport })}
      />
    );
  }
  return (
    <Button
      label="Set up a match"
      icon="flash"
      flex={1}
      onPress={() => navigation.navigate('MatchForm', { sport, opponent })}
    />
  );
}

function JoinButtons({ challenge }: { challenge: ChallengeDetail }) {
  const navigation = useNavigation();
  const join = useJoinChallenge(challenge.id);
  const declineInvitation = useDeclineInvitation(challenge);
  if (challenge.membership !== 'invited')
    return <Button label="Join challenge" flex={1} onPress={() => join.mutate()} />;

  const declineAndGoBack = async () => {
    if (await declineInvitation()) navigation.goBack();
  };
  return (
    <>
      <Button label="Decline" variant="secondary" flex={1} onPress={declineAndGoBack} />
      <Button label="Accept" flex={2} onPress={() => join.mutate()} />
    </>
  );
}
