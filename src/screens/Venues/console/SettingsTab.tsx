import { StackActions, useNavigation } from '@react-navigation/native';
import { FormError, ListCard, ListRow, ScrollContent, Section, ToggleRow } from '../../../components/ui';
import { useUpdateVenue } from '../../../hooks/useVenueConsole';
import type { Venue } from '../../../models/venue.model';
import { spacing } from '../../../theme';
import { describeOpeningStatus } from '../../../utils/venueTimes';
import { formatSports } from '../components/venueSports';
import { PhotoEditor } from './PhotoEditor';

export function SettingsTab({ venue }: { venue: Venue }) {
  const navigation = useNavigation();
  const update = useUpdateVenue(venue.id);
  const params = { venueId: venue.id };
  return (
    <ScrollContent gap={spacing.xl}>
      <ListCard>
        <ListRow
          icon="business-outline"
          title="Information"
          subtitle={`${venue.address} · ${formatSports(venue)}`}
          onPress={() => navigation.navigate('VenueForm', params)}
        />
        <ListRow
          icon="time-outline"
          title="Opening hours"
          subtitle={describeOpeningStatus(venue)?.label ?? 'Not set yet'}
          onPress={() => navigation.navigate('OpeningHoursForm', params)}
        />
        <ListRow
          icon="eye-outline"
          title="See what athletes see"
          onPress={() => navigation.dispatch(StackActions.push('VenueDetail', params))}
        />
      </ListCard>
      <Section title="Bookings">
        <ListCard>
          <ToggleRow
            title="Take bookings"
            subtitle="Switching it off keeps existing bookings"
            value={venue.participating}
            onChange={(participating) => update.mutate({ participating })}
          />
          <ToggleRow
            title="Approve each booking"
            subtitle="A request holds its spot until you answer"
            value={venue.isApprovalRequired}
            onChange={(isApprovalRequired) => update.mutate({ isApprovalRequired })}
          />
        </ListCard>
        <FormError error={update.error} />
      </Section>
      <PhotoEditor venue={venue} />
    </ScrollContent>
  );
}
