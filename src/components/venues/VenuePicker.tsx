import { formatDistance, type Sport, SPORT_CATALOGUE } from '@outdo/domain';
import { useState } from 'react';
import { useNearbyVenues } from '../../hooks/useVenues';
import { spacing } from '../../theme';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  OptionRow,
  QueryView,
  RowsSkeleton,
  Sheet,
} from '../ui';

export interface VenueChoice {
  id: string;
  name: string;
  /** Absent for the venue of an existing match. */
  sports?: Sport[];
}

interface VenuePickerProps {
  /** Only venues that offer it are listed. */
  sport?: Sport;
  value: VenueChoice | null;
  onChange: (venue: VenueChoice | null) => void;
}

/** A form row that shows the chosen venue, and opens a sheet of the nearest ones. */
export function VenuePicker({ sport, value, onChange }: VenuePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const venues = useNearbyVenues({ sport });
  const selectVenue = ({ id, name, sports }: VenueChoice) => {
    onChange({ id, name, sports });
    setIsOpen(false);
  };
  return (
    <>
      <ListCard>
        <ListRow
          icon="location-outline"
          title={value?.name ?? 'Choose a venue'}
          onPress={() => setIsOpen(true)}
          trailing={
            value ? (
              <IconButton icon="close" label="Remove venue" variant="plain" onPress={() => onChange(null)} />
            ) : undefined
          }
        />
      </ListCard>
      <Sheet title="Venues near you" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <QueryView query={venues} skeleton={<RowsSkeleton rowCount={4} />} isCompact>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                isCompact
                icon="location-outline"
                title={
                  sport
                    ? `No ${SPORT_CATALOGUE[sport].label.toLowerCase()} venues nearby`
                    : 'No venues nearby'
                }
                message="You can still play anywhere you like."
                action={{ label: 'Continue without one', onPress: () => setIsOpen(false) }}
              />
            ) : (
              <Column gap={spacing.sm}>
                {items.map((venue) => (
                  <OptionRow
                    key={venue.id}
                    title={venue.name}
                    subtitle={`${venue.address} · ${formatDistance(venue.distanceM)}`}
                    isSelected={venue.id === value?.id}
                    onPress={() => selectVenue(venue)}
                  />
                ))}
                {venues.hasNextPage && (
                  <Button
                    label="Show more venues"
                    variant="text"
                    isLoading={venues.isFetchingNextPage}
                    onPress={() => venues.fetchNextPage()}
                  />
                )}
              </Column>
            )
          }
        </QueryView>
      </Sheet>
    </>
  );
}
