import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Gutter, IconButton, QueryView } from '../../components/ui';
import { usePlayingProfile } from '../../hooks/useAvailability';
import { useOpponentSearch } from '../../hooks/useOpponentSearch';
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
    <QueryView
      query={usePlayingProfile()}
      skeleton={
        <Gutter>
          <SuggestionCardSkeleton />
        </Gutter>
      }
    >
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
