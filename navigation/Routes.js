import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { ScreenBoundary } from '../components/common/ScreenBoundary';
import { hideRefusal } from '../components/common/Toasts';
import { FirstPullScreen } from '../screens/account/FirstPullScreen';
import { OutdatedScreen } from '../screens/account/OutdatedScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { WaitingScreen } from '../screens/account/WaitingScreen';
import { CustomerScreen } from '../screens/customers/CustomerScreen';
import { EstimateScreen } from '../screens/estimate/EstimateScreen';
import { MeasureScreen } from '../screens/estimate/MeasureScreen';
import { PickCustomerScreen } from '../screens/estimate/PickCustomerScreen';
import { AddWorkScreen } from '../screens/jobs/AddWorkScreen';
import { BillUsedScreen } from '../screens/jobs/BillUsedScreen';
import { CameraScreen } from '../screens/jobs/CameraScreen';
import { CorrectInvoiceScreen } from '../screens/jobs/CorrectInvoiceScreen';
import { JobScreen } from '../screens/jobs/JobScreen';
import { PaymentScreen } from '../screens/jobs/PaymentScreen';
import { PhotoScreen } from '../screens/jobs/PhotoScreen';
import { PhotosScreen } from '../screens/jobs/PhotosScreen';
import { PreviewScreen } from '../screens/jobs/PreviewScreen';
import { ReferenceScreen } from '../screens/jobs/ReferenceScreen';
import { RefundScreen } from '../screens/jobs/RefundScreen';
import { TimeEntriesScreen } from '../screens/jobs/TimeEntriesScreen';
import { TimeEntryScreen } from '../screens/jobs/TimeEntryScreen';
import { BusinessScreen } from '../screens/settings/BusinessScreen';
import { ConflictLogScreen } from '../screens/settings/ConflictLogScreen';
import { CrewMemberScreen } from '../screens/settings/CrewMemberScreen';
import { CrewScreen } from '../screens/settings/CrewScreen';
import { MediaPricesScreen } from '../screens/settings/MediaPricesScreen';
import { NumbersScreen } from '../screens/settings/NumbersScreen';
import { PresetsScreen } from '../screens/settings/PresetsScreen';
import { RateTablesScreen } from '../screens/settings/RateTablesScreen';
import { useSession } from '../store/session';
import { useReadiness } from '../store/settings';
import { paint } from '../styles/theme';
import { Question } from './Question';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: paint.page } };
const WINDOW_TITLE = { formatter: () => 'Sandblasting Job Estimating' };

const SYNC_BANNER_SCREENS = { SignInAgain: SignInScreen, ConflictLog: ConflictLogScreen };

// The screens that exist at each point. The first of each is where it opens.
const SCREENS = {
  waiting: { Waiting: WaitingScreen },
  signedOut: { SignIn: SignInScreen },
  fetching: { FirstPull: FirstPullScreen, ...SYNC_BANNER_SCREENS },
  outdated: { Outdated: OutdatedScreen },
  setup: { Setup: BusinessScreen },
  ready: {
    Tabs,
    Estimate: EstimateScreen,
    Measure: MeasureScreen,
    PickCustomer: PickCustomerScreen,
    Job: JobScreen,
    AddWork: AddWorkScreen,
    TimeEntry: TimeEntryScreen,
    Payment: PaymentScreen,
    CorrectInvoice: CorrectInvoiceScreen,
    Refund: RefundScreen,
    BillUsed: BillUsedScreen,
    Reference: ReferenceScreen,
    Photos: PhotosScreen,
    TimeEntries: TimeEntriesScreen,
    Preview: PreviewScreen,
    Camera: CameraScreen,
    Photo: PhotoScreen,
    Customer: CustomerScreen,
    Business: BusinessScreen,
    MediaPrices: MediaPricesScreen,
    RateTables: RateTablesScreen,
    Presets: PresetsScreen,
    Numbers: NumbersScreen,
    Crew: CrewScreen,
    CrewMember: CrewMemberScreen,
    ...SYNC_BANNER_SCREENS,
  },
};

export function Routes() {
  const phase = useSession((session) => session.phase);
  const { readiness } = useReadiness();
  const point = phase === 'open' ? readiness : phase;
  if (!SCREENS[point]) return null;

  return (
    <NavigationContainer
      key={point}
      theme={THEME}
      documentTitle={WINDOW_TITLE}
      onReady={SplashScreen.hide}
      onStateChange={hideRefusal}
    >
      <Navigator screenLayout={ScreenBoundary} screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS[point]).map(([name, component]) => (
          <Screen key={name} name={name} component={component} />
        ))}
      </Navigator>
      <Question />
    </NavigationContainer>
  );
}
