import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {useIsRtl} from '../hooks/useIsRtl';
import {SignInScreen} from '../screens/account/SignInScreen';
import {RequestDetailScreen} from '../screens/collection/RequestDetailScreen';
import {TicketScreen} from '../screens/collection/TicketScreen';
import {TrapCleaningScreen} from '../screens/collection/TrapCleaningScreen';
import {EntityDetailScreen} from '../screens/inspection/EntityDetailScreen';
import {InspectionFormScreen} from '../screens/inspection/InspectionFormScreen';
import {InspectionReportScreen} from '../screens/inspection/InspectionReportScreen';
import {BillingScreen} from '../screens/plant/BillingScreen';
import {CorrectMeasurementScreen} from '../screens/plant/CorrectMeasurementScreen';
import {InvoiceScreen} from '../screens/plant/InvoiceScreen';
import {ReviewTicketScreen} from '../screens/plant/ReviewTicketScreen';
import {ScanTicketScreen} from '../screens/plant/ScanTicketScreen';
import {CameraScreen} from '../screens/records/CameraScreen';
import {JobScreen} from '../screens/records/JobScreen';
import {PhotoViewerScreen} from '../screens/records/PhotoViewerScreen';
import {UnsyncedRecordScreen} from '../screens/records/UnsyncedRecordScreen';
import {UnsyncedRecordsScreen} from '../screens/records/UnsyncedRecordsScreen';
import {selectUser, selectUserId} from '../store/slices/session';
import {colors} from '../theme';
import {CrewTabs} from './CrewTabs';
import {InspectorTabs} from './InspectorTabs';
import {OperatorTabs} from './OperatorTabs';
import {useSessionSync} from './useSessionSync';

const Stack = createStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

const VIEWER_SCREENS = {Job: JobScreen, PhotoViewer: PhotoViewerScreen};

const FIELD_WORK_SCREENS = {
  ...VIEWER_SCREENS,
  Camera: CameraScreen,
  UnsyncedRecords: UnsyncedRecordsScreen,
  UnsyncedRecord: UnsyncedRecordScreen,
};

const CREW_SCREENS = {
  Home: CrewTabs,
  RequestDetail: RequestDetailScreen,
  TrapCleaning: TrapCleaningScreen,
  Ticket: TicketScreen,
  ...FIELD_WORK_SCREENS,
};

const SCREENS_BY_ROLE = {
  driver: CREW_SCREENS,
  assistant: CREW_SCREENS,
  operator: {
    Home: OperatorTabs,
    ScanTicket: ScanTicketScreen,
    ReviewTicket: ReviewTicketScreen,
    CorrectMeasurement: CorrectMeasurementScreen,
    Billing: BillingScreen,
    Invoice: InvoiceScreen,
    ...VIEWER_SCREENS,
  },
  inspector: {
    Home: InspectorTabs,
    EntityDetail: EntityDetailScreen,
    InspectionForm: InspectionFormScreen,
    InspectionReport: InspectionReportScreen,
    ...FIELD_WORK_SCREENS,
  },
};

export function RootNavigator() {
  const role = useSelector(state => selectUser(state)?.role);
  const isMotionReduced = useReducedMotion();
  const isRtl = useIsRtl();
  useSessionSync(useSelector(selectUserId));

  const screens = SCREENS_BY_ROLE[role] ?? {SignIn: SignInScreen};
  return (
    <NavigationContainer
      key={role}
      theme={NAVIGATION_THEME}
      direction={isRtl ? 'rtl' : 'ltr'}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(isMotionReduced && {animation: 'none'}),
        }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
