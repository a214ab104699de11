import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { EventsScreen } from '../screens/events/EventsScreen';
import { PassportScreen } from '../screens/passport/PassportScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { TrailsScreen } from '../screens/trails/TrailsScreen';
import { TabBar, type TabName } from './TabBar';

export type TabRoutes = Record<TabName, undefined>;

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Passport" component={PassportScreen} />
      <Tab.Screen name="Trails" component={TrailsScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
