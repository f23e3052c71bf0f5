import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Gutter, IconButton, QueryView } from '../../components/ui';
import { usePlayingProfile } from '../../hooks/useAvailability';
import { usePublicMatches } from '../../hooks/useMatches';
import { useSuggestions } from '../../hooks/useOpponents';
import { useOpponentSearch } from '../../hooks/useOpponentSearch';
import type { OpponentSearch } from '../../services/opponents.service';
import { colors } from '../../theme';
import { AvailabilityQuestion } from './components/AvailabilityQuestion';
import { FilterSheet } from './components/FilterSheet';
import { SearchBar } from './components/SearchBar';
import { SuggestionCardSkeleton } from './components/SuggestionCard';
import { SuggestionResults } from './components/SuggestionResults';
import { describeFilters, toOpponentSearch } from './opponentFilters';

export function OpponentsSection() {
  const { sport, filters } = useOpponentSearch();
  const search = toOpponentSearch(sport, filters);
  return (
    <QueryView query={usePlayingProfile()} skeleton={<SearchSkeleton search={search} />}>
      {(profile) =>
        profile.hasAnsweredAvailability ? (
          <>
            <SearchBar />
            <SuggestionResults key={JSON.stringify(search)} search={search} />
          </>
        ) : (
          <AvailabilityQuestion profile={profile} />
        )
      }
    </QueryView>
  );
}

/** Starts the search, so that it does not wait for the playing profile. */
function SearchSkeleton({ search }: { search: OpponentSearch }) {
  useSuggestions(search);
  usePublicMatches({ sport: search.sport });
  return (
    <Gutter>
      <SuggestionCardSkeleton />
    </Gutter>
  );
}

export function OpponentsHeaderAction() {
  const navigation = useNavigation();
  const { filters, setFilters } = useOpponentSearch();
  const [isOpen, setIsOpen] = useState(false);
  const hasFilters = describeFilters(filters) !== '';
  return (
    <>
      <IconButton
        icon="options-outline"
        label="Filters"
        color={hasFilters ? colors.accent : undefined}
        style={hasFilters && { borderColor: colors.accent, backgroundColor: colors.accentSurface }}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FilterSheet
          filters={filters}
          onApply={setFilters}
          onOpenPlayingProfile={() => navigation.navigate('PlayingProfile')}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
