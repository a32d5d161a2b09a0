import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();

/**
 * A role's home: four tabs around the raised scan button.
 *
 * @param {object} props
 * @param {Record<string, {component: React.ComponentType, icon: React.ComponentType}>} props.tabs
 * @param {{label: string, icon: React.ComponentType, onPress: () => void}} props.scanButton
 */
export function RoleTabs({tabs, scanButton}) {
  const renderTabBar = ({state, navigation}) => (
    <TabBar
      state={state}
      navigation={navigation}
      tabs={tabs}
      scanButton={scanButton}
    />
  );
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {Object.entries(tabs).map(([name, {component}]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
