import { SPORT_CATALOGUE } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MapToggleButton } from '../../components/map';
import {
  CardsSkeleton,
  Chip,
  Column,
  EmptyState,
  Gutter,
  PagedList,
  Row,
  SectionHeader,
} from '../../components/ui';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useNearbyCenter } from '../../hooks/useNearbyCenter';
import { useNearbyVenues } from '../../hooks/useVenues';
import type { VenueFilters } from '../../services/venues.service';
import { spacing } from '../../theme';
import { VenueCard } from './components/VenueCard';
import { VenueFilterSheet } from './components/VenueFilterSheet';
import { VenueMap } from './components/VenueMap';
import { VenueShortcuts } from './components/VenueShortcuts';

export function VenuesSection() {
  const [filters, setFilters] = useState<VenueFilters>({});
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [isMapShown, setIsMapShown] = useState(false);
  const { label: centerLabel } = useNearbyCenter();
  const venues = useNearbyVenues(filters);
  const filterSummary = describeFilters(filters);
  const items = venues.data?.items ?? [];
  const hasHeading = items.length > 0 || (!venues.data && !venues.error);
  return (
    <>
      <Gutter style={{ paddingBottom: spacing.sm }}>
        <Row gap={spacing.sm} justify="space-between">
          <Column style={{ flexShrink: 1 }}>
            <Chip
              icon="options-outline"
              label={filterSummary || 'All venues'}
              accessibilityLabel={`Filters, ${filterSummary || 'All venues'}`}
              isSelected={filterSummary !== ''}
              hasMenu
              onPress={() => setIsFilterSheetOpen(true)}
            />
          </Column>
          <MapToggleButton isMapShown={isMapShown} onChange={setIsMapShown} />
        </Row>
      </Gutter>
      {isMapShown && items.length > 0 ? (
        <VenueMap venues={items} />
      ) : (
        <PagedList
          query={venues}
          gap={spacing.md}
          getKey={(venue) => venue.id}
          renderItem={(venue) => <VenueCard venue={venue} />}
          header={
            <Column gap={spacing.lg} style={{ paddingBottom: spacing.md }}>
              <VenueShortcuts />
              {hasHeading && <SectionHeader title={`Near ${centerLabel}`} />}
            </Column>
          }
          skeleton={<CardsSkeleton heights={[160, 160, 160]} />}
          empty={<NoVenues onClearFilters={filterSummary ? () => setFilters({}) : undefined} />}
        />
      )}
      <VenueFilterSheet
        isOpen={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
        filters={filters}
        onChange={setFilters}
      />
    </>
  );
}

function NoVenues({ onClearFilters }: { onClearFilters?: () => void }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  return onClearFilters ? (
    <EmptyState
      isCompact={isNarrow}
      icon="options-outline"
      title="No venues match"
      message="Nothing within 50 km fits those filters."
      action={{ label: 'Clear filters', onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      isCompact={isNarrow}
      icon="location-outline"
      sports={['tennis', 'padel', 'football']}
      title="No venues here yet"
      message="None within 50 km has joined Outdo. You can still set up a game wherever you play."
      action={{
        label: 'Post an open game',
        onPress: () => navigation.navigate('MatchForm', { access: 'public' }),
      }}
    />
  );
}

function describeFilters({ sport, isOpenNow, isBookable }: VenueFilters): string {
  return [sport && SPORT_CATALOGUE[sport].label, isOpenNow && 'Open now', isBookable && 'Bookable']
    .filter(Boolean)
    .join(' · ');
}
