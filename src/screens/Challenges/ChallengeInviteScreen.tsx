import { formatCount, formatInviteCode, LIMITS } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AthletePicker } from '../../components/athletes';
import {
  Button,
  Card,
  Column,
  CoverArt,
  Header,
  Row,
  Screen,
  ScrollContent,
  Text,
} from '../../components/ui';
import { useToast } from '../../hooks/useAppContext';
import { useInviteToChallenge } from '../../hooks/useChallengeActions';
import { useChallenge, useChallengeMembers } from '../../hooks/useChallenges';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecentOpponents } from '../../hooks/useMatches';
import type { ChallengeDetail } from '../../models/challenge.model';
import type { UserSummary } from '../../models/user.model';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import { ChallengeLoader } from './ChallengeLoader';
import { useShareChallenge } from './useShareChallenge';

export function ChallengeInviteScreen({ route }: ScreenProps<'ChallengeInvite'>) {
  return (
    <ChallengeLoader query={useChallenge(route.params.challengeId)} isModal>
      {(challenge) => <InviteForm challenge={challenge} />}
    </ChallengeLoader>
  );
}

function InviteForm({ challenge }: { challenge: ChallengeDetail }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [invitees, setInvitees] = useState<UserSummary[]>([]);
  const allowClosing = useDiscardGuard(invitees.length > 0);
  const invitation = useInviteToChallenge(challenge.id);
  const recentOpponents = useRecentOpponents().data?.items.map(({ user }) => user) ?? [];
  const participants = useChallengeMembers(challenge.id, 'joined').data?.items ?? [];
  const pendingMembers = useChallengeMembers(challenge.id, 'invited').data?.items ?? [];

  const sendInvitations = () =>
    invitation.mutate(
      invitees.map(({ id }) => id),
      {
        onSuccess: ({ invitedCount }) => {
          const message =
            invitedCount > 0 ? `${formatCount(invitedCount, 'invitation')} sent` : 'Nobody new to invite';
          showToast({ message, tone: invitedCount > 0 ? 'success' : 'info' });
          allowClosing();
          navigation.goBack();
        },
      },
    );

  return (
    <Screen
      header={<Header title="Invite athletes" isModal />}
      footer={
        <Button
          label={
            invitees.length > 0
              ? `Invite ${formatCount(invitees.length, 'athlete')}`
              : 'Pick athletes to invite'
          }
          flex={1}
          isDisabled={invitees.length === 0}
          isLoading={invitation.isPending}
          onPress={sendInvitations}
        />
      }
    >
      <ScrollContent>
        <InviteCodeCard challenge={challenge} />
        <AthletePicker
          value={invitees}
          onChange={setInvitees}
          maxCount={LIMITS.inviteeCount}
          excludedIds={[...participants, ...pendingMembers].map(({ user }) => user.id)}
          extraGroup={{ title: 'Recent opponents', users: recentOpponents }}
        />
      </ScrollContent>
    </Screen>
  );
}

function InviteCodeCard({ challenge }: { challenge: ChallengeDetail }) {
  const shareChallenge = useShareChallenge(challenge);
  if (!challenge.inviteCode) return null;
  return (
    <Card gap={spacing.md}>
      <CoverArt sport={challenge.sport} />
      <Text variant="bodyStrong" numberOfLines={2}>
        {challenge.title}
      </Text>
      <Row justify="space-between" gap={spacing.md} isWrapping>
        <Column>
          <Text variant="label">Invite code</Text>
          <Text variant="title" selectable style={{ letterSpacing: 1.5 }}>
            {formatInviteCode(challenge.inviteCode)}
          </Text>
        </Column>
        <Button
          label="Share link"
          icon="share-outline"
          variant="secondary"
          isSmall
          onPress={shareChallenge}
        />
      </Row>
    </Card>
  );
}
