import { useNavigation } from '@react-navigation/native';
import { useCurrentUser } from '../../hooks/useAccount';
import type { OpponentSuggestion } from '../../models/opponent.model';
import type { OpponentSearch } from '../../services/opponents.service';
import { listNextFreeTimes } from '../../utils/availability';

/** Returns a function that opens "Invite to play" at the next shared free time, else the next filtered time. */
export function useOpenInvitation(search: OpponentSearch): (suggestion: OpponentSuggestion) => void {
  const navigation = useNavigation();
  const timeZone = useCurrentUser().city?.timeZone;
  return ({ user, sharedAvailabilityMask }) => {
    const mask = sharedAvailabilityMask || (search.availabilityMask ?? 0);
    const [nextFreeTime] = listNextFreeTimes(mask, new Date(), timeZone);
    navigation.navigate('MatchForm', {
      sport: search.sport,
      opponent: user,
      scheduledAt: nextFreeTime?.toISOString(),
    });
  };
}
