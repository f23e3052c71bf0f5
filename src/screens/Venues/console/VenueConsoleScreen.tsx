import { useState } from 'react';
import { EmptyState, Gutter, Header, Screen, SegmentedControl } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useManagedVenues } from '../../../hooks/useVenueConsole';
import type { Venue } from '../../../models/venue.model';
import type { ScreenProps } from '../../../routes';
import { colors, spacing } from '../../../theme';
import { VenueLoader } from '../components/VenueLoader';
import { RequestsTab } from './RequestsTab';
import { ScheduleTab } from './ScheduleTab';
import { SettingsTab } from './SettingsTab';

type ConsoleTab = 'schedule' | 'requests' | 'settings';

export function VenueConsoleScreen({ route, navigation }: ScreenProps<'VenueConsole'>) {
  const { venueId, bookingId } = route.params;
  const { userId } = useAccount();
  return (
    <VenueLoader venueId={venueId} skeletonHeights={[44, 52, 68, 126, 68]}>
      {(venue) => (
        <Screen header={<Header title={venue.name} />}>
          {venue.managerIds.includes(userId) ? (
            <ConsoleTabs venue={venue} initialTab={bookingId ? 'requests' : 'schedule'} />
          ) : (
            <EmptyState
              icon="lock-closed-outline"
              color={colors.textSecondary}
              title="Managers only"
              message="This console is for the people who run the venue."
              action={{
                label: 'See the venue',
                onPress: () => navigation.replace('VenueDetail', { venueId }),
              }}
            />
          )}
        </Screen>
      )}
    </VenueLoader>
  );
}

function ConsoleTabs({ venue, initialTab }: { venue: Venue; initialTab: ConsoleTab }) {
  const [tab, setTab] = useState(initialTab);
  const requestCount = useManagedVenues().data?.items.find(({ id }) => id === venue.id)?.requestCount;
  return (
    <>
      <Gutter style={{ paddingBottom: spacing.md }}>
        <SegmentedControl<ConsoleTab>
          options={[
            { value: 'schedule', label: 'Schedule' },
            { value: 'requests', label: requestCount ? `Requests (${requestCount})` : 'Requests' },
            { value: 'settings', label: 'Venue' },
          ]}
          value={tab}
          onChange={setTab}
        />
      </Gutter>
      {tab === 'schedule' && <ScheduleTab venue={venue} />}
      {tab === 'requests' && <RequestsTab venue={venue} onShowSchedule={() => setTab('schedule')} />}
      {tab === 'settings' && <SettingsTab venue={venue} />}
    </>
  );
}
