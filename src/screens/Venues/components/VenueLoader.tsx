import type { ReactNode } from 'react';
import { CardsSkeleton, Gutter, Header, QueryView, getVisibleData, Screen } from '../../../components/ui';
import { useVenue } from '../../../hooks/useVenues';
import type { Venue } from '../../../models/venue.model';

interface VenueLoaderProps {
  venueId: string;
  skeletonHeights: number[];
  /** Renders the whole screen. */
  children: (venue: Venue, refetch: () => Promise<unknown>) => ReactNode;
}

/** Shows a screen with a skeleton or an error until the venue has loaded. */
export function VenueLoader({ venueId, skeletonHeights, children }: VenueLoaderProps) {
  const query = useVenue(venueId);
  const venue = getVisibleData(query);
  if (venue) return children(venue, query.refetch);
  const skeleton = (
    <Gutter>
      <CardsSkeleton heights={skeletonHeights} />
    </Gutter>
  );
  return (
    <Screen header={<Header />}>
      <QueryView query={query} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
