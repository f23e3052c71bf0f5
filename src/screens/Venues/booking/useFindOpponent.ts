import { useNavigation } from '@react-navigation/native';
import { useCurrentUser } from '../../../hooks/useAccount';
import type { Booking } from '../../../models/venue.model';
import { getMainSport } from '../components/venueSports';

/** Returns a function that opens the match form for a public match at a venue, and at `startsAt` if given. */
export function useFindOpponent(): (matchDefaults: { venue: Booking['venue']; startsAt?: Date }) => void {
  const navigation = useNavigation();
  const { sports: ownSports } = useCurrentUser();
  return ({ venue, startsAt }) =>
    navigation.navigate('MatchForm', {
      access: 'public',
      sport:
        venue.sports.find((sport) => ownSports.some((own) => own.sport === sport)) ?? getMainSport(venue),
      scheduledAt: startsAt?.toISOString(),
      venue: { id: venue.id, name: venue.name, sports: venue.sports },
    });
}
