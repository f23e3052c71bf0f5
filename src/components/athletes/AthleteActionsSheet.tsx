import { type Sport, SPORT_CATALOGUE } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../hooks/useAccount';
import { useMatchMutation } from '../../hooks/useMatches';
import { useOpenAthlete } from '../../hooks/useOpenAthlete';
import { useSuggestedDates } from '../../hooks/useSuggestedDates';
import type { UserSummary } from '../../models/user.model';
import { spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/dates';
import { createMatchDraft, toNewMatch } from '../matches/matchDraft';
import { Button, Column, MenuSheet, Text } from '../ui';

interface AthleteActionsSheetProps {
  /** The sheet is open while this is not null. */
  user: UserSummary | null;
  /** The sport of the challenge and the invitation. */
  sport: Sport;
  onClose: () => void;
}

/** What a leaderboard row opens. */
export function AthleteActionsSheet({ user, ...props }: AthleteActionsSheetProps) {
  const { userId } = useAccount();
  const openAthlete = useOpenAthlete();
  if (!user) return null;
  if (user.id !== userId) return <OpponentActionsSheet user={user} {...props} />;
  return (
    <MenuSheet
      isOpen
      title={user.displayName}
      onClose={props.onClose}
      items={[{ label: 'View profile', icon: 'person-outline', onPress: () => openAthlete(userId) }]}
    />
  );
}

function OpponentActionsSheet({ user, sport, onClose }: AthleteActionsSheetProps & { user: UserSummary }) {
  const navigation = useNavigation();
  const openAthlete = useOpenAthlete();
  const { userId } = useAccount();
  const { firstDate, isShared, isLoading } = useSuggestedDates(user.id);
  const formParams = { opponent: user, sport };

  const sendInvitation = useMatchMutation(
    (matches) => matches.createMatch(toNewMatch(createMatchDraft(formParams, sport), userId, firstDate)),
    {
      onSuccess: ({ id }) => {
        onClose();
        navigation.navigate('MatchDetail', { matchId: id });
      },
    },
  );
  const summary = `${SPORT_CATALOGUE[sport].label} · ${formatDayAndTime(firstDate)}${isShared ? " · you're both free" : ''}`;

  return (
    <MenuSheet
      isOpen
      title={user.displayName}
      onClose={onClose}
      items={[
        {
          label: 'Pick another time or place',
          icon: 'calendar-outline',
          onPress: () => navigation.navigate('MatchForm', formParams),
        },
        {
          label: 'Challenge',
          icon: 'trophy-outline',
          onPress: () => navigation.navigate('ChallengeForm', formParams),
        },
        {
          label: 'Message',
          icon: 'chatbubble-outline',
          onPress: () => navigation.navigate('Conversation', { userId: user.id }),
        },
        { label: 'View profile', icon: 'person-outline', onPress: () => openAthlete(user.id) },
      ]}
    >
      <Column gap={spacing.sm}>
        <Button
          label="Invite to play"
          icon="flash"
          isLoading={isLoading || sendInvitation.isPending}
          onPress={() => sendInvitation.mutate()}
        />
        <Text variant="secondary" align="center">
          {isLoading ? 'Looking for a time that suits you both' : summary}
        </Text>
      </Column>
    </MenuSheet>
  );
}
