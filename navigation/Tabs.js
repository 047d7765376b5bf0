import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ScreenBoundary } from '../components/common/ScreenBoundary';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator();

export function Tabs() {
  return (
    <Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={ScreenBoundary}
      screenOptions={{ headerShown: false }}
    >
      <Screen name="Today" component={TodayScreen} />
      <Screen name="Jobs" component={JobsScreen} />
      <Screen name="Customers" component={CustomersScreen} />
      <Screen name="Settings" component={SettingsScreen} />
    </Navigator>
  );
}
