import { type Sport, SPORT_CATALOGUE, SPORTS } from '@outdo/domain';
import { useState } from 'react';
import { AthleteRow, FollowButton } from '../../components/athletes';
import { CitySheet } from '../../components/profile/CityPicker';
import { Chip, ChipRow, EmptyState, Gutter, PagedList, SearchField } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useAccount';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useInviteFriend } from '../../hooks/useInviteFriend';
import { useOpenAthlete } from '../../hooks/useOpenAthlete';
import { useAthleteSearch } from '../../hooks/useUsers';
import type { City } from '../../models/user.model';

export function AthletesSection() {
  const user = useCurrentUser();
  const openAthlete = useOpenAthlete();
  const inviteFriend = useInviteFriend();
  const [query, setQuery] = useState('');
  const [sport, setSport] = useState<Sport>();
  // Undefined until the athlete chooses: browsing then stays in the home city, and a name search goes everywhere.
  const [chosenCity, setChosenCity] = useState<City | null>();
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);

  const searchText = useDebouncedValue(query.trim());
  const defaultCity = searchText ? null : user.city;
  const city = chosenCity === undefined ? defaultCity : chosenCity;
  const athletes = useAthleteSearch({ query: searchText, sport, cityId: city?.id });
  const orderedSports = [...new Set([...user.sports.map((entry) => entry.sport), ...SPORTS])];

  const emptyState = city ? (
    <EmptyState
      icon="search"
      sports={['run', 'padel', 'basketball']}
      title={`Nobody found in ${city.name}`}
      message="Look further afield, or bring a friend along."
      action={{ label: 'Search everywhere', icon: 'earth', onPress: () => setChosenCity(null) }}
    />
  ) : (
    <EmptyState
      icon="search"
      sports={['run', 'padel', 'basketball']}
      title="Nobody found"
      message="Check the spelling, or invite them to Outdo."
      action={{ label: 'Invite a friend', icon: 'share-outline', onPress: () => void inviteFriend() }}
    />
  );

  return (
    <>
      <Gutter style={{ gap: 4, paddingBottom: 0 }}>
        <SearchField label="Search athletes" value={query} onChangeText={setQuery} />
        <ChipRow>
          <Chip
            icon="location-outline"
            label={city?.name ?? 'Everywhere'}
            hasMenu
            isSelected={city !== null}
            onPress={() => setIsCitySheetOpen(true)}
          />
          {orderedSports.map((option) => (
            <Chip
              key={option}
              sport={option}
              label={SPORT_CATALOGUE[option].label}
              isSelected={option === sport}
              onPress={() => setSport(option === sport ? undefined : option)}
            />
          ))}
        </ChipRow>
      </Gutter>
      <PagedList
        query={athletes}
        getKey={({ id }) => id}
        empty={emptyState}
        renderItem={(athlete) => (
          <AthleteRow
            athlete={athlete}
            onPress={() => openAthlete(athlete.id)}
            trailing={<FollowButton athlete={athlete} />}
          />
        )}
      />
      <CitySheet
        isOpen={isCitySheetOpen}
        onClose={() => setIsCitySheetOpen(false)}
        value={city}
        onChange={setChosenCity}
        onClear={() => setChosenCity(null)}
      />
    </>
  );
}
