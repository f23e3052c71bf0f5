import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Avatar,
  Button,
  EmptyState,
  Gutter,
  Header,
  IconButton,
  ListRow,
  PagedList,
  Pill,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useConfirmation } from '../../hooks/useAppContext';
import { useRemoveChallengeMember } from '../../hooks/useChallengeActions';
import { useChallenge, useChallengeMembers } from '../../hooks/useChallenges';
import { useOpenAthlete } from '../../hooks/useOpenAthlete';
import type { ChallengeDetail, ChallengeMember } from '../../models/challenge.model';
import type { ScreenProps } from '../../routes';
import type { MemberStatus } from '../../services/challenges.service';
import { colors } from '../../theme';
import { formatTimeAgo } from '../../utils/dates';
import { ChallengeLoader } from './ChallengeLoader';

const STATUS_TEXTS: Record<MemberStatus, { verb: string; emptyTitle: string; emptyMessage: string }> = {
  joined: {
    verb: 'Joined',
    emptyTitle: 'Nobody is in yet',
    emptyMessage: 'The first to join runs the challenge.',
  },
  invited: {
    verb: 'Invited',
    emptyTitle: 'Everyone has answered',
    emptyMessage: 'Athletes you invite wait here until they do.',
  },
  declined: {
    verb: 'Declined',
    emptyTitle: 'Nobody has declined',
    emptyMessage: 'Anyone who turns down your invitation shows here.',
  },
};

export function ChallengeMembersScreen({ route }: ScreenProps<'ChallengeMembers'>) {
  return (
    <ChallengeLoader query={useChallenge(route.params.challengeId)}>
      {(challenge) => <MemberList challenge={challenge} />}
    </ChallengeLoader>
  );
}

function MemberList({ challenge }: { challenge: ChallengeDetail }) {
  const navigation = useNavigation();
  const [status, setStatus] = useState<MemberStatus>('joined');
  const members = useChallengeMembers(challenge.id, status);
  const canInvite = challenge.isJoined && !challenge.hasEnded;
  const inviteAction = {
    label: 'Invite athletes',
    onPress: () => navigation.navigate('ChallengeInvite', { challengeId: challenge.id }),
  };
  const statusOptions = [
    { value: 'joined', label: `In · ${challenge.participantCount}` },
    { value: 'invited', label: `No answer · ${challenge.invitationCount}` },
    { value: 'declined', label: 'Declined' },
  ] as const;

  return (
    <Screen
      header={
        <Header title="Who's in">
          {canInvite && <IconButton icon="person-add-outline" {...inviteAction} />}
        </Header>
      }
    >
      {challenge.isJoined && (
        <Gutter>
          <SegmentedControl options={statusOptions} value={status} onChange={setStatus} />
        </Gutter>
      )}
      <PagedList
        key={status}
        query={members}
        getKey={({ user }) => user.id}
        renderItem={(member) => <MemberRow challenge={challenge} member={member} status={status} />}
        empty={
          <EmptyState
            icon="people"
            title={STATUS_TEXTS[status].emptyTitle}
            message={STATUS_TEXTS[status].emptyMessage}
            action={canInvite ? inviteAction : undefined}
          />
        }
      />
    </Screen>
  );
}

interface MemberRowProps {
  challenge: ChallengeDetail;
  member: ChallengeMember;
  status: MemberStatus;
}

function MemberRow({ challenge, member: { user, statusChangedAt }, status }: MemberRowProps) {
  const { userId } = useAccount();
  const openAthlete = useOpenAthlete();
  const requestConfirmation = useConfirmation();
  const removal = useRemoveChallengeMember(challenge.id);
  const isInvitation = status === 'invited';
  const isRemovable = isInvitation || (status === 'joined' && challenge.participantCount > 2);
  const canRemove = isRemovable && challenge.ownerId === userId && !challenge.hasEnded;
  const removalLabel = isInvitation ? 'Withdraw' : 'Remove';

  const confirmRemoval = async () => {
    const isConfirmed = await requestConfirmation({
      title: isInvitation ? 'Withdraw the invitation?' : `Remove ${user.displayName}?`,
      message: isInvitation
        ? `${user.displayName} will no longer see it.`
        : 'They leave the leaderboard, and only you can invite them back.',
      confirmLabel: removalLabel,
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(user.id);
  };
  const removalButton = canRemove ? (
    <Button
      label={removalLabel}
      aria-label={`${removalLabel} ${user.displayName}`}
      variant="secondary"
      isSmall
      isLoading={removal.isPending}
      onPress={confirmRemoval}
    />
  ) : undefined;

  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={user.id === userId ? 'You' : user.displayName}
      subtitle={`${STATUS_TEXTS[status].verb} ${formatTimeAgo(statusChangedAt)}`}
      onPress={() => openAthlete(user.id)}
      trailing={
        user.id === challenge.ownerId ? <Pill label="Organiser" color={colors.gold} /> : removalButton
      }
    />
  );
}
