import { calculateDistance, formatDistance, SPORT_CATALOGUE } from '@outdo/domain';
import { Column, Pill, Row, Text } from '../../../components/ui';
import { useNearbyCenter } from '../../../hooks/useNearbyCenter';
import type { Venue } from '../../../models/venue.model';
import { spacing } from '../../../theme';
import { OpeningPill } from './OpeningPill';

export function VenueHero({ venue }: { venue: Venue }) {
  const { center, source, label } = useNearbyCenter();
  const distance =
    center &&
    `${formatDistance(calculateDistance(center, venue))} ${source === 'device' ? 'away' : `from central ${label}`}`;
  return (
    <Column gap={spacing.sm} justify="flex-end" style={{ minHeight: 220 }}>
      <Row gap={spacing.sm} isWrapping>
        {venue.sports.map((sport) => (
          <Pill key={sport} sport={sport} label={SPORT_CATALOGUE[sport].label} variant="dark" />
        ))}
        <OpeningPill venue={venue} variant="dark" />
      </Row>
      <Column>
        <Text variant="hero" role="heading">
          {venue.name}
        </Text>
        <Text variant="secondary">{[venue.address, distance].filter(Boolean).join(' · ')}</Text>
      </Column>
    </Column>
  );
}
