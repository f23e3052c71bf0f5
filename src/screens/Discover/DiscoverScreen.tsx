import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { MessagesButton } from '../../components/messages/MessagesButton';
import { NotificationsButton } from '../../components/notifications/NotificationsButton';
import { SectionedScreen } from '../../components/ui';
import type { TabRoutes } from '../../routes';
import { RoutesSection } from '../Routes/RoutesSection';
import { VenuesSection } from '../Venues/VenuesSection';
import { AthletesSection } from './AthletesSection';

const SECTIONS = [
  { value: 'athletes', label: 'Athletes', Content: AthletesSection },
  { value: 'routes', label: 'Routes', Content: RoutesSection },
  { value: 'venues', label: 'Venues', Content: VenuesSection },
] as const;

export function DiscoverScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Discover'>) {
  return (
    <SectionedScreen
      title="Discover"
      headerActions={
        <>
          <NotificationsButton />
          <MessagesButton />
        </>
      }
      sections={SECTIONS}
      selectedValue={route.params?.section}
      onSelect={(section) => navigation.setParams({ section })}
    />
  );
}
