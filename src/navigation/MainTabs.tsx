import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabRoutes } from '../routes';
import { CompeteScreen } from '../screens/Compete/CompeteScreen';
import { DiscoverScreen } from '../screens/Discover/DiscoverScreen';
import { FeedScreen } from '../screens/Feed/FeedScreen';
import { OwnProfileScreen } from '../screens/Profile/OwnProfileScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Compete" component={CompeteScreen} />
      <Tabs.Screen name="Profile" component={OwnProfileScreen} />
    </Tabs.Navigator>
  );
}
