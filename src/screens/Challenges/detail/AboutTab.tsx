import { formatChallengeValue, formatCount, getFirstName } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { describeParticipants, getSourceNoun } from '../../../components/challenges/challengeText';
import { AvatarStack, ListCard, ListRow, Notice, Text } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useChallengeProgress } from '../../../hooks/useChallenges';
import type { ChallengeDetail } from '../../../models/challenge.model';
import { colors } from '../../../theme';
import { RulesCard } from './RulesCard';
import { SourceList } from './SourceList';

export function AboutTab({ challenge }: { challenge: ChallengeDetail }) {
  const canJoinNow =
    !challenge.isJoined && challenge.membership !== 'removed' && challenge.state === 'active';
  return (
    <>
      {challenge.description ? <Text>{challenge.description}</Text> : null}
      {canJoinNow && <InitialValueNotice challenge={challenge} />}
      <MembersCard challenge={challenge} />
      <RulesCard challenge={challenge} />
      {canJoinNow && <SourceList challenge={challenge} title="What would count" />}
    </>
  );
}

function InitialValueNotice({ challenge }: { challenge: ChallengeDetail }) {
  const progress = useChallengeProgress(challenge.id).data;
  if (!progress?.value) return null;
  const sources =
    challenge.type === 'distanceTotal'
      ? ` from ${formatCount(progress.sourceCount, getSourceNoun(challenge))}`
      : '';
  return (
    <Notice
      icon="flash"
      color={colors.success}
      message={`Join now and you start with ${formatChallengeValue(challenge.type, progress.value)}${sources}.`}
    />
  );
}

function MembersCard({ challenge }: { challenge: ChallengeDetail }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { owner, invitationCount } = challenge;
  const facts = [
    owner && `Organised by ${owner.id === userId ? 'you' : getFirstName(owner.displayName)}`,
    invitationCount > 0 && !challenge.hasEnded && `${invitationCount} still to answer`,
  ];
  return (
    <ListCard>
      <ListRow
        leading={<AvatarStack users={challenge.leaders} size={30} />}
        title={describeParticipants(challenge)}
        subtitle={facts.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('ChallengeMembers', { challengeId: challenge.id })}
      />
    </ListCard>
  );
}
