import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { ScreenBoundary } from '../components/common/ScreenBoundary';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { saveKeptNotes } from '../store/notes';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator();

export function Tabs() {
  useEffect(() => void saveKeptNotes().catch((error) => console.error(error)), []);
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
