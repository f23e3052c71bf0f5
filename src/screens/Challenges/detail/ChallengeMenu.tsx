import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton, MenuSheet } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useConfirmation, useToast } from '../../../hooks/useAppContext';
import {
  useCancelChallenge,
  useLeaveChallenge,
  useMuteChallenge,
  useReplaceInviteCode,
} from '../../../hooks/useChallengeActions';
import type { ChallengeDetail } from '../../../models/challenge.model';

/** A participant's further actions. */
export function ChallengeMenu({ challenge }: { challenge: ChallengeDetail }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { id: challengeId, hasEnded, isFinal, isMuted, invitationCount } = challenge;
  const isOwner = challenge.ownerId === useAccount().userId;
  const actions = useMenuActions(challenge, isOwner);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setIsOpen(true)} />
      <MenuSheet
        title={challenge.title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={[
          {
            label: "Who's in",
            subtitle: invitationCount > 0 && !hasEnded ? `${invitationCount} still to answer` : undefined,
            icon: 'people-outline',
            onPress: () => navigation.navigate('ChallengeMembers', { challengeId }),
          },
          !hasEnded &&
            challenge.isHeadToHead && {
              label: 'Invite athletes',
              icon: 'person-add-outline',
              onPress: () => navigation.navigate('ChallengeInvite', { challengeId }),
            },
          {
            label: 'Post to feed',
            icon: 'create-outline',
            onPress: () => navigation.navigate('PostComposer', { challengeId }),
          },
          !isFinal && {
            label: isMuted ? 'Unmute notifications' : 'Mute notifications',
            icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
            onPress: actions.toggleMuting,
          },
          isOwner && {
            label: 'Edit',
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('ChallengeEdit', { challengeId }),
          },
          isOwner && {
            label: 'Replace the code',
            icon: 'key-outline',
            onPress: () => void actions.confirmCodeReplacement(),
          },
          !hasEnded && {
            label: 'Leave challenge',
            icon: 'exit-outline',
            isDestructive: true,
            onPress: () => void actions.confirmLeaving(),
          },
          isOwner &&
            !hasEnded && {
              label: 'Cancel challenge',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => void actions.confirmCancellation(),
            },
        ]}
      />
    </>
  );
}

function useMenuActions({ id, title, isMuted, participantCount }: ChallengeDetail, isOwner: boolean) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const muting = useMuteChallenge(id);
  const codeReplacement = useReplaceInviteCode();
  const leaving = useLeaveChallenge();
  const cancellation = useCancelChallenge();

  const closeScreen = (message: string) => {
    showToast({ message });
    navigation.goBack();
  };
  return {
    toggleMuting: () =>
      muting.mutate(!isMuted, {
        onSuccess: () => showToast({ message: isMuted ? 'Notifications are back on' : 'Challenge muted' }),
      }),
    confirmCodeReplacement: async () => {
      const isConfirmed = await requestConfirmation({
        title: 'Replace the code?',
        message: 'The current code and link stop working. Everyone who is in or invited stays.',
        confirmLabel: 'Replace',
        isDestructive: true,
      });
      if (isConfirmed)
        codeReplacement.mutate(id, {
          onSuccess: () => showToast({ message: 'The new code is ready', tone: 'success' }),
        });
    },
    confirmLeaving: async () => {
      const ownerChangeText =
        isOwner && participantCount > 1 ? ' Whoever joined first becomes the organiser.' : '';
      const isConfirmed = await requestConfirmation({
        title: 'Leave this challenge?',
        message: `You come off its leaderboard. Your activities and matches stay.${ownerChangeText}`,
        confirmLabel: 'Leave',
        cancelLabel: 'Stay',
        isDestructive: true,
      });
      if (isConfirmed) leaving.mutate(id, { onSuccess: () => closeScreen(`You left ${title}`) });
    },
    confirmCancellation: async () => {
      const isConfirmed = await requestConfirmation({
        title: 'Cancel this challenge?',
        message: "It ends for everyone, with no winner. This can't be undone.",
        confirmLabel: 'Cancel challenge',
        cancelLabel: 'Keep it',
        isDestructive: true,
      });
      if (isConfirmed) cancellation.mutate(id, { onSuccess: () => closeScreen('Challenge cancelled') });
    },
  };
}
