import { NEARBY_CITY_RADIUS_KM, SPORT_CATALOGUE } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { EmptyState, ListCard, ListRow } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useInviteFriend } from '../../../hooks/useInviteFriend';
import { useOpponentSearch } from '../../../hooks/useOpponentSearch';
import { useScreenSize } from '../../../hooks/useScreenSize';
import { DEFAULT_FILTERS } from '../../../store/opponentSearch.store';
import { sportThemes } from '../../../theme';
import { hasNarrowingFilter } from '../opponentFilters';
import type { SuggestionQueue } from '../useSuggestionQueue';

/** Says why no suggestion is left, and offers the other ways to get a game. */
export function NoSuggestions({ queue }: { queue: SuggestionQueue }) {
  const navigation = useNavigation();
  const inviteFriend = useInviteFriend();
  const isShortScreen = useScreenSize().isShort;
  const cityName = useCurrentUser().city?.name ?? 'your city';
  const { sport, filters, setFilters } = useOpponentSearch();
  const { includesNearbyCities } = filters;
  const isFiltered = hasNarrowingFilter(filters);
  const areaText = `${includesNearbyCities ? 'around' : 'in'} ${cityName}`;

  function getExplanation() {
    if (isFiltered) {
      return { title: 'Nobody else fits these filters', message: `Try another level or time ${areaText}.` };
    }
    if (queue.hasHiddenSuggestions) {
      return { title: `That's everyone ${areaText}`, message: 'New athletes show up here as they join.' };
    }
    return {
      title: `No ${SPORT_CATALOGUE[sport].athleteNoun}s ${areaText} yet`,
      message: "You're early, but you can still get a game.",
    };
  }

  function getMainAction() {
    if (isFiltered) {
      return {
        label: 'Clear the filters',
        onPress: () => setFilters({ ...DEFAULT_FILTERS, includesNearbyCities }),
      };
    }
    return includesNearbyCities
      ? undefined
      : { label: `Search within ${NEARBY_CITY_RADIUS_KM} km`, onPress: widenSearch };
  }

  function widenSearch() {
    setFilters({ ...filters, includesNearbyCities: true });
  }

  return (
    <>
      <EmptyState
        isCompact={isShortScreen || isFiltered || queue.hasHiddenSuggestions}
        sports={[sport]}
        icon="people-outline"
        color={sportThemes[sport].color}
        {...getExplanation()}
        action={getMainAction()}
      />
      <ListCard>
        {isFiltered && !includesNearbyCities && (
          <ListRow
            icon="navigate-outline"
            title={`Search within ${NEARBY_CITY_RADIUS_KM} km`}
            subtitle="Keeps your filters"
            onPress={widenSearch}
          />
        )}
        <ListRow
          icon="megaphone-outline"
          title="Post an open game"
          subtitle="Pick a time and let others join"
          onPress={() => navigation.navigate('MatchForm', { sport, access: 'public' })}
        />
        <ListRow
          icon="share-outline"
          title="Invite a friend"
          subtitle="Send them a link to Outdo"
          onPress={inviteFriend}
        />
        {queue.hasHiddenSuggestions && (
          <ListRow
            icon="refresh"
            title="Start over"
            subtitle="Brings back the athletes you skipped"
            onPress={queue.resetDismissals}
          />
        )}
      </ListCard>
    </>
  );
}
