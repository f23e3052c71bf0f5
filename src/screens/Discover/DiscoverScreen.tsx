import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { MessagesButton } from '../../components/messages/MessagesButton';
import { NotificationsButton } from '../../components/notifications/NotificationsButton';
import { Gutter, Screen, SegmentedControl, TabHeader } from '../../components/ui';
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
  const { value, Content } =
    SECTIONS.find((section) => section.value === route.params?.section) ?? SECTIONS[0];
  return (
    <Screen
      isTab
      header={
        <TabHeader title="Discover">
          <NotificationsButton />
          <MessagesButton />
        </TabHeader>
      }
    >
      <Gutter>
        <SegmentedControl
          options={SECTIONS}
          value={value}
          onChange={(section) => navigation.setParams({ section })}
        />
      </Gutter>
      <Content />
    </Screen>
  );
}
