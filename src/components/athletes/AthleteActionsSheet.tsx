import type { Sport } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../hooks/useAccount';
import { useOpenAthlete } from '../../hooks/useOpenAthlete';
import type { UserSummary } from '../../models/user.model';
import { MenuSheet } from '../ui';

interface AthleteActionsSheetProps {
  /** The sheet is open while this is not null. */
  user: UserSummary | null;
  /** Prefills the challenge and the invitation. */
  sport?: Sport;
  onClose: () => void;
}

/** What a leaderboard row opens. */
export function AthleteActionsSheet({ user, sport, onClose }: AthleteActionsSheetProps) {
  const navigation = useNavigation();
  const openAthlete = useOpenAthlete();
  const { userId } = useAccount();
  if (!user) return null;
  const isOtherAthlete = user.id !== userId;
  return (
    <MenuSheet
      isOpen
      title={user.displayName}
      onClose={onClose}
      items={[
        { label: 'View profile', icon: 'person-outline', onPress: () => openAthlete(user.id) },
        isOtherAthlete && {
          label: 'Invite to play',
          icon: 'flash-outline',
          onPress: () => navigation.navigate('MatchForm', { opponent: user, sport }),
        },
        isOtherAthlete && {
          label: 'Challenge',
          icon: 'trophy-outline',
          onPress: () => navigation.navigate('ChallengeForm', { opponent: user, sport }),
        },
        isOtherAthlete && {
          label: 'Message',
          icon: 'chatbubble-outline',
          onPress: () => navigation.navigate('Conversation', { userId: user.id }),
        },
      ]}
    />
  );
}
