import { PublicMatchCard } from '../../../components/matches';
import { Button, CardsSkeleton, ListCard, ListRow, QueryView, Section } from '../../../components/ui';
import { usePublicMatches } from '../../../hooks/useMatches';
import type { Venue } from '../../../models/venue.model';
import { useFindOpponent } from '../booking/useFindOpponent';

export function VenuePublicMatches({ venue }: { venue: Venue }) {
  const matches = usePublicMatches({ venueId: venue.id });
  const findOpponent = useFindOpponent();
  return (
    <Section title="Open games">
      <QueryView query={matches} skeleton={<CardsSkeleton heights={[62]} />} isCompact>
        {({ items }) =>
          items.length > 0 ? (
            items.map((match) => <PublicMatchCard key={match.id} match={match} />)
          ) : (
            <ListCard>
              <ListRow
                icon="people-outline"
                title="Post an open game"
                subtitle="Nobody is looking for players here yet"
                onPress={() => findOpponent({ venue })}
              />
            </ListCard>
          )
        }
      </QueryView>
      {matches.hasNextPage && (
        <Button
          label="Show more games"
          variant="text"
          isLoading={matches.isFetchingNextPage}
          onPress={() => matches.fetchNextPage()}
        />
      )}
    </Section>
  );
}
