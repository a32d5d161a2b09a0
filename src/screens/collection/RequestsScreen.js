import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {TabHeader} from '../../components/Headers';
import {Screen, Toolbar} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SyncBadge} from '../../components/SyncBadge';
import {useToday} from '../../hooks/useNow';
import {formatNumber} from '../../languages/i18n';
import {selectRequestsByTab} from '../../store/selectors/requests';
import {formatWeekdayDate} from '../../utils/format';
import {CrewSetupBanner} from './CrewSetupBanner';
import {RequestList} from './RequestList';
import {TankerCard} from './TankerCard';

const Tab = createBottomTabNavigator();
const TAB_NAMES = ['assigned', 'inProgress', 'doneToday'];

function RequestTabBar({state, navigation}) {
  const {t} = useTranslation();
  const today = useToday();
  const requestsByTab = useSelector(storeState =>
    selectRequestsByTab(storeState, today),
  );
  const options = TAB_NAMES.map(name => {
    const count = requestsByTab[name].length;
    const title = t(`requests.tabs.${name}`);
    return {
      value: name,
      label: count > 0 ? `${title} ${formatNumber(count)}` : title,
    };
  });
  return (
    <Toolbar>
      <CrewSetupBanner />
      <TankerCard />
      <SegmentedControl
        options={options}
        value={TAB_NAMES[state.index]}
        onChange={name => navigation.navigate(name)}
      />
    </Toolbar>
  );
}

function renderTabBar({state, navigation}) {
  return <RequestTabBar state={state} navigation={navigation} />;
}

export function RequestsScreen() {
  const {t} = useTranslation();
  const today = useToday();
  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('requests.title')}
          subtitle={formatWeekdayDate(today)}
          trailing={<SyncBadge />}
        />
      }>
      <Tab.Navigator
        tabBar={renderTabBar}
        backBehavior="none"
        screenOptions={{headerShown: false, tabBarPosition: 'top'}}>
        {TAB_NAMES.map(name => (
          <Tab.Screen key={name} name={name} component={RequestList} />
        ))}
      </Tab.Navigator>
    </Screen>
  );
}
